import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { roomFilters, type Room, type RoomFilter } from "@shared/stays/api";
import { HotelPlanPrompt } from "@/components/stays/hotel-plan-prompt";
import { ReservationList } from "@/components/stays/reservation-list";
import { RoomHeadings, RoomRow } from "@/components/stays/room-row";
import { RoomSheet } from "@/components/stays/room-sheet";
import { Button, ChoicePills, EmptyState, IconButton, Page, PagedList, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { useCan } from "@/lib/session/me";
import { useRooms } from "@/lib/stays/queries";

const LabelledAction = (props: ComponentProps<typeof IconButton>) => <Button compact variant="plain" {...props} />;

export function Rooms() {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const mayBook = useCan("stays.manage");
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<RoomFilter | "all">("all");
  const q = useDebounced(search.trim()) || undefined;
  const rooms = useRooms({ q, filter: filter === "all" ? undefined : filter });
  const [opened, setOpened] = useState<Room>();
  const wide = useWideLayout();

  const Action = wide ? LabelledAction : IconButton;
  const actions = (
    <>
      <Action
        worksOffline
        icon="event-note"
        label={t("list.title")}
        onPress={() => navigation.navigate("Reservations")}
      />
      {mayBook && <Action icon="add" label={t("book")} onPress={() => navigation.navigate("Reservation")} />}
    </>
  );
  const noMatches = <EmptyState icon="search-off" title={t(q ? "rooms.noMatches" : `rooms.none.${filter}`)} />;
  const noRooms = (
    <EmptyState icon="hotel" title={t("rooms.none.all")} hint={t("rooms.addHint")}>
      <Button label={t("rooms.add")} onPress={() => navigation.navigate("AddUnits")} />
    </EmptyState>
  );
  const searchesGuests = !!q && filter === "all" && rooms.isSuccess && rooms.items.length === 0;

  return (
    <Page wide title={t("rooms.title")} scroll={false} actions={actions}>
      <View className="gap-1 px-4 pt-3">
        <SearchField label={t("rooms.search")} value={search} onChange={setSearch} />
        <ChoicePills<RoomFilter | "all">
          filter
          label={t("rooms.filter")}
          options={(["all", ...roomFilters] as const).map((value) => ({ value, label: t(`rooms.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {searchesGuests ? (
        <ReservationList q={q} empty={noMatches} />
      ) : (
        <PagedList
          list={rooms}
          keyOf={({ id }) => id}
          header={
            <>
              <HotelPlanPrompt />
              {wide && rooms.items.length > 0 && <RoomHeadings />}
            </>
          }
          renderItem={(room) => <RoomRow room={room} wide={wide} onPress={() => setOpened(room)} />}
          empty={q || filter !== "all" ? noMatches : noRooms}
        />
      )}
      {opened && (
        <RoomSheet
          room={rooms.items.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Page>
  );
}
