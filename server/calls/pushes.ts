import { DAY, MINUTE } from "@shared/durations";
import type { PushMessage } from "@shared/push/message";
import type { Call } from "./routing/call";

function messageOf(kind: PushMessage["kind"], title: string, expiresAt: number, call: Call): PushMessage {
  const { id, caller, site, unit } = call;
  const who = caller.claimedName ? `${caller.label} (says they are “${caller.claimedName}”)` : caller.label;
  return {
    kind,
    id,
    title,
    body: `${who} to ${unit.label}, ${site.name}`,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

export const ringMessage = (call: Call, turnEndsAt: number) =>
  messageOf("call.ring", "Incoming call", turnEndsAt, call);

export const cancelMessage = (call: Call, now: number) =>
  messageOf("call.cancelled", "No longer ringing", now + MINUTE, call);

export const missedMessage = (call: Call, now: number) => messageOf("call.missed", "Missed call", now + DAY, call);
