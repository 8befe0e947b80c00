import { z } from "zod";
import { endpoint, listOf, pageQuery, type Wire } from "../api/endpoint";
import { id, line, optionalLine } from "../api/fields";
import { limits } from "../limits";
import { issuedClaimSchema } from "../people/api";
import { unitKinds } from "../sites/types";

export const LABEL_LENGTH = 60;

export const unitKind = z.enum(unitKinds, "Choose residence, room or service unit");

export const unitFields = z.object({
  label: line(LABEL_LENGTH),
  /** By default a room in a hotel, and a residence elsewhere. */
  kind: unitKind.optional(),
});

const unitChanges = z.object({ label: unitFields.shape.label, qrCallsPaused: z.boolean("Choose on or off") }).partial();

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

export const unitBatch = z.object({
  unitIds: z
    .array(id, "Choose a unit")
    .min(1, "Choose a unit")
    .max(limits.pageSize, `Choose at most ${limits.pageSize} units`),
});

const slipSchema = issuedClaimSchema.omit({ mailed: true }).extend({ unitId: id, label: z.string() });

export type Slip = z.input<typeof slipSchema>;

const importCounts = z.object({ created: z.int(), unchanged: z.int() });

const importPreview = importCounts.extend({
  emails: z.int(),
  firstRows: z.array(z.object({ label: z.string(), kind: unitKind, emails: z.array(z.string()), exists: z.boolean() })),
});

export type ImportPreview = z.input<typeof importPreview>;

export type ImportResult = Wire<typeof unitsApi.import, "response">;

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
  remove: endpoint({
    method: "DELETE",
    path: "/units/:id",
    summary: "Delete a unit, with its people's places, its links and its calls",
  }),
  import: endpoint({
    method: "POST",
    path: "/sites/:id/units/import",
    summary: "Add the units of a CSV file with a `label` column, all or none; `kind` and `email` columns are optional",
    upload: "text/csv",
    response: importCounts.extend({
      /** The claims made for the `email` column, whose codes cannot be read again. */
      invited: z.array(slipSchema.extend({ email: z.string(), mailed: z.boolean() })).optional(),
    }),
  }),
  previewImport: endpoint({
    method: "POST",
    path: "/sites/:id/units/import/preview",
    summary: "What importing a file would do; stores nothing",
    upload: "text/csv",
    response: importPreview,
  }),
  slips: endpoint({
    method: "POST",
    path: "/sites/:id/units/slips",
    summary: "A claim for each of many units, to print and hand out; it replaces that unit's unused slip",
    body: unitBatch,
    response: listOf(slipSchema),
    status: 201,
  }),
  importProgress: endpoint({
    method: "GET",
    path: "/sites/:id/units/import",
    summary: "How far the import under way has come; with none, both counts are 0",
    response: z.object({ done: z.int(), total: z.int() }),
  }),
};
