import { and, eq, inArray, not } from "drizzle-orm";
import { recipientsApi, type Availability } from "@shared/recipients/api";
import { isQuietAt } from "@shared/recipients/quiet-hours";
import { announceChange, authorize } from "../access";
import { reviewLiveCalls } from "../calls";
import { managersOf, memberships } from "../people/tables";
import type { Db } from "../platform/database/types";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { sites } from "../sites/tables";
import { units } from "../units/tables";
import { recipientOrders } from "./tables";

const unitIdsOf = (db: Db, userId: string, siteId: string) =>
  db
    .select({ id: units.id })
    .from(recipientOrders)
    .innerJoin(units, eq(units.id, recipientOrders.unitId))
    .where(and(eq(recipientOrders.userId, userId), eq(units.siteId, siteId)));

async function loadStandIn(db: Db, userId: string, siteId: string) {
  const [senior] = await db
    .select({ userId: memberships.userId, available: memberships.standsIn, rings: sites.standInsRing })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .where(managersOf(siteId))
    .orderBy(memberships.seniority)
    .limit(1);
  if (senior?.userId !== userId || !senior.rings) return null;

  // The order makes the planner use the index of such units, rather than look through all for a first one.
  const [vacant] = await db
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.siteId, siteId), not(units.hasRecipients)))
    .orderBy(units.sortKey)
    .limit(1);
  return vacant ? { available: senior.available } : null;
}

async function loadAvailability(
  { db, clock }: Platform,
  userId: string,
  site: { id: string; timezone: string },
): Promise<Availability> {
  const rows = await db
    .select({ unit: units, row: recipientOrders })
    .from(recipientOrders)
    .innerJoin(units, eq(units.id, recipientOrders.unitId))
    .where(inArray(units.id, unitIdsOf(db, userId, site.id)))
    .orderBy(units.sortKey);
  const now = clock.now();
  const isQuiet = (row: typeof recipientOrders.$inferSelect) => isQuietAt(row.quietHours, site.timezone, now);
  const othersOn = rows.filter(({ row }) => row.userId !== userId && row.available && !isQuiet(row));
  const coveredUnitIds = new Set(othersOn.map(({ unit }) => unit.id));

  return {
    units: rows
      .filter(({ row }) => row.userId === userId)
      .map(({ unit, row }) => ({
        ...unit,
        available: row.available,
        inQuietHours: isQuiet(row),
        othersOn: coveredUnitIds.has(unit.id),
      })),
    standIn: await loadStandIn(db, userId, site.id),
  };
}

export function availabilityRoutes(platform: Platform) {
  const { db } = platform;
  return [
    route(recipientsApi.availability, async ({ actor: { userId }, params }) => {
      const { site } = await authorize(platform, userId, "site.view", params.id);
      return loadAvailability(platform, userId, site);
    }),

    route(recipientsApi.setAvailability, async ({ actor: { userId }, params, body: { available } }) => {
      const { site } = await authorize(platform, userId, "site.view", params.id);
      const switched = await db
        .update(recipientOrders)
        .set({ available })
        .where(and(eq(recipientOrders.userId, userId), inArray(recipientOrders.unitId, unitIdsOf(db, userId, site.id))))
        .returning();
      await db
        .update(memberships)
        .set({ standsIn: available })
        .where(and(managersOf(site.id), eq(memberships.userId, userId)));
      reviewLiveCalls(platform, site.id);
      announceChange(platform, { siteId: site.id, unitIds: switched.map(({ unitId }) => unitId) }, "recipients");
      return loadAvailability(platform, userId, site);
    }),
  ];
}
