import { z } from "zod";
import { id, optionalLine } from "../api/fields";
import { limits } from "../limits";

const frame = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

const token = z.string().min(1).max(2000);

const description = z.object({ type: z.enum(["offer", "answer"]), sdp: z.string() });

const candidate = z.object({
  candidate: z.string().max(2000).optional(),
  sdpMid: z.string().max(100).nullish(),
  sdpMLineIndex: z.int().min(0).max(100).nullish(),
  usernameFragment: z.string().max(256).nullish(),
});

const decodedLength = (base64: string) => Math.floor((base64.replace(/==?$/, "").length * 3) / 4);

const still = z
  .base64()
  .refine((text) => decodedLength(text) <= limits.stillBytes, "A still picture may be at most 16 KB")
  .startsWith("/9j/", "A still picture must be a JPEG");

const exactlyOne = (...values: unknown[]) => values.filter((value) => value !== undefined).length === 1;

/** What a client may send on `/ws`. */
export const clientFrameSchema = z.discriminatedUnion("type", [
  frame("auth", { token: token.optional(), linkToken: token.optional() }).refine(
    (auth) => exactlyOne(auth.token, auth.linkToken),
    "Send either token or linkToken",
  ),
  frame("ping", {}),
  frame("call.start", {
    unitId: id,
    requestId: id,
    callerName: optionalLine(60).nullish(),
    fresh: z.boolean().optional(),
  }),
  frame("call.answer", { callId: id }),
  frame("call.decline", { callId: id, forEveryone: z.boolean().optional() }),
  frame("call.end", { callId: id }),
  frame("call.resume", { callId: id, legId: id, fresh: z.boolean().optional() }),
  frame("call.signal", {
    callId: id,
    legId: id,
    description: description.optional(),
    candidate: candidate.optional(),
    still: still.optional(),
  }).refine(
    (signal) => exactlyOne(signal.description, signal.candidate, signal.still),
    "Send one of description, candidate and still",
  ),
  frame("gate.open", { accessPointId: id }),
]);

export type ClientFrame = z.input<typeof clientFrameSchema>;
export type FrameOf<Type extends ClientFrame["type"]> = Extract<ClientFrame, { type: Type }>;
