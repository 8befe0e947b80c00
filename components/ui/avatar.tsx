import { clsx } from "clsx";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { tints } from "./tints";

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first?.toUpperCase())
    .join("");

/** An icon, or else a name's initials. */
export function Avatar({ name = "", icon, tone = "primary" }: { name?: string; icon?: IconName; tone?: Tone }) {
  return (
    <View aria-hidden className={clsx("h-11 w-11 items-center justify-center rounded-full", tints[tone])}>
      {icon ? (
        <Icon name={icon} color={`${tone}-text`} />
      ) : (
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}
