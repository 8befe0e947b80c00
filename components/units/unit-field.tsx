import { useState } from "react";
import type { UnitKind } from "@shared/sites/types";
import { unitsApi } from "@shared/units/api";
import { SelectField, type FieldProps } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

/** Picks one of the active site's units, searching the server as one types. */
export function UnitField({ kind, ...field }: FieldProps<string> & { kind?: UnitKind; valueLabel?: string }) {
  const [search, onSearch] = useState("");
  const list = usePagedList("units", unitsApi.list, {
    params: { id: useStanding().site.id },
    query: { q: useDebounced(search.trim()) || undefined, kind },
    transient: true,
  });
  const options = list.items.map(({ id, label }) => ({ value: id, label }));
  return <SelectField {...field} options={options} remote={{ search, onSearch, list }} />;
}
