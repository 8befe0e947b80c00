import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import type { Router } from "express";
import type { ClientFrame, FrameOf } from "@shared/socket/frames";
import type { Arrival } from "./arrival";
import type { Route } from "./http/route";
import type { Platform } from "./platform";
import type { Client } from "./sockets/client";

/** A handler may throw a Refusal. The socket's next frame waits for it, so long waits belong in a task. */
export type FrameHandlers = {
  [Type in ClientFrame["type"]]?: (client: Client, frame: FrameOf<Type>, arrival: Arrival) => unknown;
};

export type UpgradeHandler = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

/** What one part of the product adds to the server. */
export interface Feature {
  routes?: Route[];
  /** Whatever it serves that is not a REST call. */
  pages?: Router;
  frames?: FrameHandlers;
  /** WebSocket endpoints of its own, by path. */
  upgrades?: Record<string, UpgradeHandler>;
  /** Before the socket is told `ready`. */
  onAuthenticated?(client: Client): unknown;
  /** After `ready`, and again whenever events may have been lost. */
  onReady?(client: Client): unknown;
  onClosed?(client: Client): unknown;
  /** Deletes what is too old to keep. */
  prune?(): Promise<unknown>;
  /** Before the server closes its sockets. */
  stop?(): unknown;
}

export type FeatureFactory = (platform: Platform) => Feature | Promise<Feature>;
