import { and, eq, inArray, isNull, lte, sql } from "drizzle-orm";
import { slot } from "../platform/database/prepared";
import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import type { Announcer } from "./announcer";
import { deviceOf } from "./callers";
import { STILL_REACHABLE_MS } from "./lines";
import { presences } from "./tables";

/** Keeps users' sockets in the database, where every server, and this one after a restart, can find them. */
export function createPresence({ db, clock, serverId, sockets }: Platform, announcer: Announcer) {
  const socketId = slot("socketId", "text");
  const insert = db
    .insert(presences)
    .values({
      socketId,
      serverId,
      userId: slot("userId", "uuid"),
      sessionId: slot("sessionId", "uuid"),
      isLocal: slot("isLocal", "boolean"),
    })
    .onConflictDoUpdate({ target: presences.socketId, set: { closedAt: null } })
    .prepare("presence_open");
  const close = db
    .update(presences)
    .set({ closedAt: slot("now", "timestamptz") })
    .where(eq(presences.socketId, socketId))
    .prepare("presence_close");
  const isOpen = isNull(presences.closedAt);
  let inDoubt = false;

  /** A write that fails would leave someone deaf, or reachable for ever, so `repair` follows it. */
  async function write(statement: Promise<unknown>, userId: string) {
    await statement.catch((error: unknown) => {
      inDoubt = true;
      throw error;
    });
    announcer.linesChanged([userId]);
  }

  async function opened(client: Client) {
    if (client.identity.kind !== "user") return;
    const { userId } = client.identity;
    await write(insert.execute({ ...deviceOf(client), userId }), userId);
  }

  async function closed({ id, identity }: Client) {
    if (identity.kind !== "user") return;
    await write(close.execute({ socketId: id, now: clock.now().toISOString() }), identity.userId);
  }

  /** Makes the stored sockets of this server agree with the real ones, and hands on each one that was missing. */
  async function repair(onRestored: (client: Client) => Promise<void>) {
    if (!inDoubt) return;
    inDoubt = false;
    try {
      const ours = and(eq(presences.serverId, serverId), isOpen);
      const stored = new Set(
        (await db.select({ id: presences.socketId }).from(presences).where(ours)).map(({ id }) => id),
      );
      const gone = [...stored].filter((id) => !sockets.local.has(id));
      await db
        .update(presences)
        .set({ closedAt: clock.now() })
        .where(sql`${presences.socketId} = any(${sql.param(gone)}::text[])`);
      for (const client of sockets.local.values()) {
        if (client.identity.kind !== "user" || stored.has(client.id)) continue;
        await opened(client);
        await (sockets.local.has(client.id) ? onRestored(client) : closed(client));
      }
    } catch (error) {
      inDoubt = true;
      throw error;
    }
  }

  return {
    opened,
    closed,
    repair,
    doubt: () => void (inDoubt = true),
    closeAllOn: (serverIds: string[]) =>
      db
        .update(presences)
        .set({ closedAt: clock.now() })
        .where(and(inArray(presences.serverId, serverIds), isOpen)),
    async forgetUnreachable() {
      const longAgo = new Date(clock.now().getTime() - STILL_REACHABLE_MS);
      const rows = await db
        .delete(presences)
        .where(lte(presences.closedAt, longAgo))
        .returning({ userId: presences.userId });
      announcer.linesChanged(rows.map(({ userId }) => userId));
    },
  };
}

export type Presence = ReturnType<typeof createPresence>;
