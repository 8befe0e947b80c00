import type { Problem } from "@shared/api/errors";
import { SECOND } from "@shared/durations";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import type { GateResult } from "@shared/socket/events";
import type { Visit } from "@shared/visits/api";
import { texts } from "./texts";

export type Unit = Visit["units"][number];

export const linkToken = location.pathname.split("/")[2] ?? "";

const DEADLINE_MS = GATE_TIMEOUT_MS + 4 * SECOND;

/** Never throws: a lost connection is one more problem to show. */
async function request<Result>(path: string, init?: RequestInit): Promise<Result | { error: Problem }> {
  try {
    const response = await fetch(`/visit/${linkToken}${path}`, { ...init, signal: AbortSignal.timeout?.(DEADLINE_MS) });
    return await response.json();
  } catch {
    return { error: { code: "unavailable", message: texts.unreachable } };
  }
}

export const readVisit = (search?: string) => request<Visit>(search ? `?q=${encodeURIComponent(search)}` : "");

export const openGate = (accessPointId: string) =>
  request<{ result: GateResult }>("/open", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ accessPointId }),
  });
