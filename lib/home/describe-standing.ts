import type { Standing } from "@shared/access/standing";
import { i18n } from "../i18n";

/** "Condominium · Manager · Resident, 4B" */
export function describeStanding({ site, places }: Standing) {
  const parts = places.map(({ role, unit }) => {
    if (role === "manager" || !unit) return i18n.t(`roles.${role}`);
    return `${i18n.t(`roles.${unit.kind === "serviceUnit" ? "staff" : role}`)}, ${unit.label}`;
  });
  return [i18n.t(`siteTypes.${site.type}`), ...new Set(parts)].join(" · ");
}
