import type { Socket } from "node:net";
import type { RawData, WebSocket } from "ws";
import { z } from "zod";
import { limits } from "@shared/limits";
import type { GateResult } from "@shared/socket/events";
import type { Platform } from "../platform/platform";

const PULSE_SECONDS = 1;

const replySchema = z.object({ id: z.number(), result: z.unknown().optional(), error: z.unknown().optional() });

/** Undefined for a notification, another command's reply, or rubbish. */
function acknowledgement(data: RawData, commandId: number): GateResult | undefined {
  try {
    const { id, result, error } = replySchema.parse(JSON.parse(data.toString()));
    if (id !== commandId) return undefined;
    if (error !== undefined && error !== null) return "fail";
    return result === undefined ? undefined : "ok";
  } catch {
    return undefined;
  }
}

/** One device's socket, which speaks Shelly's JSON-RPC. */
export function createDeviceLink({ clock, tasks }: Platform, socket: WebSocket, tcp: Socket) {
  let lastCommandId = 0;
  let awaitsPong = false;
  let abandonPulse: (() => void) | undefined;
  socket.on("pong", () => (awaitsPong = false));
  // Each ping is answered by a pong, which would pile up for a device that does not read.
  socket.on("ping", () => socket.bufferedAmount > limits.socketFrameBytes && reset());

  /** A reset makes the kernel discard what it has not delivered; after a plain close it would go on trying. */
  function reset() {
    if (!tcp.destroyed) tcp.resetAndDestroy();
    socket.terminate();
  }

  /**
   * Sends one command, and only over a connection that has just answered a ping. A second ping follows it: its pong
   * proves that the command is not still on its way, to open the gate after everyone has left.
   */
  function pulse(deadline: number) {
    const id = (lastCommandId += 1);
    let stage: "probing" | "sent" | "delivered" = "probing";

    return new Promise<GateResult>((resolve) => {
      const cancelTimer = tasks.after(deadline - clock.now().getTime(), giveUp);

      function finish(result: GateResult) {
        cancelTimer();
        abandonPulse = undefined;
        socket.off("pong", onPong).off("message", onMessage).off("close", onClose);
        resolve(result);
      }

      function giveUp() {
        if (stage !== "delivered") reset();
        finish("timeout");
      }

      function onPong(payload: Buffer) {
        if (payload.toString() !== `${stage} ${id}`) return;
        if (stage === "sent") stage = "delivered";
        else if (stage === "probing" && clock.now().getTime() < deadline) sendCommand();
      }

      function sendCommand() {
        stage = "sent";
        const params = { id: 0, on: true, toggle_after: PULSE_SECONDS };
        socket.send(JSON.stringify({ id, src: "intercom", method: "Switch.Set", params }));
        socket.ping(`${stage} ${id}`);
      }

      function onMessage(data: RawData) {
        const result = stage !== "probing" && acknowledgement(data, id);
        if (result) finish(result);
      }

      // Once the command is out, nobody knows whether the gate moved, which is what a timeout means.
      function onClose() {
        if (stage === "probing") finish("fail");
      }

      abandonPulse = giveUp;
      socket.on("pong", onPong).on("message", onMessage).on("close", onClose);
      socket.ping(`${stage} ${id}`);
    });
  }

  return {
    pulse,
    checkAlive() {
      if (awaitsPong) return reset();
      awaitsPong = true;
      socket.ping();
    },
    hangUp() {
      abandonPulse?.();
      reset();
    },
  };
}

export type DeviceLink = ReturnType<typeof createDeviceLink>;
