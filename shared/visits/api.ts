import { z } from "zod";
import { endpoint } from "../api/endpoint";
import { id, instant, optionalLine } from "../api/fields";
import { siteTypes } from "../sites/types";

const callableUnit = z.object({ id, label: z.string(), media: z.enum(["audio", "video"]) });

const visitSchema = z.object({
  site: z.object({ name: z.string(), type: z.enum(siteTypes), timezone: z.string() }),
  units: z.array(callableUnit),
  /** More units match than are listed: search with `?q=`. */
  more: z.literal(true).optional(),
  /** Offered when nobody answers. */
  serviceUnits: z.array(callableUnit),
  /** Empty for a QR code, which never opens anything. */
  accessPoints: z.array(z.object({ id, name: z.string(), online: z.boolean() })),
  invitation: z
    .object({
      guestName: z.string(),
      opensNow: z.boolean(),
      /** When the buttons next work; null while they do, or if they never will. */
      opensNextAt: instant.nullable(),
    })
    .optional(),
});

export type Visit = z.input<typeof visitSchema>;
export type DecodedVisit = z.output<typeof visitSchema>;

export const visitsApi = {
  read: endpoint({
    method: "GET",
    path: "/visit/:token",
    summary: "What a QR code or an invitation link offers; reading it rings and opens nothing",
    public: true,
    query: z.object({ q: optionalLine(60).optional() }),
    response: visitSchema,
  }),
};
