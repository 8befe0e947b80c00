import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Recipient, RecipientList } from "@shared/recipients/api";
import { Avatar, Tag, Text } from "@/components/ui";
import { useLargeText } from "@/hooks/use-large-text";
import { wordsFor } from "@/lib/recipients/wording";
import { useUserId } from "@/lib/session/store";

const dots: Record<Recipient["status"], string> = {
  ready: "bg-success",
  busy: "bg-danger",
  quietHours: "bg-warning",
  switchedOff: "bg-muted",
  unreachable: "bg-muted",
};

interface Props {
  recipient: Recipient;
  unit: RecipientList["unit"];
  position: number;
  onPress?(): void;
  /** What a screen reader offers in place of dragging. */
  onMove?(steps: number): void;
}

export function RecipientRow({ recipient, unit, position, onPress, onMove }: Props) {
  const { t } = useTranslation("recipients");
  const { userId, displayName, source, status } = recipient;
  const name = userId === useUserId() ? t("you", { name: displayName }) : displayName;
  const detail = [
    position > 1 && t("position", { position }),
    source !== "own" && t(`source.${source}`),
    t(`status.${status}`, wordsFor(unit)),
  ];
  const large = useLargeText();
  const moves = [
    { name: "moveUp", label: t("moveUp") },
    { name: "moveDown", label: t("moveDown") },
  ];

  return (
    <Pressable
      testID="recipient"
      role="button"
      disabled={!onPress}
      onPress={() => onPress?.()}
      accessibilityActions={onMove && moves}
      onAccessibilityAction={({ nativeEvent }) => onMove?.(nativeEvent.actionName === "moveUp" ? -1 : 1)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-border/60"
    >
      <View>
        <Avatar name={displayName} />
        <View
          className={clsx("absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-surface", dots[status])}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={large ? 4 : 2}>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {position === 1 && <Tag tone="primary" label={t("primary")} />}
          <Text variant="detail" className="shrink">
            {detail.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
