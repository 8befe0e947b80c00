import { z } from "zod";
import { endpoint, listOf } from "../api/endpoint";
import { id, instant } from "../api/fields";
import { unitBatch } from "../units/api";

const qrCodeSchema = z.object({
  id,
  siteId: id,
  /** Null for the code of the whole site. */
  unitId: id.nullable(),
  token: z.string(),
  url: z.string(),
  createdAt: instant,
  revoked: z.boolean(),
});

export const qrCodesApi = {
  create: endpoint({
    method: "POST",
    path: "/sites/:id/qr-codes",
    summary: "Make the QR code of a unit, or of the site; the earlier one stops working",
    body: z.object({ unitId: id.nullish() }),
    response: qrCodeSchema,
    status: 201,
  }),
  current: endpoint({
    method: "GET",
    path: "/sites/:id/qr-codes",
    summary: "The working QR code of a unit, or of the site: a list of one, or none",
    query: z.object({ unitId: id.optional() }),
    response: listOf(qrCodeSchema),
  }),
  forPrinting: endpoint({
    method: "POST",
    path: "/sites/:id/qr-codes/batch",
    summary: "The working QR codes of many units; makes those that are missing, and revokes none",
    body: unitBatch,
    response: listOf(qrCodeSchema),
  }),
};
