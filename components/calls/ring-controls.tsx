import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CallView } from "@shared/calls/call-view";
import type { IncomingCall } from "@shared/calls/incoming-call";
import { callKeys } from "@/lib/calls/keys";
import { showToast } from "@/lib/feedback/toast";
import { useRingPreferences } from "@/lib/ringing/preferences";
import { PillButton, RoundButton } from "./call-buttons";

export function AnswerButtons({ onAnswer, onDecline }: { onAnswer(): void; onDecline(): void }) {
  const { t } = useTranslation("calls");
  return (
    <View className="flex-row justify-center gap-[80px]">
      <RoundButton kind="end" icon="call-end" label={t("decline")} shortcut={callKeys.end} onPress={onDecline} />
      <RoundButton kind="answer" icon="call" label={t("answer")} shortcut={callKeys.answer} onPress={onAnswer} />
    </View>
  );
}

export function RingControls({ line, view: { media, cameraOn } }: { line: IncomingCall; view: CallView }) {
  const { t } = useTranslation("calls");
  function switchCamera() {
    line.setCamera(!cameraOn);
    useRingPreferences.setState({ cameraOn: !cameraOn });
  }
  function declineForEveryone() {
    line.decline({ forEveryone: true });
    showToast(t("declinedForEveryone"), "primary");
  }
  return (
    <>
      {media === "video" && (
        <PillButton
          icon={cameraOn ? "videocam" : "videocam-off"}
          label={t(cameraOn ? "myCamera.on" : "myCamera.off")}
          on={cameraOn}
          onPress={switchCamera}
        />
      )}
      <AnswerButtons onAnswer={line.answer} onDecline={() => line.decline()} />
      <View className="-my-2">
        <PillButton look="plain" label={t("declineForEveryone")} onPress={declineForEveryone} />
      </View>
    </>
  );
}
