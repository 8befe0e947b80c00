import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import type { Column } from "@/lib/permissions/columns";

const icons = { openAccess: "sensor-door", invitations: "add-link", alerts: "campaign", manage: "key" } as const;

export interface Grid {
  /** Those that are in view. */
  columns: Column[];
  columnWidth: number;
  stacked: boolean;
}

export function MatrixHeader({ columns, columnWidth, stacked }: Grid) {
  const { t } = useTranslation("permissions");
  return (
    <View className="flex-row justify-end border-y border-border bg-surface py-2">
      {!stacked && (
        <Text variant="label" className="flex-1 self-end pl-4">
          {t("who")}
        </Text>
      )}
      {columns.map(({ key, label, permission }) => (
        <View key={key} className="items-center gap-0.5" style={{ width: columnWidth }}>
          <Icon name={icons[permission.feature]} size={18} color="muted" />
          <Text variant="label" tone="foreground" numberOfLines={3} className="w-full px-px text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
