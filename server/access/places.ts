import { and, eq, sql } from "drizzle-orm";
import { stayStateAt } from "@shared/stays/state";
import { memberships } from "../people/tables";
import { prepared, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import { sites } from "../sites/tables";
import { reservations } from "../stays/tables";
import { subscriptions } from "../subscriptions/tables";
import { units } from "../units/tables";

const inSiteIfNamed = eq(memberships.siteId, sql`coalesce(${slot("siteId", "uuid")}, ${memberships.siteId})`);

const placesOfUser = prepared((db) =>
  db
    .select({
      id: memberships.id,
      role: memberships.role,
      approved: memberships.active,
      since: memberships.since,
      site: { id: sites.id, name: sites.name, type: sites.type, timezone: sites.timezone },
      subscription: { plan: subscriptions.plan, renewsAt: subscriptions.renewsAt },
      unit: { id: units.id, label: units.label, kind: units.kind },
      stay: {
        checkIn: reservations.checkIn,
        checkOut: reservations.checkOut,
        movedAt: reservations.movedAt,
        cancelled: reservations.cancelled,
        accessPointIds: reservations.accessPointIds,
      },
    })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .innerJoin(subscriptions, eq(subscriptions.siteId, memberships.siteId))
    .leftJoin(reservations, eq(reservations.membershipId, memberships.id))
    .leftJoin(units, eq(units.id, sql`coalesce(${reservations.roomUnitId}, ${memberships.unitId})`))
    .where(and(eq(memberships.userId, slot("userId", "uuid")), inSiteIfNamed))
    .orderBy(memberships.since, memberships.id)
    .prepare("places_of_user"),
);

/** A user's memberships. A guest's takes its room, its start and its force from the stay. */
export async function loadPlaces(db: Db, now: Date, userId: string, siteId?: string) {
  const rows = await placesOfUser(db).execute({ userId, siteId: siteId ?? null });
  return rows.map(({ approved, stay, ...place }) => ({
    ...place,
    active: place.role === "guest" ? !!stay && stayStateAt(stay, now) === "inStay" : approved,
    // A check-in may lie in the past, when the room's calls were still another guest's.
    since: new Date(Math.max(...[place.since, stay?.checkIn ?? 0, stay?.movedAt ?? 0].map(Number))),
    stayAccessPointIds: stay?.accessPointIds ?? [],
  }));
}

export type Place = Awaited<ReturnType<typeof loadPlaces>>[number];
