import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { id, instant, line } from "../api/fields";

export const gateResults = ["ok", "fail", "timeout"] as const;
export const accessResults = [...gateResults, "refused"] as const;

/** How an attempt was made: a press in the app, a manager's test, or an invitation's link. */
export const accessMeans = ["app", "test", "invitation"] as const;

export const accessPointForm = z.object({ name: line(60), deviceId: line(100) });

const accessPointSchema = z.object({
  id,
  siteId: id,
  name: z.string(),
  deviceId: z.string(),
  /** `unknown` until its device first connects. */
  status: z.enum(["online", "offline", "unknown"]),
  /** A timeout counts as `fail` here; the log tells them apart. */
  lastResult: z.enum(["ok", "fail"]).nullable(),
  lastAt: instant.nullable(),
});

const withDeviceUrl = accessPointSchema.extend({ deviceUrl: z.string() });

const accessEventSchema = z.object({
  id,
  accessPointId: id,
  accessPointName: z.string(),
  /** A membership's id or an invitation's; null for someone who has no place in the site. */
  actor: id.nullable(),
  /** Null once the account is deleted. */
  actorName: z.string().nullable(),
  means: z.enum(accessMeans),
  result: z.enum(accessResults),
  at: instant,
});

export const openingSchema = z.object({ result: z.enum(gateResults) });

export type AccessPoint = z.input<typeof accessPointSchema>;
export type AccessEvent = z.input<typeof accessEventSchema>;

export const gatesApi = {
  add: endpoint({
    method: "POST",
    path: "/sites/:id/access-points",
    summary: "Add an access point, which its maker may then open; `deviceUrl` is shown only this once",
    body: accessPointForm,
    response: withDeviceUrl,
    status: 201,
  }),
  list: endpoint({
    method: "GET",
    path: "/sites/:id/access-points",
    summary: "For a manager all access points; for others, those they may open",
    response: listOf(accessPointSchema),
  }),
  edit: endpoint({
    method: "PATCH",
    path: "/access-points/:id",
    summary: "Change an access point's name and device ID",
    body: accessPointForm,
    response: accessPointSchema,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/access-points/:id",
    summary: "Delete an access point and disconnect its device; its attempts stay in the log",
  }),
  replaceSecret: endpoint({
    method: "POST",
    path: "/access-points/:id/secret",
    summary: "Make a new `deviceUrl`; the old one stops working at once",
    response: withDeviceUrl,
  }),
  test: endpoint({
    method: "POST",
    path: "/access-points/:id/test",
    summary: "Open an access point as a manager's test",
    response: openingSchema,
  }),
  log: endpoint({
    method: "GET",
    path: "/sites/:id/access-events",
    summary: "Every attempt to open, newest first",
    query: pageQuery,
    response: listOf(accessEventSchema),
  }),
};
