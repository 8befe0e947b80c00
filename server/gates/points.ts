import { and, eq, inArray } from "drizzle-orm";
import { SECOND } from "@shared/durations";
import type { AccessPoint } from "@shared/gates/api";
import type { Db } from "../platform/database/types";
import { fieldRefusal, found } from "../platform/errors";
import { accessPoints, type AccessPointRow } from "./tables";

/** A server that dies stops renewing its devices' leases, and their points go offline this much later. */
export const LEASE_MS = 30 * SECOND;

export function statusOf({ connectionId, seenAt }: AccessPointRow, now: Date): AccessPoint["status"] {
  if (!seenAt) return "unknown";
  return connectionId && now.getTime() - seenAt.getTime() < LEASE_MS ? "online" : "offline";
}

export async function loadPoint(db: Db, id: string) {
  const [point] = await db.select().from(accessPoints).where(eq(accessPoints.id, id));
  return found(point, "access point");
}

/** A site's points by name: all of them, or those among `ids`. */
export const pointsOfSite = (db: Db, siteId: string, ids?: string[]) =>
  db
    .select()
    .from(accessPoints)
    .where(and(eq(accessPoints.siteId, siteId), ids && inArray(accessPoints.id, ids)))
    .orderBy(accessPoints.name, accessPoints.id);

/** A field error unless every id is one of the site's access points. */
export async function demandPointsOfSite(db: Db, siteId: string, ids: string[], field: string) {
  const points = await pointsOfSite(db, siteId, ids);
  if (points.length < new Set(ids).size) throw fieldRefusal(field, "Choose among this site's access points");
}
