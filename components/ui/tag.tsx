import { clsx } from "clsx";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { Text } from "./text";
import { tints } from "./tints";

export function Tag({ label, tone = "muted" }: { label: string; tone?: Tone | "muted" }) {
  return (
    <View className={clsx("max-w-full rounded-full px-2.5 py-1", tints[tone])}>
      <Text variant="label" tone={tone === "muted" ? "foreground" : tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
