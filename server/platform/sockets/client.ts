import { WebSocket } from "ws";
import type { Problem } from "@shared/api/errors";
import type { ServerEvent } from "@shared/socket/events";

export interface Actor {
  userId: string;
  sessionId: string;
}

export type Identity = ({ kind: "user" } & Actor) | { kind: "visitor"; linkId: string; linkToken: string };

/** An authenticated socket, as features see it. */
export interface Client {
  /** Unique among all servers; `serverOfSocket` reads the server from it. */
  readonly id: string;
  readonly address: string;
  /** Whether it is known to come from a private network. */
  readonly isLocal: boolean;
  readonly identity: Identity;
  readonly readyState: number;
  tell(event: ServerEvent): void;
}

export const serverOfSocket = (socketId: string) => socketId.slice(0, socketId.indexOf(":"));

// A client that stops reading would otherwise grow the server's memory without end.
const MAX_UNREAD_BYTES = 1024 * 1024;

/** Each write is a system call, and no call moves on while a run of them lasts. */
export const WRITES_AT_ONCE = 100;

const POLICY_VIOLATION = 1008;

/** Its state lives in fields, not closures, because a server holds tens of thousands of these. */
export class ClientSocket extends WebSocket {
  id = "";
  address = "";
  isLocal = false;
  identity: Identity | undefined;
  /** Until its session or link is confirmed, it can be dismissed but hears none of its owner's news. */
  isReady = false;
  awaitsPong = false;
  framesSincePing = 0;
  /** The frames that are waiting or being handled, and the end of the last of them. */
  backlog = 0;
  lastTurn: Promise<void> | undefined;

  isAuthenticated(): this is Client {
    return this.identity !== undefined;
  }

  tell(event: ServerEvent) {
    this.tellJson(JSON.stringify(event));
  }

  tellJson(json: string) {
    this.dropIfNotReading();
    if (this.readyState === WebSocket.OPEN) this.send(json);
  }

  dropIfNotReading() {
    if (this.bufferedAmount > MAX_UNREAD_BYTES) this.terminate();
  }

  dismiss(problem: Problem) {
    this.tell({ type: "error", ...problem });
    this.close(POLICY_VIOLATION);
  }
}
