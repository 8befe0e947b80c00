import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { closeCallScreen, type ActiveCall } from "@/lib/calls/active-call";
import { callUnit } from "@/lib/calls/call-unit";
import { RoundButton } from "./call-buttons";

export function EndedControls({ call }: { call: ActiveCall }) {
  const { t } = useTranslation(["calls", "common"]);
  return (
    <View className="flex-row justify-center gap-[80px]">
      <RoundButton icon="close" label={t("common:close")} shortcut="X" onPress={closeCallScreen} />
      {call.direction === "outgoing" && (
        <RoundButton
          kind="answer"
          icon="call"
          label={t("callAgain")}
          onPress={() => callUnit(call.dialled.standing, call.dialled.unit)}
        />
      )}
    </View>
  );
}
