import { useState } from "react";
import { useTranslation } from "react-i18next";
import { peopleApi } from "@shared/people/api";
import { EmptyState, PagedList, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { MemberRow } from "./member-row";
import { MemberSheet } from "./member-sheet";

export function MemberList() {
  const { t } = useTranslation(["people", "common"]);
  const params = { id: useStanding().site.id };
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  const list = usePagedList("people", peopleApi.list, { params, query: { q }, transient: !!q });
  const [openId, setOpenId] = useState<string>();
  const opened = list.items.find(({ id }) => id === openId);

  return (
    <>
      <SearchField className="mx-4 mb-1" label={t("search")} value={search} onChange={setSearch} />
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(person) => <MemberRow person={person} onPress={() => setOpenId(person.id)} />}
        empty={<EmptyState icon="search-off" title={t("common:noMatches")} />}
      />
      {opened && <MemberSheet person={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
