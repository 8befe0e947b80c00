import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { id, line, optionalLine } from "../api/fields";
import { unitKinds } from "../sites/types";

export const LABEL_LENGTH = 60;

export const unitKind = z.enum(unitKinds, "Choose residence, room or service unit");

export const unitFields = z.object({
  label: line(LABEL_LENGTH),
  /** By default a room in a hotel, and a residence elsewhere. */
  kind: unitKind.optional(),
});

export const unitChanges = z
  .object({ label: unitFields.shape.label, qrCallsPaused: z.boolean("Choose on or off") })
  .partial();

const unitSchema = z.object({
  id,
  siteId: id,
  label: z.string(),
  kind: unitKind,
  /** Shown to the managers, and to the unit's members when they read it alone. */
  qrCallsPaused: z.boolean().optional(),
  /** In a manager's list: it has no recipient of its own yet. */
  standInOnly: z.boolean().optional(),
});

export type Unit = z.input<typeof unitSchema>;

export const unitsApi = {
  create: endpoint({
    method: "POST",
    path: "/sites/:id/units",
    summary: "Add a unit",
    body: unitFields,
    response: unitSchema,
    status: 201,
  }),
  list: endpoint({
    method: "GET",
    path: "/sites/:id/units",
    summary: "The units that one may see, service units first, then in natural order; `q` searches",
    query: pageQuery.extend({ q: optionalLine(LABEL_LENGTH).optional(), kind: unitKind.optional() }),
    response: listOf(unitSchema),
  }),
  read: endpoint({ method: "GET", path: "/units/:id", summary: "One unit", response: unitSchema }),
  edit: endpoint({
    method: "PATCH",
    path: "/units/:id",
    summary: "Rename a unit, or pause its calls from QR codes",
    body: unitChanges,
    response: unitSchema,
  }),
};
