import { Counter } from "prom-client";
import type { Problem } from "@shared/api/errors";
import type { AccessEvent } from "@shared/gates/api";
import type { GateResult } from "@shared/socket/events";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { logAttempt, type Attempt } from "./access-log";
import { createCommandSender } from "./commands";
import type { AccessPointRow } from "./tables";

function createOpener(platform: Platform) {
  const sender = createCommandSender(platform);
  const underWay = new Map<string, Promise<GateResult>>();
  const attempts = new Counter({
    name: "intercom_gate_attempts_total",
    help: "Attempts to open an access point, by result",
    labelNames: ["result"],
    registers: [platform.metrics],
  });

  /** As a task, so that whoever pressed learns the true result even if the log cannot be written. */
  function record(point: AccessPointRow, attempt: Attempt, result: AccessEvent["result"]) {
    attempts.inc({ result });
    return platform.tasks.run(() => logAttempt(platform, point, attempt, result));
  }

  /**
   * Call as soon as a press arrives, and then `open` or `refuse` it. A press that arrives before an earlier one has
   * been answered shares its result, however long its own checks then take.
   */
  function press(accessPointId: string) {
    const at = platform.clock.now();
    const earlier = underWay.get(accessPointId);

    return {
      async open(point: AccessPointRow, presser: Omit<Attempt, "at">) {
        const shared = earlier ?? underWay.get(accessPointId);
        const outcome = shared ?? sender.send(point, at);
        if (!shared) underWay.set(accessPointId, outcome);
        const result = await outcome;
        await record(point, { ...presser, at }, result);
        if (!shared) underWay.delete(accessPointId);
        return result;
      },
      /** Logs the attempt, and gives the refusal to throw. */
      async refuse(point: AccessPointRow, presser: Omit<Attempt, "at">, { code, message }: Problem) {
        await record(point, { ...presser, at }, "refused");
        return new Refusal(code, message);
      },
    };
  }

  return { press, stop: sender.stop };
}

const openers = new WeakMap<Platform, ReturnType<typeof createOpener>>();

/** The one way to open an access point, shared by this server's sockets, tests and invitations. */
export function openerOf(platform: Platform) {
  const opener = openers.get(platform) ?? createOpener(platform);
  openers.set(platform, opener);
  return opener;
}
