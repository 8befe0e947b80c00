import { unitsApi } from "@shared/units/api";
import { useRecord } from "../queries/hooks";
import { useStanding } from "../session/me";

/** Most homes have one unit, which nobody should be asked to choose. `loading` is true until that is known. */
export function useOnlyUnit() {
  const { id, type } = useStanding().site;
  const inHome = type === "home";
  const { data, isLoading } = useRecord("units", unitsApi.list, { params: { id }, enabled: inHome });
  return { onlyUnit: inHome && data?.items.length === 1 ? data.items[0] : undefined, loading: isLoading };
}
