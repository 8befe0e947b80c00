import { useTranslation } from "react-i18next";
import { staysApi } from "@shared/stays/api";
import { ReservationForm } from "@/components/stays/reservation-form";
import { isReadable, Page, QueryFallback } from "@/components/ui";
import { useRecord } from "@/lib/queries/hooks";
import { useRoom } from "@/lib/stays/queries";
import type { ScreenProps } from "../navigation/types";

function EditReservation({ id }: { id: string }) {
  const { t } = useTranslation("stays");
  const query = useRecord("stays", staysApi.read, { params: { id } });
  const stay = query.data;
  if (!stay || !isReadable(query)) {
    return (
      <Page title={t("editor.title")}>
        <QueryFallback query={query} />
      </Page>
    );
  }
  return <ReservationForm stay={stay} room={{ id: stay.roomUnitId, label: stay.roomLabel }} />;
}

function NewReservation({ roomId }: { roomId?: string }) {
  const label = useRoom(roomId)?.label;
  return <ReservationForm room={roomId ? { id: roomId, label } : undefined} />;
}

export function ReservationEditor({ route: { params } }: ScreenProps<"Reservation">) {
  return params?.reservationId ? (
    <EditReservation id={params.reservationId} />
  ) : (
    <NewReservation roomId={params?.roomUnitId} />
  );
}
