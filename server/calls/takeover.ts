import { eq, inArray, ne, sql } from "drizzle-orm";
import { SECOND } from "@shared/durations";
import type { Platform } from "../platform/platform";
import { serverOfSocket } from "../platform/sockets/client";
import { unlessRevoked } from "./connections";
import type { Engine } from "./engine";
import type { Presence } from "./presence";
import { endsOf } from "./routing/call";
import { servers } from "./tables";

const BEAT_MS = 2 * SECOND;
const DEAD_AFTER_SECONDS = 8;

const isSilent = sql<boolean>`${servers.beatAt} < now() - make_interval(secs => ${DEAD_AFTER_SECONDS})`;

/** Notices servers that have died, an earlier run of this one included, and marks their sockets as gone. */
export async function watchServers(platform: Platform, engine: Engine, presence: Presence) {
  const { db, serverId, settings, networkTasks } = platform;
  const isOurs = eq(servers.id, serverId);
  const register = () => db.insert(servers).values({ id: serverId, beatAt: sql`now()` });
  const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
  let steadyBeats = 0;
  let retired = false;

  /** The rows go last, so that a takeover that is cut short is done again. */
  async function takeOver(deadIds: string[]) {
    if (deadIds.length === 0) return;
    await presence.closeAllOn(deadIds);
    for (const { id } of await engine.store.onServers(deadIds)) {
      await engine.advance(id, (call) => {
        const socketIds = endsOf(call).map(({ socketId }) => socketId);
        const gone = socketIds.filter((each) => deadIds.includes(serverOfSocket(each)));
        // The server may have died between storing a revocation and ending the call.
        return unlessRevoked(platform, { type: "sockets", gone, back: [] })(call);
      });
    }
    await db.delete(servers).where(inArray(servers.id, deadIds));
  }

  const takeOverSilent = async () => takeOver(idsOf(await db.select().from(servers).where(isSilent)));

  async function beat() {
    if (retired) return;
    const beatsBefore = steadyBeats;
    steadyBeats = 0;
    const beaten = await db
      .update(servers)
      .set({ beatAt: sql`now()` })
      .where(isOurs)
      .returning();
    if (beaten.length === 0) {
      // The others took this server for dead, and its sockets for closed.
      await register();
      presence.doubt();
    }
    steadyBeats = beatsBefore + 1;
    // After the database has been away, every server looks silent until it has had time to beat.
    if (steadyBeats > 1) await takeOverSilent();
  }

  await register();
  if (settings.redisUrl) {
    await takeOverSilent();
    networkTasks.every(BEAT_MS, beat);
  } else {
    // Without Redis there is only one server, so any other is an earlier run.
    const earlierRuns = idsOf(await db.select().from(servers).where(ne(servers.id, serverId)));
    await takeOver([...earlierRuns, ...(await engine.store.all()).flatMap(({ serverIds }) => serverIds)]);
  }

  /** Lets the others take over at once. */
  return async function retire() {
    retired = true;
    await db
      .update(servers)
      .set({ beatAt: new Date(0) })
      .where(isOurs);
  };
}
