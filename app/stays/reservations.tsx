import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReservationList } from "@/components/stays/reservation-list";
import { Button, EmptyState, Page, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useCan } from "@/lib/session/me";
import { useRoom } from "@/lib/stays/queries";
import type { ScreenProps } from "../navigation/types";

/** One room's reservations, or the whole hotel's. */
export function Reservations({ route }: ScreenProps<"Reservations">) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const mayBook = useCan("stays.manage");
  const roomUnitId = route.params?.roomUnitId;
  const room = useRoom(roomUnitId);
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;

  return (
    <Page
      title={t("list.title")}
      subtitle={room && t("room", { room: room.label })}
      scroll={false}
      footer={
        mayBook && (
          <Button icon="add" label={t("book")} onPress={() => navigation.navigate("Reservation", { roomUnitId })} />
        )
      }
    >
      {!roomUnitId && (
        <SearchField className="mx-4 mt-3" label={t("list.search")} value={search} onChange={setSearch} />
      )}
      <ReservationList
        q={q}
        roomUnitId={roomUnitId}
        empty={
          q ? (
            <EmptyState icon="search-off" title={t("list.noMatches")} />
          ) : (
            <EmptyState icon="event-available" title={t("list.empty.title")} hint={t("list.empty.hint")} />
          )
        }
      />
    </Page>
  );
}
