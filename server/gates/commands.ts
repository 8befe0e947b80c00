import { randomUUID } from "node:crypto";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import type { GateResult } from "@shared/socket/events";
import { channel } from "../platform/bus/bus";
import type { Platform } from "../platform/platform";
import { serverOfSocket } from "../platform/sockets/client";
import type { DeviceLink } from "./device-link";
import { statusOf } from "./points";
import type { AccessPointRow } from "./tables";

interface Command {
  id: string;
  accessPointId: string;
  /** A command is for one connection, so it cannot follow a device that reconnects. */
  connectionId: string;
  deadline: number;
  replyTo: string;
}

const commands = channel<Command>("gates.command");
const outcomes = channel<{ id: string; result: GateResult }>("gates.outcome");

/** Carries out the commands for this server's devices. Presses from all servers meet here, and share one pulse. */
export function serveCommands({ bus, clock }: Platform, links: ReadonlyMap<string, DeviceLink>) {
  const pulses = new Map<string, { link: DeviceLink; result: Promise<GateResult> }>();

  function carryOut({ accessPointId, connectionId, deadline }: Command) {
    const pending = pulses.get(accessPointId);
    if (pending) return pending.result;
    const link = links.get(connectionId);
    if (!link) return "fail";
    const result = link.pulse(deadline).finally(() => pulses.delete(accessPointId));
    pulses.set(accessPointId, { link, result });
    return result;
  }

  bus.subscribe(commands, async (command) => {
    if (clock.now().getTime() >= command.deadline) return;
    bus.publish(outcomes, { id: command.id, result: await carryOut(command) }, command.replyTo);
  });

  // A pulse can outlast its socket, and so its place among the links.
  return { stop: () => pulses.forEach(({ link }) => link.hangUp()) };
}

/** Sends a command, once, to the server that holds the point's device. */
export function createCommandSender({ bus, clock, tasks, serverId }: Platform) {
  const waiting = new Map<string, (result: GateResult) => void>();
  let stopped = false;

  bus.subscribe(outcomes, ({ id, result }) => waiting.get(id)?.(result));

  function send(point: AccessPointRow, pressedAt: Date) {
    return new Promise<GateResult>((resolve) => {
      const { connectionId } = point;
      if (stopped || !connectionId || statusOf(point, clock.now()) !== "online") return resolve("fail");

      const id = randomUUID();
      const deadline = pressedAt.getTime() + GATE_TIMEOUT_MS;
      const cancelTimer = tasks.after(deadline - clock.now().getTime(), () => waiting.get(id)?.("timeout"));
      waiting.set(id, (result) => {
        cancelTimer();
        waiting.delete(id);
        resolve(result);
      });
      const command = { id, accessPointId: point.id, connectionId, deadline, replyTo: serverId };
      bus.publish(commands, command, serverOfSocket(connectionId));
    });
  }

  function stop() {
    stopped = true;
    waiting.forEach((finish) => finish("timeout"));
  }

  return { send, stop };
}
