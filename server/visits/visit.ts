import { eq } from "drizzle-orm";
import { mediaFor } from "@shared/sites/types";
import type { DecodedVisit } from "@shared/visits/api";
import { invitedAccess } from "../invitations";
import type { Platform } from "../platform/platform";
import { findUnits } from "../units";
import { units } from "../units/tables";
import { openLink } from "./links";

const DIRECTORY_SIZE = 500;
const SERVICE_UNITS_OFFERED = 20;

export async function loadVisit(platform: Platform, token: string, search?: string): Promise<DecodedVisit> {
  const { db } = platform;
  const link = await openLink(platform, token);
  const { site, unitId } = link;
  const callable = ({ id, label }: { id: string; label: string }) => ({ id, label, media: mediaFor(site.type) });

  const [listed, serviceUnits, invited] = await Promise.all([
    unitId
      ? db.select().from(units).where(eq(units.id, unitId))
      : findUnits(db, { siteId: site.id, kinds: ["serviceUnit", "residence"], search, limit: DIRECTORY_SIZE + 1 }),
    findUnits(db, { siteId: site.id, kinds: ["serviceUnit"], limit: SERVICE_UNITS_OFFERED }),
    link.kind === "invitation" ? invitedAccess(platform, link.id) : { accessPoints: [] },
  ]);
  return {
    site,
    units: listed.slice(0, DIRECTORY_SIZE).map(callable),
    more: listed.length > DIRECTORY_SIZE || undefined,
    serviceUnits: serviceUnits.map(callable),
    ...invited,
  };
}
