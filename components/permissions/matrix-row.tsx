import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Permission } from "@shared/permissions/api";
import { Icon, pressedBySpaceToo, RowText, SwitchMark } from "@/components/ui";
import { useOnline } from "@/lib/network/online";
import { includesPermission, usePermissionSet, type Holder } from "@/lib/permissions/use-permission-set";
import type { Grid } from "./matrix-header";

interface Props extends Grid {
  holder: Holder;
  name: string;
  detail: string;
  saved: Permission[];
  /** What they hold by their role or as a resident, which this row cannot take away. */
  implied?: Permission[];
}

export function MatrixRow({ holder, name, detail, saved, implied = [], columns, columnWidth, stacked }: Props) {
  const { t } = useTranslation("permissions");
  const online = useOnline();
  const { held, toggle } = usePermissionSet(holder, saved);
  return (
    <View
      className={clsx(
        "flex-row justify-end border-b border-border",
        stacked && "flex-wrap",
        "residentsOf" in holder && "bg-surface",
      )}
    >
      <View className={clsx("min-h-14 flex-row items-center py-2 pl-4", stacked ? "w-full pr-4" : "flex-1")}>
        <RowText title={name} detail={detail} />
      </View>
      {columns.map(({ key, label, permission }) => {
        const granted = includesPermission(held, permission);
        // A grant of their own stays a switch, so that it can be taken away even while their role covers it.
        const locked = !granted && includesPermission(implied, permission);
        return (
          <Pressable
            key={key}
            role="switch"
            aria-label={t("toggle", { permission: label, holder: name })}
            aria-checked={granted || locked}
            accessibilityHint={locked ? t("implied") : undefined}
            disabled={locked || !online}
            {...pressedBySpaceToo(() => toggle(permission), locked || !online)}
            className={clsx("min-h-11 items-center justify-center active:bg-border/60", !online && "opacity-50")}
            style={{ width: columnWidth }}
          >
            {locked ? <Icon name="check" color="primary-text" /> : <SwitchMark value={granted} />}
          </Pressable>
        );
      })}
    </View>
  );
}
