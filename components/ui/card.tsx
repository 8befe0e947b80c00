import { clsx } from "clsx";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";
import { BarText, Text } from "./text";
import { tints } from "./tints";

/** Holds rows, with a line between them; or, when `padded`, any content. It has no margin of its own. */
export function Card({ children, padded, className }: { children: ReactNode; padded?: boolean; className?: string }) {
  const frame = "overflow-hidden rounded-2xl border border-border bg-surface";
  if (padded) return <View className={clsx(frame, "gap-3 p-4", className)}>{children}</View>;
  return (
    <View className={clsx(frame, className)}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} className={clsx(index > 0 && "border-t border-border")}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function SectionLabel({ label, className }: { label: string; className?: string }) {
  return (
    <Text role="heading" aria-level={2} variant="overline" className={className}>
      {label}
    </Text>
  );
}

/** A label, with an optional button at its end, above a card or other content. */
export function Section({ label, action, children }: { label: string; action?: ReactNode; children: ReactNode }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2 pl-1">
        <SectionLabel label={label} className="shrink" />
        {!!action && (
          <View className="-my-3 -mr-2.5">
            <BarText>{action}</BarText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={clsx("h-9 w-9 items-center justify-center rounded-[10px]", tints[tone])}>
      <Icon name={icon} size={20} color={`${tone}-text`} />
    </View>
  );
}

export function CardRow({ icon, tone, ...row }: ListRowProps & { icon?: IconName; tone?: Tone }) {
  return <ListRow inCard leading={icon && <IconTile icon={icon} tone={tone} />} {...row} />;
}
