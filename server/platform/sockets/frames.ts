import type { RawData } from "ws";
import { clientFrameSchema, type ClientFrame, type FrameOf } from "@shared/socket/frames";
import type { Arrival } from "../arrival";
import { checked, problemOf, Refusal } from "../errors";
import type { Feature, FrameHandlers } from "../feature";
import type { Platform } from "../platform";
import type { Client, ClientSocket, Identity } from "./client";

export interface Doorkeeper {
  /** Whom the frame names. Only `confirm` says that they may come in. */
  identify(auth: FrameOf<"auth">): Promise<Identity>;
  /** Throws once the session or the link is no longer good. */
  confirm(identity: Identity): Promise<void>;
}

function readFrame(data: RawData): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(data.toString());
  } catch {
    throw new Refusal("invalid", "A frame must be one JSON object");
  }
  return checked(clientFrameSchema, json);
}

const referencesOf = (frame: ClientFrame) => ({
  frame: frame.type,
  requestId: "requestId" in frame ? frame.requestId : undefined,
  callId: "callId" in frame ? frame.callId : undefined,
  accessPointId: "accessPointId" in frame ? frame.accessPointId : undefined,
});

/** Checks a frame and whoever sent it, and hands it to the feature that it is for. */
export function createFrameReceiver({ log, sockets }: Platform, features: Feature[], doorkeeper: Doorkeeper) {
  const handlers: FrameHandlers = Object.assign({}, ...features.map((feature) => feature.frames));

  async function admit(socket: ClientSocket, frame: ClientFrame) {
    if (frame.type !== "auth") throw new Refusal("unauthenticated", "The first frame must be auth");
    const identity = await doorkeeper.identify(frame);
    if (socket.readyState !== socket.OPEN) return;
    const client = Object.assign(socket, { identity });
    // In this order, a revocation either finds the socket to close or is seen by the confirmation.
    sockets.add(client);
    await doorkeeper.confirm(identity);
    for (const feature of features) await feature.onAuthenticated?.(client);
    client.isReady = true;
    client.tell({ type: "ready" });
    for (const feature of features) await feature.onReady?.(client);
  }

  async function dispatch<Type extends ClientFrame["type"]>(
    client: Client,
    type: Type,
    frame: FrameOf<Type>,
    arrival: Arrival,
  ) {
    const handler = handlers[type];
    if (!handler) throw new Refusal("invalid", `${type} is not expected here`);
    // Signals must not wait for the database; a revoked socket is closed and loses its leg.
    if (type !== "call.signal") await doorkeeper.confirm(client.identity);
    await handler(client, frame, arrival);
  }

  return async function receive(socket: ClientSocket, data: RawData, arrival: Arrival) {
    const client = socket.isAuthenticated() ? socket : undefined;
    let frame: ClientFrame | undefined;
    try {
      frame = readFrame(data);
      if (!client) await admit(socket, frame);
      else if (frame.type === "ping") client.tell({ type: "pong" });
      else await dispatch(client, frame.type, frame, arrival);
    } catch (error) {
      const problem = { ...problemOf(error, log), ...(frame && referencesOf(frame)) };
      if (!client || problem.code === "unauthenticated" || problem.code === "link_invalid") socket.dismiss(problem);
      else socket.tell({ type: "error", ...problem });
    }
  };
}
