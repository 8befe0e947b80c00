import type { SkipReason } from "@shared/calls/api";
import type { Device } from "./call";

export type LineState = "free" | "busy" | "unreachable";

interface Willingness {
  /** Their switch. */
  available: boolean;
  inQuietHours: boolean;
}

export interface Line {
  /** In another call, being rung for one, or awaited by a caller who has held for longer. */
  busy: boolean;
  reachable: boolean;
  hasPushToken: boolean;
  /** Their open sockets, the most recent first. */
  devices: Device[];
}

export interface Candidate extends Willingness, Line {
  userId: string;
  displayName: string;
}

/** All that routing may know of the world outside the call. */
export interface Situation {
  now: number;
  ringMs: number;
  /** Whether a TURN server hides recipients' addresses. */
  relayed: boolean;
  /** The unit's recipients in their present order. It is read only while the call rings. */
  roster: Candidate[];
  newId(): string;
}

export function lineStateOf({ busy, reachable }: Line): LineState {
  if (busy) return "busy";
  return reachable ? "free" : "unreachable";
}

/** Why a recipient would be passed over, or undefined if they would ring. */
export function skipReasonOf(
  { available, inQuietHours }: Willingness,
  line: LineState,
): Exclude<SkipReason, "caller"> | undefined {
  if (!available) return "switchedOff";
  if (inQuietHours) return "quietHours";
  return line === "free" ? undefined : line;
}
