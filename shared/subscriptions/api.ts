import { z } from "zod";
import { standingSchema } from "../access/standing";
import { endpoint } from "../api/endpoint";
import { id } from "../api/fields";
import { plans } from "./plans";

const subscriptionSchema = standingSchema.shape.subscription.extend({ id, siteId: id });

export type Subscription = z.input<typeof subscriptionSchema>;

export const subscriptionsApi = {
  read: endpoint({
    method: "GET",
    path: "/sites/:id/subscription",
    summary: "The site's plan, and what it unlocks at this moment",
    response: subscriptionSchema,
  }),
  purchase: endpoint({
    method: "POST",
    path: "/sites/:id/subscription/purchases",
    summary: "Record a purchase of 30 days from now; refused when BILLING is manual",
    body: z.object({ plan: z.enum(plans, "Choose basic or plus") }),
    response: subscriptionSchema,
  }),
};
