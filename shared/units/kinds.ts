import type { SiteType, UnitKind } from "../sites/types";

export const defaultKindIn = (siteType: SiteType): UnitKind => (siteType === "hotel" ? "room" : "residence");

/** Why a site of this type cannot hold a unit of this kind, if it cannot. */
export const kindProblem = (siteType: SiteType, kind: UnitKind) =>
  kind === "room" && siteType !== "hotel" ? "Only a hotel has rooms" : undefined;

/** The kinds that the app offers for a site of this type, the usual one first. */
export const usualKindsIn = (siteType: SiteType): UnitKind[] =>
  siteType === "home" ? ["residence"] : [defaultKindIn(siteType), "serviceUnit"];
