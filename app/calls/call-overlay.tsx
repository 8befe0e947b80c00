import { useCallStore } from "@/lib/calls/active-call";
import { useOpenedNotifications } from "@/lib/push/use-opened-notifications";
import { useTestRing } from "@/lib/ringing/test-ring";
import { useScreenAwake } from "@/lib/ringing/use-screen-awake";
import { CallScreen } from "./call-screen";
import { TestRingScreen } from "./test-ring-screen";

/** Lies above every route while someone is signed in. */
export function CallOverlay() {
  const call = useCallStore((store) => store.call);
  const testEndsAt = useTestRing((test) => test.endsAt);
  useOpenedNotifications();
  useScreenAwake();
  if (call) return <CallScreen key={call.key} call={call} />;
  return testEndsAt ? <TestRingScreen endsAt={testEndsAt} /> : null;
}
