import { qrCodesApi } from "@shared/qr-codes/api";
import { unitsApi } from "@shared/units/api";
import { useRecord } from "../queries/hooks";
import { useStanding } from "../session/me";

/**
 * Whose code to show: a unit's, or with no `unitId` the site's. A home with one unit has one door and needs one code,
 * so unless the site already has its own, both ways lead to the unit's, which the residents can see too.
 */
export function useCodeOwner(askedUnitId: string | undefined) {
  const { id, type } = useStanding().site;
  const inHome = type === "home";
  const units = useRecord("units", unitsApi.list, { params: { id }, enabled: inHome }).data?.items;
  const siteCodes = useRecord("qr-codes", qrCodesApi.current, { params: { id }, enabled: inHome && !askedUnitId }).data;
  const onlyUnit = inHome && units?.length === 1 ? units[0] : undefined;
  return { unitId: askedUnitId ?? (siteCodes?.items.length === 0 ? onlyUnit?.id : undefined), isWholeHome: !!onlyUnit };
}
