import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Call } from "@shared/calls/api";
import { Avatar, IconButton, ListRow, Text } from "@/components/ui";
import { useLargeText } from "@/hooks/use-large-text";
import { callUnit } from "@/lib/calls/call-unit";
import { wasMissed } from "@/lib/calls/history";
import { callTitle, outcomeText, talkLength } from "@/lib/calls/words";
import { formatDay, formatTime } from "@/lib/dates";
import { useStanding } from "@/lib/session/me";

export function CallAvatar({ call }: { call: Call }) {
  if (call.outgoing) return <Avatar icon="call-made" />;
  if (call.state === "ringing") return <Avatar icon="ring-volume" />;
  return wasMissed(call) ? <Avatar icon="call-missed" tone="danger" /> : <Avatar icon="call-received" tone="success" />;
}

/** In a card there are no day headings, so the row names its day. */
export function CallRow({ call, inCard, onPress }: { call: Call; inCard?: boolean; onPress(): void }) {
  const { t } = useTranslation("calls");
  const largeText = useLargeText();
  const standing = useStanding();
  const { timezone, type } = standing.site;
  const { callBackUnit, startedAt, outgoing, unitLabel } = call;
  const missed = wasMissed(call);
  const outcome = outcomeText(call);
  return (
    <ListRow
      inCard={inCard}
      leading={<CallAvatar call={call} />}
      title={callTitle(call)}
      titleTone={missed ? "danger" : undefined}
      detail={outgoing || type === "home" ? outcome : t("outcomeAt", { outcome, unit: unitLabel })}
      onPress={onPress}
      trailing={
        <View className={largeText ? "flex-row flex-wrap gap-x-3" : "items-end"}>
          <Text variant="detail">{formatTime(startedAt, timezone)}</Text>
          <Text variant="detail">{inCard ? formatDay(startedAt, timezone) : talkLength(call)}</Text>
        </View>
      }
      actions={
        missed &&
        callBackUnit && (
          <IconButton
            className="ml-2"
            icon="call"
            variant="secondary"
            label={t("callBackTo", callBackUnit)}
            onPress={() => callUnit(standing, callBackUnit)}
          />
        )
      }
    />
  );
}
