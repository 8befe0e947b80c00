import { qrCodesApi } from "@shared/qr-codes/api";
import { useRecord } from "../queries/hooks";
import { useStanding } from "../session/me";
import { useOnlyUnit } from "../units/use-only-unit";

/**
 * Whose code to show: a unit's, or with no `unitId` the site's. A home with one unit has one door and needs one code,
 * so unless the site already has its own, both ways lead to the unit's, which the residents can see too.
 */
export function useCodeOwner(askedUnitId: string | undefined) {
  const { id } = useStanding().site;
  const { onlyUnit, loading } = useOnlyUnit();
  const enabled = !!onlyUnit && !askedUnitId;
  const siteCodes = useRecord("qr-codes", qrCodesApi.current, { params: { id }, enabled });
  const unitId = askedUnitId ?? (siteCodes.data?.items.length ? undefined : onlyUnit?.id);
  return { unitId, isWholeHome: !!onlyUnit, loading: loading || siteCodes.isLoading };
}
