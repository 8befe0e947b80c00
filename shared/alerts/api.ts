import { z } from "zod";
import { id, instant } from "../api/fields";

export const alertScopes = ["unit", "site"] as const;

export const alertSchema = z.object({
  id,
  siteId: id,
  senderId: id.nullable(),
  scope: z.enum(alertScopes),
  unitId: id.nullable(),
  title: z.string(),
  body: z.string(),
  sentAt: instant,
});

export type Alert = z.input<typeof alertSchema>;

export const alertsApi = {};
