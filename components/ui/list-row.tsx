import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { Icon } from "./icon";
import { Text, type TextTone } from "./text";

export interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  detail?: string;
  leading?: ReactNode;
  /** Text or tags: part of what is pressed. */
  trailing?: ReactNode;
  /** Buttons: they stand beside what is pressed. */
  actions?: ReactNode;
  onPress?(): void;
  /** Shown by default when the row is pressed and has nothing else at its end. */
  chevron?: boolean;
  /** Narrower padding and no line of its own, for a row in a Card. */
  inCard?: boolean;
}

type RowTextProps = Pick<ListRowProps, "title" | "titleTone" | "detail"> & { children?: ReactNode };

export function RowText({ title, titleTone, detail, children }: RowTextProps) {
  const large = useLargeText();
  return (
    <View className="flex-1">
      <Text variant="strong" tone={titleTone} numberOfLines={large ? 4 : 2}>
        {title}
      </Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
      {!!children && <View className="mt-1 items-start">{children}</View>}
    </View>
  );
}

export function ListRow({ leading, trailing, actions, onPress, chevron, inCard, ...text }: ListRowProps) {
  // Large text needs the row's width: what trails goes under it, and so do buttons wider than an icon.
  const large = useLargeText();
  const layout = clsx("min-h-14 flex-1 flex-row items-center gap-3 py-3", inCard ? "pl-4" : "pl-5", {
    "min-w-[250px]": large,
    "pr-1": actions,
    "pr-4": !actions,
  });
  const content = (
    <>
      {leading}
      <RowText {...text}>{large && trailing}</RowText>
      {!large && trailing}
      {(chevron ?? (!!onPress && !trailing && !actions)) && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View
      className={clsx("flex-row items-center justify-end", large && "flex-wrap", !inCard && "border-b border-border")}
    >
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={clsx(layout, "active:bg-border/60")}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {!!actions && <View className="max-w-full flex-row items-center gap-1 py-1.5 pr-3">{actions}</View>}
    </View>
  );
}
