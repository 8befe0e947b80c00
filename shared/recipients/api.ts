import { z } from "zod";
import { endpoint, listOf } from "../api/endpoint";
import { email, id } from "../api/fields";
import { limits } from "../limits";
import { inviteSchema, issuedClaimSchema, unitRole, unitSummarySchema } from "../people/api";
import { roles } from "../sites/types";
import { quietHoursSchema } from "./quiet-hours";

const onOrOff = z.boolean("Choose on or off");

const recipientSchema = z.object({
  userId: id,
  displayName: z.string(),
  position: z.int(),
  /** Their switch. */
  available: z.boolean(),
  quietHours: quietHoursSchema,
  /** Stand-in and guest rows are derived, and cannot be moved or removed. */
  source: z.enum(["own", "standIn", "guest"]),
  role: z.enum(roles),
  /** Whether a call would ring them at this moment, or why not. */
  status: z.enum(["ready", "switchedOff", "quietHours", "busy", "unreachable"]),
  /** True when removal from the list leaves them their place in the site. */
  keepsPlace: z.boolean(),
});

const recipientListSchema = listOf(recipientSchema).extend({
  siteId: id,
  unit: unitSummarySchema,
  /** The user whom a call would ring first at this moment. */
  ringsFirst: id.nullable(),
  invited: z.array(inviteSchema),
  /** Those who may be put on the list with no invite: residents who are off it, and the manager who asks. */
  unlisted: z.array(z.object({ userId: id, displayName: z.string() })),
});

const availabilitySchema = z.object({
  units: z.array(
    unitSummarySchema.extend({
      available: z.boolean(),
      inQuietHours: z.boolean(),
      /** Whether someone else on the list is switched on and outside their quiet hours. */
      othersOn: z.boolean(),
    }),
  ),
  /** Null unless this person rings for units that have no recipient of their own. */
  standIn: z.object({ available: z.boolean() }).nullable(),
});

export type Recipient = z.input<typeof recipientSchema>;
export type RecipientList = z.input<typeof recipientListSchema>;
export type Availability = z.input<typeof availabilitySchema>;

export const recipientsApi = {
  list: endpoint({
    method: "GET",
    path: "/units/:id/recipients",
    summary: "Who rings for the unit, in order, with their present status",
    response: recipientListSchema,
  }),
  invite: endpoint({
    method: "POST",
    path: "/units/:id/recipients",
    summary: "Invite a recipient or, as a manager, a resident",
    body: z.object({ email, role: unitRole }),
    response: issuedClaimSchema,
    status: 201,
  }),
  reorder: endpoint({
    method: "PUT",
    path: "/units/:id/recipients/order",
    summary: "Set the order; refused unless it names exactly the present recipients",
    body: z.object({
      userIds: z
        .array(id, "List the recipients in order")
        .max(limits.recipientsPerUnit + 1, `A unit has at most ${limits.recipientsPerUnit} recipients`),
    }),
    response: recipientListSchema,
  }),
  enlist: endpoint({
    method: "PUT",
    path: "/units/:id/recipients/:userId",
    summary: "Put one of `unlisted` at the end of the list",
    response: recipientListSchema,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/units/:id/recipients/:userId",
    summary: "Set a recipient's switch or quiet hours",
    body: z
      .object({ available: onOrOff.optional(), quietHours: quietHoursSchema.optional() })
      .refine((change) => Object.keys(change).length > 0, { path: ["available"], error: "Choose on or off" }),
    response: recipientSchema,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/units/:id/recipients/:userId",
    summary: "Remove a recipient from the unit; refused for the last one",
  }),
  availability: endpoint({
    method: "GET",
    path: "/sites/:id/availability",
    summary: "One's own switch in each unit of the site",
    response: availabilitySchema,
  }),
  setAvailability: endpoint({
    method: "PUT",
    path: "/sites/:id/availability",
    summary: "Set one's own switch in every unit of the site",
    body: z.object({ available: onOrOff }),
    response: availabilitySchema,
  }),
};
