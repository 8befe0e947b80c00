import { z } from "zod";

/** What reaches a phone that is not on screen. It may arrive late, so the app asks the server before it rings. */
export const pushMessageSchema = z.object({
  kind: z.enum(["call.ring", "call.cancelled", "call.missed", "alert"]),
  /** The call's or the alert's id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  expiresAt: z.string(),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
