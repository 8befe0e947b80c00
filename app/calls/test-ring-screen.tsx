import { useTranslation } from "react-i18next";
import { CallFrame } from "@/components/calls/call-frame";
import { AnswerButtons } from "@/components/calls/ring-controls";
import { RingStatus } from "@/components/calls/status-line";
import { useShortcut } from "@/lib/calls/device/shortcuts";
import { callKeys } from "@/lib/calls/keys";
import { showToast } from "@/lib/feedback/toast";
import { stopTestRing } from "@/lib/ringing/test-ring";

export function TestRingScreen({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation("ringing");
  function answer() {
    stopTestRing();
    showToast(t("test.passed"));
  }
  useShortcut(callKeys.answer, answer);
  useShortcut(callKeys.end, stopTestRing);
  return (
    <CallFrame
      party={{ name: t("test.caller"), place: t("test.place") }}
      icon="ring-volume"
      status={<RingStatus media="audio" endsAt={endsAt} />}
    >
      <AnswerButtons onAnswer={answer} onDecline={stopTestRing} />
    </CallFrame>
  );
}
