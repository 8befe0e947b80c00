import { and, eq, lt, notExists } from "drizzle-orm";
import { DAY } from "@shared/durations";
import { memberships } from "../people/tables";
import type { FeatureFactory } from "../platform/feature";
import type { Platform } from "../platform/platform";
import { watchStayEdges } from "./announce";
import { stayRoutes } from "./routes";
import { reservations } from "./tables";

const KEPT_MS = 365 * DAY;

async function deleteOldStays({ db, clock }: Platform) {
  await db.delete(reservations).where(lt(reservations.checkOut, new Date(clock.now().getTime() - KEPT_MS)));
  const stay = db.select().from(reservations).where(eq(reservations.membershipId, memberships.id));
  await db.delete(memberships).where(and(eq(memberships.role, "guest"), notExists(stay)));
}

export const staysFeature: FeatureFactory = (platform) => {
  watchStayEdges(platform);
  return { routes: stayRoutes(platform), prune: () => deleteOldStays(platform) };
};
