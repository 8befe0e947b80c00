import type { Role, SiteType } from "../sites/types";

/** Who holds what is granted to all residents. */
export const countsAsResident = ({ role, site }: { role: Role; site: { type: SiteType } }) =>
  role === "resident" || (role === "manager" && site.type === "home");
