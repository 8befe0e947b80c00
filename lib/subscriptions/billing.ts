import type { Subscription } from "@shared/subscriptions/api";
import type { Plan, PlanFeature } from "@shared/subscriptions/plans";

export const purchaseOutcomes = ["succeeded", "failed", "cancelled"] as const;
export type PurchaseOutcome = (typeof purchaseOutcomes)[number];

export interface PlanOffer {
  plan: Plan;
  features: PlanFeature[];
}

/** How one site's subscription is sold. A store build implements this on the store's own billing. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Subscription>;
  status(): Promise<Subscription>;
}
