import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Alert } from "@shared/alerts/api";
import { Avatar, Tag, Text } from "@/components/ui";
import { formatDateTime } from "@/lib/dates";

export function AlertRow({ alert, isNew }: { alert: Alert; isNew: boolean }) {
  const { t } = useTranslation("alerts");
  const origin = {
    sender: alert.senderName ?? t("formerMember"),
    site: alert.siteName,
    time: formatDateTime(alert.sentAt, alert.timezone),
  };
  return (
    <View className="flex-row gap-3 border-b border-border px-5 py-3">
      <Avatar icon="campaign" tone={isNew ? "warning" : "primary"} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" className="flex-1">
            {alert.title}
          </Text>
          {isNew && <Tag tone="warning" label={t("unread")} />}
        </View>
        <Text selectable>{alert.body}</Text>
        <Text variant="detail">{t("from", origin)}</Text>
      </View>
    </View>
  );
}
