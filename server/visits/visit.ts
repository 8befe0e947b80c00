import { and, eq, ne, type SQL } from "drizzle-orm";
import { mediaFor } from "@shared/sites/types";
import type { DecodedVisit } from "@shared/visits/api";
import type { Platform } from "../platform/platform";
import { units } from "../units/tables";
import { openLink } from "./links";

const DIRECTORY_SIZE = 500;

export async function loadVisit(platform: Platform, token: string, _search?: string): Promise<DecodedVisit> {
  const { site, unitId } = await openLink(platform, token);
  const media = mediaFor(site.type);

  async function directory(which: SQL) {
    const rows = await platform.db
      .select({ id: units.id, label: units.label })
      .from(units)
      .where(and(eq(units.siteId, site.id), which))
      .orderBy(units.sortKey)
      .limit(DIRECTORY_SIZE + 1);
    return rows.map((unit) => ({ ...unit, media }));
  }

  const listed = await directory(unitId ? eq(units.id, unitId) : ne(units.kind, "room"));
  return {
    site,
    units: listed.slice(0, DIRECTORY_SIZE),
    more: listed.length > DIRECTORY_SIZE || undefined,
    serviceUnits: await directory(eq(units.kind, "serviceUnit")),
    accessPoints: [],
  };
}
