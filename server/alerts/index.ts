import { lt } from "drizzle-orm";
import { DAY } from "@shared/durations";
import type { FeatureFactory } from "../platform/feature";
import { inboxRoutes } from "./inbox-routes";
import { sendRoutes } from "./send-routes";
import { alerts } from "./tables";

const KEPT_MS = 365 * DAY;

export const alertsFeature: FeatureFactory = (platform) => ({
  routes: [...sendRoutes(platform), ...inboxRoutes(platform)],
  prune: () => platform.db.delete(alerts).where(lt(alerts.sentAt, new Date(platform.clock.now().getTime() - KEPT_MS))),
});
