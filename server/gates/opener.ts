import { randomUUID } from "node:crypto";
import { Counter } from "prom-client";
import type { Problem } from "@shared/api/errors";
import type { AccessEvent } from "@shared/gates/api";
import type { Arrival } from "../platform/arrival";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { logPending, logResult, type Attempt, type Presser } from "./access-log";
import { createCommandSender } from "./commands";
import type { AccessPointRow } from "./tables";

interface Press extends Presser {
  point: AccessPointRow;
  arrival: Arrival;
}

const attemptOf = (press: Press): Attempt => ({ ...press, id: randomUUID(), at: press.arrival.at });

function createOpener(platform: Platform) {
  const { tasks } = platform;
  const sender = createCommandSender(platform);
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

  /** Resolves once the command is on its way. The attempt is stored first, so no crash can hide an opening. */
  async function open(press: Press) {
    const attempt = attemptOf(press);
    await tasks.run(() => logPending(platform, attempt));
    const outcome = sender.send(press.point, press.arrival).then(async (result) => {
      await record(attempt, result);
      return result;
    });
    return { outcome };
  }

  /** Logs the attempt, and gives the refusal to throw. */
  async function refuse(press: Press, { code, message }: Problem) {
    await record(attemptOf(press), "refused");
    return new Refusal(code, message);
  }

  return { open, refuse, stop: sender.stop };
}

const openers = new WeakMap<Platform, ReturnType<typeof createOpener>>();

/** The one way to open an access point, shared by this server's sockets, tests and invitations. */
export function openerOf(platform: Platform) {
  const opener = openers.get(platform) ?? createOpener(platform);
  openers.set(platform, opener);
  return opener;
}
