import type { SiteType, UnitKind } from "../sites/types";

/** A home's managers count as its residents, and a service unit has staff, so neither is ever left vacant. */
export const emptiesWithItsResidents = (siteType: SiteType, unitKind: UnitKind) =>
  siteType !== "home" && unitKind !== "serviceUnit";

/** A service unit's people are its staff, who do not live there. */
export const roleIn = (kind: UnitKind) => (kind === "serviceUnit" ? ("recipient" as const) : ("resident" as const));
