import { DAY } from "../durations";

export const plans = ["basic", "plus"] as const;
export type Plan = (typeof plans)[number];

export const planFeatures = ["gates", "invitations", "alerts", "hotel"] as const;
export type PlanFeature = (typeof planFeatures)[number];

export const subscriptionStatuses = ["active", "grace", "expired"] as const;
type SubscriptionStatus = (typeof subscriptionStatuses)[number];

export const featuresOfPlan: Record<Plan, PlanFeature[]> = {
  basic: ["gates", "invitations"],
  plus: [...planFeatures],
};

export const TRIAL_MS = 30 * DAY;
export const PERIOD_MS = 30 * DAY;
export const GRACE_MS = 7 * DAY;

export function subscriptionAt({ plan, renewsAt }: { plan: Plan; renewsAt: Date }, now: Date) {
  const overdueMs = now.getTime() - renewsAt.getTime();
  const status: SubscriptionStatus = overdueMs < 0 ? "active" : overdueMs < GRACE_MS ? "grace" : "expired";
  return { plan, renewsAt, status, features: status === "expired" ? [] : featuresOfPlan[plan] };
}
