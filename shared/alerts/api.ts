import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { id, instant, line, optionalLine, paragraph } from "../api/fields";

export const alertScopes = ["unit", "site"] as const;

export const ALERT_TITLE_LENGTH = 80;
export const ALERT_BODY_LENGTH = 500;
const MAX_CHOSEN_RECIPIENTS = 1000;

export const alertSchema = z.object({
  id,
  siteId: id,
  siteName: z.string(),
  timezone: z.string(),
  /** Null, like the name, once the sender's account is deleted. */
  senderId: id.nullable(),
  senderName: z.string().nullable(),
  scope: z.enum(alertScopes),
  unitId: id.nullable(),
  title: z.string(),
  body: z.string(),
  sentAt: instant,
});

export type Alert = z.input<typeof alertSchema>;

const draftSchema = z
  .object({
    scope: z.enum(alertScopes, "Choose unit or site"),
    unitId: id.nullish(),
    title: line(ALERT_TITLE_LENGTH),
    body: paragraph(ALERT_BODY_LENGTH),
    /** Everyone else in the scope, when left out. */
    recipientIds: z
      .array(id)
      .min(1, "Choose at least one person")
      .max(MAX_CHOSEN_RECIPIENTS, `Choose at most ${MAX_CHOSEN_RECIPIENTS} people, or send it to everyone`)
      .optional(),
  })
  .refine(({ scope, unitId }) => scope === "site" || unitId, { path: ["unitId"], error: "Choose a unit" })
  .refine(({ scope, unitId }) => scope === "unit" || !unitId, {
    path: ["unitId"],
    error: "An alert to the whole site names no unit",
  });

export const alertsApi = {
  send: endpoint({
    method: "POST",
    path: "/sites/:id/alerts",
    summary: "Send an alert to a unit or to the whole site",
    body: draftSchema,
    response: alertSchema.extend({ recipientCount: z.int() }),
    status: 201,
  }),
  audience: endpoint({
    method: "GET",
    path: "/sites/:id/alert-recipients",
    summary: "Whom an alert to this unit, or with no unit to the whole site, can reach",
    query: pageQuery.extend({ unitId: id.optional(), q: optionalLine(60).optional() }),
    response: listOf(z.object({ userId: id, displayName: z.string() })),
  }),
  inbox: endpoint({
    method: "GET",
    path: "/alerts",
    summary: "The alerts received, newest first",
    query: pageQuery,
    response: listOf(alertSchema.extend({ unread: z.boolean() })),
  }),
  unreadCount: endpoint({
    method: "GET",
    path: "/alerts/unread",
    summary: "How many alerts are unread",
    response: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: "POST",
    path: "/alerts/read",
    summary: "Mark the alerts sent up to an instant as read",
    body: z.object({ upTo: instant }),
  }),
};
