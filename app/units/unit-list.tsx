import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isManager } from "@shared/access/authority";
import type { UnitKind } from "@shared/sites/types";
import { unitsApi } from "@shared/units/api";
import { usualKindsIn } from "@shared/units/kinds";
import { Button, ChoicePills, EmptyState, IconButton, Page, PagedList, SearchField } from "@/components/ui";
import { UnitRow } from "@/components/units/unit-row";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export function UnitList() {
  const { t } = useTranslation(["units", "common"]);
  const { navigate } = useNavigation();
  const standing = useStanding();
  const { id, type } = standing.site;
  const [search, setSearch] = useState("");
  const [kind, setKind] = useState<UnitKind | "all">("all");
  const query = { q: useDebounced(search.trim()) || undefined, kind: kind === "all" ? undefined : kind };
  const narrowed = !!query.q || !!query.kind;
  const list = usePagedList("units", unitsApi.list, { params: { id }, query, transient: narrowed });
  const hasNone = !narrowed && list.isSuccess && !list.isPlaceholderData && list.items.length === 0;
  const manager = isManager(standing);
  const add = { label: t(`list.add.${type}`), onPress: () => navigate("AddUnits") };
  const filters = [
    { value: "all" as const, label: t("list.all") },
    ...usualKindsIn(type).map((value) => ({ value, label: t(`list.kinds.${value}`) })),
  ];

  return (
    <Page title={t(`title.${type}`)} scroll={false} actions={manager && <IconButton icon="add" {...add} />}>
      {type !== "home" && !hasNone && (
        <View className="gap-1 border-b border-border px-4 pb-1 pt-3">
          <SearchField value={search} onChange={setSearch} />
          <ChoicePills<UnitKind | "all">
            filter
            label={t("list.filter")}
            options={filters}
            value={kind}
            onChange={setKind}
          />
        </View>
      )}
      <PagedList
        list={list}
        keyOf={(unit) => unit.id}
        renderItem={(unit) => <UnitRow unit={unit} />}
        empty={
          narrowed ? (
            <EmptyState icon="search-off" title={t("common:noMatches")} hint={t("list.noMatchHint")} />
          ) : (
            <EmptyState
              icon="meeting-room"
              title={t("list.empty")}
              hint={t(manager ? "list.emptyForManager" : "list.emptyForMember")}
            >
              {manager && <Button {...add} label={t("list.addFirst")} />}
            </EmptyState>
          )
        }
      />
    </Page>
  );
}
