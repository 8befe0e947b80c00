import { and, eq, getTableColumns, gt } from "drizzle-orm";
import { DAY } from "@shared/durations";
import { memberships } from "../people/tables";
import type { Platform } from "../platform/platform";
import { sitePageUrl } from "../qr-codes";
import { sites } from "../sites/tables";
import { units } from "../units/tables";
import { withState } from "./reservations";
import { reservations } from "./tables";

export async function loadOwnStays(platform: Platform, userId: string) {
  const now = platform.clock.now();
  const stays = await platform.db
    .select({
      ...getTableColumns(reservations),
      roomLabel: units.label,
      siteName: sites.name,
      timezone: sites.timezone,
    })
    .from(reservations)
    .innerJoin(memberships, eq(memberships.id, reservations.membershipId))
    .innerJoin(units, eq(units.id, reservations.roomUnitId))
    .innerJoin(sites, eq(sites.id, reservations.siteId))
    .where(and(eq(memberships.userId, userId), gt(reservations.checkOut, new Date(now.getTime() - DAY))))
    .orderBy(reservations.checkIn);
  return Promise.all(
    stays.map(async (stay) => ({ ...withState(stay, now), visitorPageUrl: await sitePageUrl(platform, stay.siteId) })),
  );
}
