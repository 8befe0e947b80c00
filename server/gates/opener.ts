import { randomUUID } from "node:crypto";
import { Counter } from "prom-client";
import type { Problem } from "@shared/api/errors";
import type { AccessEvent } from "@shared/gates/api";
import type { GateResult } from "@shared/socket/events";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { logPending, logResult, type Attempt, type Presser } from "./access-log";
import { createCommandSender } from "./commands";
import type { AccessPointRow } from "./tables";

function createOpener(platform: Platform) {
  const { clock, tasks } = platform;
  const sender = createCommandSender(platform);
  const underWay = new Map<string, Promise<GateResult>>();
  const attempts = new Counter({
    name: "intercom_gate_attempts_total",
    help: "Attempts to open an access point, by result",
    labelNames: ["result"],
    registers: [platform.metrics],
  });

  /** The log is written by tasks, so that a gate opens, and whoever pressed learns the truth, even on a full disk. */
  function record(attempt: Attempt, result: AccessEvent["result"]) {
    attempts.inc({ result });
    return tasks.run(() => logResult(platform, attempt, result));
  }

  /**
   * Call as soon as a press arrives, and then `open` or `refuse` it. A press that arrives before an earlier one has
   * been answered shares its result, however long its own checks then take.
   */
  function press(accessPointId: string) {
    const arrival = { id: randomUUID(), at: clock.now() };
    const earlier = underWay.get(accessPointId);

    return {
      /** Resolves once the command is on its way. The attempt is stored first, so no crash can hide an opening. */
      async open(point: AccessPointRow, presser: Presser) {
        const attempt = { ...arrival, ...presser, point };
        const logged = tasks.run(() => logPending(platform, attempt));
        const shared = earlier ?? underWay.get(accessPointId);
        const pulse = shared ?? logged.then(() => sender.send(point, arrival.at));
        if (!shared) underWay.set(accessPointId, pulse);
        await logged;
        const outcome = pulse.then(async (result) => {
          await record(attempt, result);
          if (!shared) underWay.delete(accessPointId);
          return result;
        });
        return { outcome };
      },
      /** Logs the attempt, and gives the refusal to throw. */
      async refuse(point: AccessPointRow, presser: Presser, { code, message }: Problem) {
        await record({ ...arrival, ...presser, point }, "refused");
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
