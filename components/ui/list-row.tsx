import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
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

export function RowText({ title, titleTone, detail }: Pick<ListRowProps, "title" | "titleTone" | "detail">) {
  return (
    <View className="flex-1">
      <Text variant="strong" tone={titleTone} numberOfLines={2}>
        {title}
      </Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
    </View>
  );
}

export function ListRow({ leading, trailing, actions, onPress, chevron, inCard, ...text }: ListRowProps) {
  const layout = clsx("min-h-14 flex-1 flex-row items-center gap-3 py-3", inCard ? "pl-4" : "pl-5", {
    "pr-1": actions,
    "pr-4": !actions,
  });
  const content = (
    <>
      {leading}
      <RowText {...text} />
      {trailing}
      {(chevron ?? (!!onPress && !trailing && !actions)) && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View className={clsx("flex-row items-center", !inCard && "border-b border-border")}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={clsx(layout, "active:bg-border/60")}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {!!actions && <View className="flex-row items-center gap-1 pr-3">{actions}</View>}
    </View>
  );
}
