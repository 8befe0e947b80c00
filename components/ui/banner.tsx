import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { tints } from "./tints";

const icons: Record<Tone, IconName> = {
  primary: "info-outline",
  success: "check-circle",
  warning: "warning-amber",
  danger: "error-outline",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, shown under the text. */
  children?: ReactNode;
  className?: string;
}

export function Banner({ tone = "primary", icon = icons[tone], title, message, children, className }: Props) {
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={clsx("flex-row gap-2.5 rounded-xl p-3", tints[tone], className)}
    >
      <Icon name={icon} size={20} color={`${tone}-text`} />
      <View className="flex-1 justify-center gap-0.5">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="detail" tone="foreground">
            {message}
          </Text>
        )}
        {!!children && <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}
