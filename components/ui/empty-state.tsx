import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <Icon name={icon} size={48} color="muted" />
      <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {!!hint && (
        <Text tone="muted" className="w-full max-w-sm text-center">
          {hint}
        </Text>
      )}
      {!!children && <View className="mt-3 max-w-full gap-2">{children}</View>}
    </View>
  );
}
