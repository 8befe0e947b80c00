import { useState } from "react";
import type { Standing } from "@shared/access/standing";
import { unitsApi } from "@shared/units/api";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";

/** The units that a person can be placed in, for a picker. In a hotel that is its service units: rooms have guests. */
export function useUnitChoices(site: Standing["site"], enabled = true) {
  const [search, onSearch] = useState("");
  const query = { q: useDebounced(search.trim()), kind: site.type === "hotel" ? ("serviceUnit" as const) : undefined };
  const list = usePagedList("units", unitsApi.list, { params: { id: site.id }, query, enabled, transient: true });
  return { options: list.items.map(({ id, label }) => ({ value: id, label })), remote: { search, onSearch, list } };
}
