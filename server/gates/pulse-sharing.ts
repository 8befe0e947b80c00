import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import type { GateResult } from "@shared/socket/events";
import type { Tasks } from "../platform/tasks";

/** A press that arrived before the point's latest pulse was answered shares it, however long its own checks took. */
export function createPulseSharing(tasks: Tasks) {
  const latest = new Map<string, { result: Promise<GateResult>; answeredTick: number }>();

  return function shareOrStart(accessPointId: string, arrivalTick: number, start: () => Promise<GateResult>) {
    const earlier = latest.get(accessPointId);
    if (earlier && arrivalTick < earlier.answeredTick) return earlier.result;

    const result = start().finally(() => {
      pulse.answeredTick = performance.now();
      // By then, every press that could share it has timed out.
      tasks.after(GATE_TIMEOUT_MS, () => latest.get(accessPointId) === pulse && latest.delete(accessPointId));
    });
    const pulse = { result, answeredTick: Infinity };
    latest.set(accessPointId, pulse);
    return result;
  };
}
