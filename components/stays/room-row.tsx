import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Reservation, Room } from "@shared/stays/api";
import { IconButton, ListRow, RowText, Tag, Text } from "@/components/ui";
import { callUnit } from "@/lib/calls/call-unit";
import { formatDateTime } from "@/lib/dates";
import { useStanding } from "@/lib/session/me";
import { describeRoom, guestOf, statusOfRoom } from "@/lib/stays/words";

const tones = { occupied: "success", leaving: "warning", arriving: "primary", free: "muted" } as const;

const cells = { room: "flex-[2]", status: "flex-[2] items-start", present: "flex-[5]", next: "flex-[5]" };

/** Heads the table that the rooms make on a wide screen. */
export function RoomHeadings() {
  const { t } = useTranslation("stays");
  return (
    <View aria-hidden className="flex-row gap-4 border-b border-border py-2 pl-5 pr-14">
      {(["room", "status", "present", "next"] as const).map((cell) => (
        <Text key={cell} variant="overline" className={cells[cell]}>
          {t(`rooms.headings.${cell}`)}
        </Text>
      ))}
    </View>
  );
}

function StayCell({ stay, edge }: { stay: Reservation; edge: "checkIn" | "checkOut" }) {
  const { t } = useTranslation("stays");
  const { timezone } = useStanding().site;
  const when = t(`rooms.${edge}`, { time: formatDateTime(stay[edge], timezone) });
  return (
    <View className="flex-row">
      <RowText title={guestOf(stay)} detail={stay.guestUserId ? when : t("rooms.unclaimed", { when })} />
    </View>
  );
}

export function RoomRow({ room, wide, onPress }: { room: Room; wide: boolean; onPress(): void }) {
  const { t } = useTranslation("stays");
  const standing = useStanding();
  const { timezone } = standing.site;
  const status = statusOfRoom(room, timezone);
  const tag = <Tag tone={tones[status]} label={t(`rooms.filters.${status}`)} />;
  const call = room.present?.guestUserId ? (
    <IconButton icon="call" label={t("rooms.call", { room: room.label })} onPress={() => callUnit(standing, room)} />
  ) : (
    <View className="w-11" />
  );
  if (!wide)
    return (
      <ListRow
        title={room.label}
        detail={describeRoom(room, timezone)}
        trailing={tag}
        onPress={onPress}
        actions={call}
      />
    );

  return (
    <View className="flex-row items-center border-b border-border pr-3">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-14 flex-1 flex-row items-center gap-4 py-2 pl-5 active:bg-border/60"
      >
        <Text variant="strong" numberOfLines={2} className={cells.room}>
          {room.label}
        </Text>
        <View className={cells.status}>{tag}</View>
        <View className={cells.present}>{room.present && <StayCell stay={room.present} edge="checkOut" />}</View>
        <View className={cells.next}>{room.next && <StayCell stay={room.next} edge="checkIn" />}</View>
      </Pressable>
      {call}
    </View>
  );
}
