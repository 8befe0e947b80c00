import { setImmediate as yieldToRings } from "node:timers/promises";
import type { Problem } from "@shared/api/errors";
import type { ServerEvent } from "@shared/socket/events";
import { batchesOf } from "../batches";
import { channel, type Bus } from "../bus/bus";
import { serverOfSocket, WRITES_AT_ONCE, type Client, type ClientSocket } from "./client";

type Member = ClientSocket & Client;

/** The sockets of one link, of one user, or of some of a user's sessions. */
type Holder = { linkId: string } | { userId: string; sessionIds?: string[] };

const toSocket = channel<{ socketId: string; event: ServerEvent }>("sockets.toSocket");
const toOwners = channel<{ ownerIds: string[]; event: ServerEvent }>("sockets.toOwners");
const dismissal = channel<{ holder: Holder; problem: Problem }>("sockets.dismiss");

const ownerOf = (holder: Holder) => ("linkId" in holder ? holder.linkId : holder.userId);

/** Reaches any authenticated socket, whichever server holds it. */
export function createSocketDirectory(bus: Bus) {
  const byId = new Map<string, Member>();
  const byOwner = new Map<string, Set<Member>>();

  bus.subscribe(toSocket, ({ socketId, event }) => byId.get(socketId)?.tell(event));

  bus.subscribe(toOwners, async ({ ownerIds, event }) => {
    const json = JSON.stringify(event);
    for (const [index, batch] of batchesOf([...new Set(ownerIds)], WRITES_AT_ONCE).entries()) {
      if (index > 0) await yieldToRings();
      for (const ownerId of batch) byOwner.get(ownerId)?.forEach((socket) => socket.isReady && socket.tellJson(json));
    }
  });

  bus.subscribe(dismissal, ({ holder, problem }) => {
    const sessionIds = "sessionIds" in holder ? holder.sessionIds : undefined;
    for (const socket of byOwner.get(ownerOf(holder)) ?? []) {
      const { identity } = socket;
      if (!sessionIds || (identity.kind === "user" && sessionIds.includes(identity.sessionId))) socket.dismiss(problem);
    }
  });

  return {
    tellSocket: (socketId: string, event: ServerEvent) =>
      bus.publish(toSocket, { socketId, event }, serverOfSocket(socketId)),
    tellUsers: (userIds: string[], event: ServerEvent) => bus.publish(toOwners, { ownerIds: userIds, event }),
    /** To the open pages of one QR code or invitation. */
    tellLink: (linkId: string, event: ServerEvent) => bus.publish(toOwners, { ownerIds: [linkId], event }),
    /** Sends the problem as an `error`, and closes. */
    dismiss: (holder: Holder, problem: Problem) => bus.publish(dismissal, { holder, problem }),

    /** This server's own sockets. */
    local: byId as ReadonlyMap<string, Client>,

    add(socket: Member) {
      const owner = ownerOf(socket.identity);
      byId.set(socket.id, socket);
      byOwner.set(owner, (byOwner.get(owner) ?? new Set<Member>()).add(socket));
    },
    remove(socket: Member) {
      const owner = ownerOf(socket.identity);
      const siblings = byOwner.get(owner);
      byId.delete(socket.id);
      siblings?.delete(socket);
      if (siblings?.size === 0) byOwner.delete(owner);
    },
  };
}
