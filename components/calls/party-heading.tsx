import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text, Icon, type IconName } from "@/components/ui";
import type { Party } from "@/lib/calls/active-call";

interface Props {
  party: Party;
  icon: IconName;
  /** The height that it may take. */
  room: number;
  /** It then keeps to the top left, and to few lines, to leave the face clear. */
  overPicture: boolean;
  /** Something stands at the top right. */
  hasCorner: boolean;
  /** The call's state. */
  children: ReactNode;
}

const AVATAR_HEIGHT = 130;
const WORDS_HEIGHT = 160;

/** Who is at the other end, in the fewest lines: for the foot of a small picture. */
export function PartyCaption({ party, children }: Pick<Props, "party" | "children">) {
  const { t } = useTranslation("calls");
  return (
    <View className="px-4 pb-1 pt-6">
      <View className="flex-row items-baseline gap-2">
        <Text role="heading" variant="strong" tone="call" numberOfLines={1} className="shrink">
          {party.name}
        </Text>
        <Text variant="detail" tone="call-muted" numberOfLines={1} className="flex-1">
          {party.place}
        </Text>
      </View>
      {!!party.claimedName && (
        <Text variant="detail" tone="call" numberOfLines={1} className="italic">
          {t("claim", { name: party.claimedName })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

/** Who is at the other end. */
export function PartyHeading({ party, icon, room, overPicture, hasCorner, children }: Props) {
  const { t } = useTranslation("calls");
  const { fontScale } = useWindowDimensions();
  const showsAvatar = !overPicture && room >= AVATAR_HEIGHT + WORDS_HEIGHT * fontScale;
  const dodgesCorner = hasCorner && !showsAvatar;
  const centred = !overPicture && !dodgesCorner;
  const aligned = centred ? "text-center" : "text-left";

  return (
    <View className={clsx("gap-1 px-5 pt-4", overPicture ? "pb-10" : "pb-4", dodgesCorner && "pr-32")}>
      {showsAvatar && (
        <View className="mb-3 h-[110px] w-[110px] items-center justify-center self-center rounded-full bg-primary/25">
          <Icon name={icon} size={56} color="call-text" />
        </View>
      )}
      <Text role="heading" variant={centred ? "display" : "title"} tone="call" numberOfLines={2} className={aligned}>
        {party.name}
      </Text>
      {!!party.claimedName && (
        <Text tone="call" numberOfLines={2} className={clsx("italic", aligned)}>
          {t("claim", { name: party.claimedName })}
        </Text>
      )}
      <Text tone="call-muted" numberOfLines={overPicture ? 1 : 2} className={aligned}>
        {party.place}
      </Text>
      <View className={clsx("mt-1 flex-row flex-wrap gap-x-2", centred && "justify-center")}>{children}</View>
    </View>
  );
}
