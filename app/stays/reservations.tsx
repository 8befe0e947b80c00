import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { staysApi } from "@shared/stays/api";
import { HotelPlanPrompt } from "@/components/stays/hotel-plan-prompt";
import { StayStateTag } from "@/components/stays/stay-state-tag";
import { Button, EmptyState, ListRow, Page, PagedList, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";
import { useCan, useStanding } from "@/lib/session/me";
import { useRoom } from "@/lib/stays/queries";
import { guestOf, periodOf } from "@/lib/stays/words";
import type { ScreenProps } from "../navigation/types";

/** One room's reservations, or the whole hotel's. */
export function Reservations({ route }: ScreenProps<"Reservations">) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const { site } = useStanding();
  const mayBook = useCan("stays.manage");
  const roomUnitId = route.params?.roomUnitId;
  const room = useRoom(roomUnitId);
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  const stays = usePagedList("stays", staysApi.list, {
    params: { id: site.id },
    query: { roomUnitId, q },
    transient: !!q,
  });

  return (
    <Page
      title={t("list.title")}
      subtitle={room && t("list.ofRoom", { room: room.label })}
      scroll={false}
      footer={
        mayBook && (
          <Button icon="add" label={t("book")} onPress={() => navigation.navigate("Reservation", { roomUnitId })} />
        )
      }
    >
      <HotelPlanPrompt />
      {!roomUnitId && (
        <SearchField className="mx-4 mt-3" label={t("list.search")} value={search} onChange={setSearch} />
      )}
      <PagedList
        list={stays}
        keyOf={({ id }) => id}
        renderItem={(stay) => (
          <ListRow
            title={guestOf(stay)}
            detail={t("list.detail", { room: stay.roomLabel, period: periodOf(stay, site.timezone) })}
            trailing={<StayStateTag state={stay.state} />}
            onPress={() => navigation.navigate("Reservation", { reservationId: stay.id })}
          />
        )}
        empty={<EmptyState icon="event-available" title={t("list.empty.title")} hint={t("list.empty.hint")} />}
      />
    </Page>
  );
}
