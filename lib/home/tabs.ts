import { holdsRole, isManager, isStaff } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";

export type TabName = "Home" | "Calls" | "Units" | "Rooms" | "Services" | "Alerts" | "Settings";

export const isOnlyGuest = (standing: Standing) => standing.places.every(({ role }) => role === "guest");

/** Each person meets only the tabs of their role and their kind of site. */
export function tabsFor(standing: Standing | undefined): TabName[] {
  if (!standing) return ["Home", "Settings"];
  const hotel = standing.site.type === "hotel";
  const shown: [TabName, boolean][] = [
    ["Home", true],
    ["Calls", !isOnlyGuest(standing)],
    ["Units", hotel ? isStaff(standing) && !isManager(standing) : standing.site.type === "condominium"],
    ["Rooms", hotel && isManager(standing)],
    ["Services", hotel && holdsRole(standing, "guest") && !isStaff(standing)],
    ["Alerts", true],
    ["Settings", true],
  ];
  return shown.filter(([, isShown]) => isShown).map(([name]) => name);
}
