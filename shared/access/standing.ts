import { z } from "zod";
import { id, instant } from "../api/fields";
import { roles, siteTypes, unitKinds } from "../sites/types";
import { planFeatures, plans, subscriptionStatuses } from "../subscriptions/plans";

export const permissionFeatures = ["openAccess", "alerts", "invitations", "manage"] as const;

export const membershipSchema = z.object({
  id,
  userId: id,
  siteId: id,
  siteName: z.string(),
  unitId: id.nullable(),
  role: z.enum(roles),
  /** False for a join request that awaits approval, and for a guest outside their stay. */
  active: z.boolean(),
});

/** All that decides what one person may do in one site at this moment. */
export const standingSchema = z.object({
  site: z.object({ id, name: z.string(), type: z.enum(siteTypes), timezone: z.string() }),
  places: z.array(
    z.object({
      membershipId: id,
      role: z.enum(roles),
      unit: z.object({ id, label: z.string(), kind: z.enum(unitKinds) }).nullable(),
      since: instant,
    }),
  ),
  grants: z.array(z.enum(["alerts", "invitations"])),
  accessPointIds: z.array(id),
  subscription: z.object({
    plan: z.enum(plans),
    status: z.enum(subscriptionStatuses),
    renewsAt: instant,
    features: z.array(z.enum(planFeatures)),
  }),
});

export type Standing = z.input<typeof standingSchema>;
export type DecodedStanding = z.output<typeof standingSchema>;
