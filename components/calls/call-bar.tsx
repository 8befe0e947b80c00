import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CallView } from "@shared/calls/call-view";
import { BarText, IconButton, Text } from "@/components/ui";
import type { ActiveCall } from "@/lib/calls/active-call";
import { CallControls } from "./call-controls";
import { CallNotices } from "./call-notices";
import { StatusLine } from "./status-line";

/** A call folded into a corner of a wide screen, so that a front desk can look up a stay while it talks. */
export function CallBar({ call, view, onExpand }: { call: ActiveCall; view: CallView; onExpand(): void }) {
  const { t } = useTranslation("calls");
  return (
    <View
      role="region"
      aria-label={call.party.name}
      className="absolute bottom-24 right-6 w-80 gap-3 rounded-[20px] border border-call-text/20 bg-call-ground p-4"
    >
      <BarText>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="heading" tone="call" numberOfLines={1}>
              {call.party.name}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              <StatusLine view={view} />
            </View>
          </View>
          <IconButton worksOffline icon="open-in-full" color="call-text" label={t("maximise")} onPress={onExpand} />
        </View>
        <CallNotices call={call} view={view} />
        <CallControls call={call} view={view} />
      </BarText>
    </View>
  );
}
