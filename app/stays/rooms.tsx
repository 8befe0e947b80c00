import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { roomFilters, staysApi, type RoomFilter } from "@shared/stays/api";
import { HotelPlanPrompt } from "@/components/stays/hotel-plan-prompt";
import { RoomRow } from "@/components/stays/room-row";
import { Button, ChoicePills, EmptyState, IconButton, Page, PagedList, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { usePagedList } from "@/lib/queries/hooks";
import { useCan, useStanding } from "@/lib/session/me";

const LabelledAction = (props: ComponentProps<typeof IconButton>) => <Button compact variant="plain" {...props} />;

export function Rooms() {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const mayBook = useCan("stays.manage");
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<RoomFilter | "all">("all");
  const q = useDebounced(search.trim()) || undefined;
  const rooms = usePagedList("stays", staysApi.rooms, {
    params: { id: useStanding().site.id },
    query: { q, filter: filter === "all" ? undefined : filter },
    transient: !!q,
  });

  const Action = useWideLayout() ? LabelledAction : IconButton;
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
  const empty =
    q || filter !== "all" ? (
      <EmptyState icon="search-off" title={t("rooms.noMatches")} />
    ) : (
      <EmptyState icon="hotel" title={t("rooms.empty.title")} hint={t("rooms.empty.hint")}>
        <Button label={t("rooms.empty.action")} onPress={() => navigation.navigate("AddUnits")} />
      </EmptyState>
    );

  return (
    <Page wide title={t("rooms.title")} scroll={false} actions={actions}>
      <HotelPlanPrompt />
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
      <PagedList list={rooms} keyOf={({ id }) => id} renderItem={(room) => <RoomRow room={room} />} empty={empty} />
    </Page>
  );
}
