import { KeepAwake } from "@/components/calls/keep-awake";
import { useCallStore } from "@/lib/calls/active-call";
import { useOpenedNotifications } from "@/lib/push/use-opened-notifications";
import { useRingPreferences } from "@/lib/ringing/preferences";
import { useTestRing } from "@/lib/ringing/test-ring";
import { CallScreen } from "./call-screen";
import { TestRingScreen } from "./test-ring-screen";

/** Lies above every route while someone is signed in. */
export function CallOverlay() {
  const call = useCallStore((store) => store.call);
  const testEndsAt = useTestRing((test) => test.endsAt);
  const keepAwake = useRingPreferences((preferences) => preferences.keepAwake);
  useOpenedNotifications();
  return (
    <>
      {keepAwake && <KeepAwake />}
      {call ? <CallScreen key={call.key} call={call} /> : testEndsAt && <TestRingScreen endsAt={testEndsAt} />}
    </>
  );
}
