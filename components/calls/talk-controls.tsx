import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CallView } from "@shared/calls/call-view";
import { useCallStore, type ActiveCall } from "@/lib/calls/active-call";
import { audioRoute } from "@/lib/calls/device/audio-route";
import { callKeys } from "@/lib/calls/keys";
import { chooseSpeaker } from "@/lib/calls/present-call";
import { RoundButton } from "./call-buttons";

interface Props {
  line: ActiveCall["line"];
  view: CallView;
}

export function TalkControls({ line, view: { media, muted, cameraOn } }: Props) {
  const { t } = useTranslation("calls");
  const speakerOn = useCallStore((store) => store.speakerOn);
  return (
    <View className="flex-row justify-evenly">
      <RoundButton
        icon={muted ? "mic-off" : "mic"}
        label={t(muted ? "muted" : "mute")}
        spokenLabel={t("mute")}
        on={muted}
        lit={muted}
        shortcut={callKeys.mute}
        onPress={() => line.setMuted(!muted)}
      />
      {audioRoute.canChooseSpeaker && (
        <RoundButton
          icon="volume-up"
          label={t("speaker")}
          on={speakerOn}
          lit={speakerOn}
          onPress={() => chooseSpeaker(!speakerOn)}
        />
      )}
      {media === "video" && (
        <RoundButton
          icon={cameraOn ? "videocam" : "videocam-off"}
          label={t(cameraOn ? "camera" : "cameraOff")}
          spokenLabel={t("camera")}
          on={cameraOn}
          lit={!cameraOn}
          onPress={() => line.setCamera(!cameraOn)}
        />
      )}
      <RoundButton
        kind="end"
        icon="call-end"
        label={t("endShort")}
        spokenLabel={t("end")}
        shortcut={callKeys.end}
        onPress={line.hangUp}
      />
    </View>
  );
}
