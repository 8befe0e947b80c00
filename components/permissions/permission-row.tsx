import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { AccessPoint } from "@shared/gates/api";
import type { Permission } from "@shared/permissions/api";
import { Icon, RowText, Text } from "@/components/ui";
import { useOnline } from "@/lib/network/online";
import { includesPermission, usePermissionSet, type Holder } from "@/lib/permissions/use-permission-set";

const features = ["invitations", "alerts"] as const;

interface ToggleProps {
  label: string;
  holderName: string;
  granted: boolean;
  implied: boolean;
  onPress(): void;
}

function Toggle({ label, holderName, granted, implied, onPress }: ToggleProps) {
  const { t } = useTranslation("permissions");
  const online = useOnline();
  // A grant of their own stays a switch, so that it can be taken away even while their role covers it.
  const locked = implied && !granted;
  const ground = granted
    ? "border-primary-solid bg-primary-solid"
    : locked
      ? "border-primary/10 bg-primary/10"
      : "border-muted/40 bg-surface";
  const icon = granted ? "check" : locked ? "done-all" : "add";
  return (
    <Pressable
      role="switch"
      aria-label={t("toggle", { permission: label, holder: holderName })}
      aria-checked={granted || implied}
      accessibilityHint={locked ? t("implied") : undefined}
      disabled={locked || !online}
      onPress={onPress}
      className={clsx("min-h-11 max-w-full justify-center active:opacity-60", !online && "opacity-50")}
    >
      <View className={clsx("flex-row items-center gap-1 rounded-full border py-2 pl-2.5 pr-3.5", ground)}>
        <Icon name={icon} size={16} color={granted ? "on-solid" : locked ? "primary-text" : "muted"} />
        <Text
          variant="detail"
          tone={granted ? "on-solid" : locked ? "primary" : "foreground"}
          numberOfLines={1}
          className="shrink font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface Props {
  holder: Holder;
  name: string;
  detail: string;
  saved: Permission[];
  /** What they hold by their role, which this row cannot take away. */
  implied?: Permission[];
  points: AccessPoint[];
}

/** One row of the matrix: a toggle for each access point and each feature. */
export function PermissionRow({ holder, name, detail, saved, implied = [], points }: Props) {
  const { t } = useTranslation("permissions");
  const { held, toggle } = usePermissionSet(holder, saved);
  const columns: (Permission & { label: string })[] = [
    ...points.map((point) => ({ label: point.name, feature: "openAccess" as const, accessPointId: point.id })),
    ...features.map((feature) => ({ label: t(`features.${feature}`), feature })),
  ];
  return (
    <View className="gap-1 border-b border-border px-5 pb-2 pt-3">
      <View className="flex-row">
        <RowText title={name} detail={detail} />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {columns.map(({ label, ...permission }) => (
          <Toggle
            key={permission.accessPointId ?? permission.feature}
            label={label}
            holderName={name}
            granted={includesPermission(held, permission)}
            implied={includesPermission(implied, permission)}
            onPress={() => toggle(permission)}
          />
        ))}
      </View>
    </View>
  );
}
