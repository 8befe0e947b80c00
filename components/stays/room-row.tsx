import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Room } from "@shared/stays/api";
import { IconButton, ListRow, Tag } from "@/components/ui";
import { callUnit } from "@/lib/calls/call-unit";
import { useStanding } from "@/lib/session/me";
import { describeRoom, statusOfRoom } from "@/lib/stays/words";

const tones = { occupied: "success", leaving: "warning", arriving: "primary", free: "muted" } as const;

export function RoomRow({ room }: { room: Room }) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const standing = useStanding();
  const status = statusOfRoom(room, standing.site.timezone);
  return (
    <ListRow
      title={room.label}
      detail={describeRoom(room, standing.site.timezone)}
      trailing={<Tag tone={tones[status]} label={t(`rooms.tags.${status}`)} />}
      onPress={() => navigation.navigate("Reservations", { roomUnitId: room.id })}
      actions={
        room.present?.guestUserId ? (
          <IconButton
            icon="call"
            label={t("rooms.call", { room: room.label })}
            onPress={() => callUnit(standing, room)}
          />
        ) : (
          <View className="w-11" />
        )
      }
    />
  );
}
