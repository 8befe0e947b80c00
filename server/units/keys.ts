import type { UnitKind } from "@shared/sites/types";
import { labelKeyOf, naturalKeyOf, searchKeyOf } from "@shared/units/labels";

/** Leads the sort key, so that each kind is one stretch of the index. */
export const rankOfKind: Record<UnitKind, number> = { serviceUnit: 0, residence: 1, room: 2 };

/** A label, with the columns that are worked out from it. */
export const labelColumns = (label: string, kind: UnitKind) => ({
  label,
  labelKey: labelKeyOf(label),
  searchKey: searchKeyOf(label),
  sortKey: rankOfKind[kind] + naturalKeyOf(label),
});
