import { eq } from "drizzle-orm";
import { subscriptionAt, type Plan } from "@shared/subscriptions/plans";
import { announceChange } from "../access";
import { found } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { subscriptions } from "./tables";

export async function loadSubscription({ db, clock }: Platform, siteId: string) {
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.siteId, siteId));
  const subscription = found(row, "site");
  return { ...subscription, ...subscriptionAt(subscription, clock.now()) };
}

export async function setSubscription(platform: Platform, siteId: string, terms: { plan: Plan; renewsAt: Date }) {
  await platform.db.update(subscriptions).set(terms).where(eq(subscriptions.siteId, siteId));
  announceChange(platform, { siteId, everyone: true }, "me", "subscriptions");
  return loadSubscription(platform, siteId);
}
