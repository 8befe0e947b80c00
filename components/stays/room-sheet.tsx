import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { IssuedClaim } from "@shared/people/api";
import type { Room } from "@shared/stays/api";
import { Button, Card, CardRow, Sheet, Text } from "@/components/ui";
import { useCan, useStanding } from "@/lib/session/me";
import { statusOfRoom } from "@/lib/stays/words";
import { GuestClaimSheet } from "./guest-claim-sheet";
import { StaySummary } from "./stay-summary";

/** Who is in a room and who comes next, with all that a desk does about them. */
export function RoomSheet({ room, onClose }: { room: Room; onClose(): void }) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const { timezone } = useStanding().site;
  const mayBook = useCan("stays.manage");
  const [claim, setClaim] = useState<IssuedClaim>();
  const stays = [room.present, room.next].filter((stay) => !!stay);

  function leaveFor(route: "Reservation" | "Reservations", params: { reservationId?: string; roomUnitId?: string }) {
    onClose();
    navigation.navigate(route, params);
  }

  if (claim) return <GuestClaimSheet claim={claim} onClose={onClose} />;
  return (
    <Sheet title={t("room", { room: room.label })} onClose={onClose}>
      {stays.length === 0 && (
        <Text tone="muted" className="px-1">
          {t("rooms.nothingBooked")}
        </Text>
      )}
      {stays.map((stay) => (
        <StaySummary
          key={stay.id}
          stay={stay}
          onClaim={setClaim}
          onChanged={onClose}
          onEdit={() => leaveFor("Reservation", { reservationId: stay.id })}
        />
      ))}
      {mayBook && (
        <Button
          icon="add"
          variant={statusOfRoom(room, timezone) === "free" ? "primary" : "secondary"}
          label={t("rooms.book")}
          onPress={() => leaveFor("Reservation", { roomUnitId: room.id })}
        />
      )}
      <Card>
        <CardRow
          icon="event-note"
          title={t("rooms.history")}
          onPress={() => leaveFor("Reservations", { roomUnitId: room.id })}
        />
      </Card>
    </Sheet>
  );
}
