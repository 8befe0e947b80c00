import { EventEmitter } from "node:events";
import { WebSocket, type RawData } from "ws";
import { z } from "zod";
import { SECOND } from "@shared/durations";
import { systemClock, type Cancel, type Clock } from "../platform/clock";

export const simulatedBehaviours = ["reply", "fail", "late", "silent"] as const;

const LATE_MS = 10 * SECOND;
const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = 10 * SECOND;

const commandSchema = z.object({ id: z.number(), src: z.string(), method: z.literal("Switch.Set") });

interface Options {
  behaviour?: (typeof simulatedBehaviours)[number];
  deviceId?: string;
  clock?: Clock;
}

interface Events {
  connected: [];
  /** It dials again by itself, as a real relay does. */
  disconnected: [reason: string];
  /** The server does not know the secret, so it has stopped. */
  rejected: [];
  command: [];
}

function readCommand(data: RawData) {
  try {
    return commandSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** A stand-in for a Shelly relay. Its `behaviour` may be changed while it runs. */
export function simulateDevice(deviceUrl: string, options: Options = {}) {
  const { behaviour = "reply", deviceId: src = "simulated-gate", clock = systemClock } = options;
  const device = Object.assign(new EventEmitter<Events>(), { behaviour, commands: 0, stop });
  const timers = new Set<Cancel>();
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;
  let socket = dial();

  function later(delayMs: number, action: () => unknown) {
    const cancel = clock.after(delayMs, () => timers.delete(cancel) && action());
    timers.add(cancel);
  }

  function obey(connection: WebSocket, data: RawData) {
    const command = readCommand(data);
    if (!command) return;
    const reply = (body: object) => connection.send(JSON.stringify({ id: command.id, src, dst: command.src, ...body }));
    const acknowledge = () => reply({ result: { was_on: false } });
    if (device.behaviour === "reply") acknowledge();
    if (device.behaviour === "late") later(LATE_MS, acknowledge);
    if (device.behaviour === "fail") reply({ error: { code: -103, message: "Simulated failure" } });
    device.commands += 1;
    device.emit("command");
  }

  function dial(): WebSocket {
    const connection = new WebSocket(deviceUrl, "json-rpc");
    let reason = "the connection closed";
    return connection
      .on("open", () => {
        retryMs = FIRST_RETRY_MS;
        const params = { "switch:0": { id: 0, output: false } };
        connection.send(JSON.stringify({ src, method: "NotifyFullStatus", params }));
        device.emit("connected");
      })
      .on("message", (data) => obey(connection, data))
      .on("unexpected-response", (_request, { statusCode }) => {
        if (statusCode !== 401) return connection.terminate();
        stop();
        device.emit("rejected");
      })
      .on("error", (error: NodeJS.ErrnoException) => (reason = error.code ?? error.message))
      .on("close", () => {
        if (stopped) return;
        later(retryMs, () => void (socket = dial()));
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        device.emit("disconnected", reason);
      });
  }

  function stop() {
    stopped = true;
    timers.forEach((cancel) => cancel());
    socket.terminate();
  }

  return device;
}
