import { randomUUID } from "node:crypto";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import type { GateResult } from "@shared/socket/events";
import type { Arrival } from "../platform/arrival";
import { channel } from "../platform/bus/bus";
import type { Platform } from "../platform/platform";
import { serverOfSocket } from "../platform/sockets/client";
import type { DeviceLink } from "./device-link";
import { statusOf } from "./points";
import { createPulseSharing } from "./pulse-sharing";
import type { AccessPointRow } from "./tables";

interface Command {
  id: string;
  accessPointId: string;
  /** A command is for one connection, so it cannot follow a device that reconnects. */
  connectionId: string;
  deadline: number;
  /** Since the press arrived. Unlike an instant, it holds between servers whose clocks differ. */
  waitedMs: number;
  replyTo: string;
}

const commands = channel<Command>("gates.command");
const outcomes = channel<{ id: string; result: GateResult }>("gates.outcome");

/** Carries out the commands for this server's devices. Presses from all servers meet here, and share one pulse. */
export function serveCommands({ bus, clock, tasks }: Platform, links: ReadonlyMap<string, DeviceLink>) {
  const shareOrStart = createPulseSharing(tasks);
  const pulsing = new Set<DeviceLink>();

  async function pulse({ connectionId, deadline }: Command) {
    const link = links.get(connectionId);
    if (!link) return "fail";
    pulsing.add(link);
    return link.pulse(deadline).finally(() => pulsing.delete(link));
  }

  bus.subscribe(commands, async (command) => {
    const { id, accessPointId, deadline, waitedMs, replyTo } = command;
    if (clock.now().getTime() >= deadline) return;
    const result = await shareOrStart(accessPointId, performance.now() - waitedMs, () => pulse(command));
    bus.publish(outcomes, { id, result }, replyTo);
  });

  // A pulse can outlast its socket, and so its place among the links.
  return { stop: () => pulsing.forEach((link) => link.hangUp()) };
}

/** Sends a command, once, to the server that holds the point's device. */
export function createCommandSender({ bus, clock, tasks, serverId }: Platform) {
  const waiting = new Map<string, (result: GateResult) => void>();
  const shareOrStart = createPulseSharing(tasks);
  let stopped = false;

  bus.subscribe(outcomes, ({ id, result }) => waiting.get(id)?.(result));

  function publish(point: AccessPointRow, arrival: Arrival, deadline: number) {
    return new Promise<GateResult>((resolve) => {
      const { connectionId } = point;
      if (stopped || !connectionId || statusOf(point, clock.now()) !== "online") return resolve("fail");

      const id = randomUUID();
      const cancelTimer = tasks.after(deadline - clock.now().getTime(), () => waiting.get(id)?.("timeout"));
      waiting.set(id, (result) => {
        cancelTimer();
        waiting.delete(id);
        resolve(result);
      });
      const waitedMs = performance.now() - arrival.tick;
      const command = { id, accessPointId: point.id, connectionId, deadline, waitedMs, replyTo: serverId };
      bus.publish(commands, command, serverOfSocket(connectionId));
    });
  }

  async function send(point: AccessPointRow, arrival: Arrival): Promise<GateResult> {
    const deadline = arrival.at.getTime() + GATE_TIMEOUT_MS;
    // An overdue press is pending no more, so those that came after it must not share its timeout.
    if (clock.now().getTime() >= deadline) return "timeout";
    return shareOrStart(point.id, arrival.tick, () => publish(point, arrival, deadline));
  }

  function stop() {
    stopped = true;
    waiting.forEach((finish) => finish("timeout"));
  }

  return { send, stop };
}
