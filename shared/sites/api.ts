import { z } from "zod";
import { endpoint } from "../api/endpoint";
import { id, line } from "../api/fields";
import { isTimeZone } from "./time-zones";
import { siteTypes } from "./types";

const UNKNOWN_ZONE = "Choose a time zone from the list";

const siteFields = z.object({
  name: line(80),
  type: z.enum(siteTypes, "Choose home, condominium or hotel"),
  timezone: z.string(UNKNOWN_ZONE).trim().refine(isTimeZone, UNKNOWN_ZONE),
});

const siteChanges = siteFields
  .omit({ type: true })
  .extend({ standInsRing: z.boolean("Choose on or off") })
  .partial();

const siteSchema = z.object({
  id,
  name: z.string(),
  type: z.enum(siteTypes),
  timezone: z.string(),
  joinCode: z.string(),
  subscriptionId: id,
  /** Whether a manager rings for a unit that has no recipient of its own. */
  standInsRing: z.boolean(),
});

export type Site = z.input<typeof siteSchema>;

export const sitesApi = {
  create: endpoint({
    method: "POST",
    path: "/sites",
    summary: "Create a site, which its maker then manages",
    body: siteFields,
    response: siteSchema,
    status: 201,
  }),
  read: endpoint({ method: "GET", path: "/sites/:id", summary: "A site's settings", response: siteSchema }),
  edit: endpoint({
    method: "PATCH",
    path: "/sites/:id",
    summary: "Change a site's name, its time zone, or whether stand-ins ring",
    body: siteChanges,
    response: siteSchema,
  }),
  renewJoinCode: endpoint({
    method: "POST",
    path: "/sites/:id/join-code",
    summary: "Replace the join code; the old one stops working",
    response: siteSchema,
  }),
  remove: endpoint({ method: "DELETE", path: "/sites/:id", summary: "Delete a site and everything in it" }),
};
