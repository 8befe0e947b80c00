import { isManager } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import { GRACE_MS, type PlanFeature } from "@shared/subscriptions/plans";
import { formatDate } from "../dates";
import { i18n } from "../i18n";

/** Says where the subscription stands, with the date on which gates stop. */
export function describeSubscription(standing: Standing) {
  const { plan, status, renewsAt } = standing.subscription;
  const zone = standing.site.timezone;
  const dates = { renewsOn: formatDate(renewsAt, zone), stopsOn: formatDate(Date.parse(renewsAt) + GRACE_MS, zone) };
  const planName = i18n.t(`subscriptions:plans.${plan}`);
  return {
    title: i18n.t(`subscriptions:status.${status}.title`, { plan: planName, ...dates }),
    message: i18n.t(`subscriptions:status.${status}.${isManager(standing) ? "manager" : "member"}`, dates),
    tone: ({ active: "primary", grace: "warning", expired: "danger" } as const)[status],
  };
}

export const featuresThatMatter = (features: PlanFeature[], { site }: Standing) =>
  features.filter((feature) => feature !== "hotel" || site.type === "hotel");
