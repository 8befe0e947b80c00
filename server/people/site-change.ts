import { eq } from "drizzle-orm";
import type { Action } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import type { Topic } from "@shared/socket/events";
import { announceChange, authorizeInUnit, lockSite } from "../access";
import { reviewLiveCalls } from "../calls";
import { disconnectOrphanedDevices } from "../gates";
import type { Db } from "../platform/database/types";
import { found } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { sites } from "../sites/tables";
import { units } from "../units/tables";
import { dismissLinks } from "../visits";

/**
 * A transaction that edits one site's people, and notes whom to tell once it commits. It holds the site's row, so such
 * edits take turns: a move touches two units and the last-manager rule all of them, and one lock cannot deadlock.
 */
export interface SiteChange extends Pick<Platform, "db" | "clock" | "publicUrl"> {
  site: typeof sites.$inferSelect;
  /** Units whose list changed. */
  unitIds: Set<string>;
  /** Users whose standing changed. */
  userIds: Set<string>;
  revokedLinkIds: string[];
  siteDeleted?: true;
}

const STANDING_TOPICS: Topic[] = ["me", "units", "access-points", "permissions", "invitations", "qr-codes", "stays"];

export async function beginSiteChange({ clock, publicUrl }: Platform, tx: Db, siteId: string): Promise<SiteChange> {
  const site = await lockSite(tx, siteId);
  const notes = { unitIds: new Set<string>(), userIds: new Set<string>(), revokedLinkIds: [] };
  return { db: tx, clock, publicUrl, site: found(site, "site"), ...notes };
}

export function publishSiteChange(platform: Platform, change: SiteChange) {
  const { site, unitIds, userIds, revokedLinkIds, siteDeleted } = change;
  if (siteDeleted) disconnectOrphanedDevices(platform);
  dismissLinks(platform, revokedLinkIds);
  reviewLiveCalls(platform, site.id);
  const audience = { siteId: site.id, unitIds: [...unitIds], userIds: [...userIds] };
  announceChange(platform, audience, "recipients", "people", ...(userIds.size > 0 ? STANDING_TOPICS : []));
}

export async function changeSite<Result>(
  platform: Platform,
  siteId: string,
  work: (change: SiteChange) => Promise<Result>,
) {
  const { change, result } = await platform.db.transaction(async (tx) => {
    const begun = await beginSiteChange(platform, tx, siteId);
    return { change: begun, result: await work(begun) };
  });
  publishSiteChange(platform, change);
  return result;
}

export interface UnitChange extends SiteChange {
  unit: typeof units.$inferSelect;
  standing: DecodedStanding;
}

/** Authority is read under the lock, so someone who has just been removed cannot slip one more edit in. */
export async function changeUnit<Result>(
  platform: Platform,
  { userId, action, unitId }: { userId: string; action: Action; unitId: string },
  work: (change: UnitChange) => Promise<Result>,
) {
  const [unit] = await platform.db.select({ siteId: units.siteId }).from(units).where(eq(units.id, unitId));
  return changeSite(platform, found(unit, "unit").siteId, async (change) => {
    change.unitIds.add(unitId);
    return work({ ...change, ...(await authorizeInUnit(change, userId, action, unitId)) });
  });
}
