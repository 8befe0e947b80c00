import type { Person } from "@shared/people/api";
import type { SiteType, UnitKind } from "@shared/sites/types";
import { i18n } from "../i18n";

type Place = Pick<Person, "role" | "unit">;

/** Those who answer for a service unit are its staff. */
export const roleName = ({ role, unit }: { role: Place["role"]; unit?: { kind: UnitKind } | null }) =>
  i18n.t(`roles.${role === "recipient" && unit?.kind === "serviceUnit" ? "staff" : role}`);

/** In a hotel, people are placed in service units alone: its rooms have guests. */
export const placeableKind = (site: { type: SiteType }) => (site.type === "hotel" ? "serviceUnit" : undefined);

/** "Resident · 2B", or "Manager". */
export const placeName = (place: Place) =>
  place.unit ? i18n.t("people:place", { role: roleName(place), unit: place.unit.label }) : roleName(place);
