import { and, eq, exists, isNotNull, sql } from "drizzle-orm";
import { SECOND } from "@shared/durations";
import { sessions, users } from "../accounts/tables";
import { anyId, prepared, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import type { Platform } from "../platform/platform";
import { prepareRoster } from "../recipients";
import type { Call, Device } from "./routing/call";
import { lineStateOf, type Candidate, type Line, type LineState } from "./routing/situation";
import { oldestHoldingFor } from "./store";
import { busyLines, presences } from "./tables";

/** A phone that changes network, or a server that restarts, must not cost anyone their turn. */
export const STILL_REACHABLE_MS = 30 * SECOND;

const AFTER_EVERY_CALL = "ffffffff-ffff-ffff-ffff-ffffffffffff";

interface StoredLine {
  busy: boolean;
  hasPushToken: boolean;
  sockets: (Device & { closedAt: string | null })[] | null;
}

/** The line of the outer query's user, as the call in the slot `callId` finds it. */
function storedLine(db: Db) {
  const callId = slot("callId", "uuid");
  const presentCall = db.select({ id: busyLines.callId }).from(busyLines).where(eq(busyLines.userId, users.id));
  const busy = sql`(${presentCall} <> ${callId} or ${oldestHoldingFor(db, users.id)} < ${callId}) is true`;
  const withToken = and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken));
  const sockets = sql`select json_agg(json_build_object(
      'socketId', ${presences.socketId}, 'sessionId', ${presences.sessionId},
      'isLocal', ${presences.isLocal}, 'closedAt', ${presences.closedAt}
    ) order by ${presences.arrival} desc) from ${presences} where ${eq(presences.userId, users.id)}`;
  return sql<StoredLine>`json_build_object(
    'busy', ${busy}, 'hasPushToken', ${exists(db.select().from(sessions).where(withToken))}, 'sockets', (${sockets})
  )`;
}

const NO_LINE: StoredLine = { busy: false, hasPushToken: false, sockets: null };

function lineOf({ clock, push }: Platform, stored = NO_LINE): Line {
  const { busy, hasPushToken } = stored;
  const sockets = stored.sockets ?? [];
  const seenAfter = clock.now().getTime() - STILL_REACHABLE_MS;
  const seen = sockets.some(({ closedAt }) => closedAt === null || Date.parse(closedAt) > seenAfter);
  return {
    busy,
    hasPushToken,
    reachable: seen || (hasPushToken && push.reachesClosedApps),
    devices: sockets
      .filter(({ closedAt }) => closedAt === null)
      .map(({ socketId, sessionId, isLocal }) => ({ socketId, sessionId, isLocal })),
  };
}

const linesOfUsers = prepared((db) =>
  db
    .select({ userId: users.id, line: storedLine(db) })
    .from(users)
    .where(eq(users.id, anyId("userIds")))
    .prepare("calls_lines"),
);

/** What a call that began now would find on each user's line. */
export async function loadLineStates(platform: Platform, userIds: string[]): Promise<Map<string, LineState>> {
  const rows = await linesOfUsers(platform.db).execute({ userIds, callId: AFTER_EVERY_CALL });
  const lines = new Map(rows.map(({ userId, line }) => [userId, line]));
  return new Map(userIds.map((userId) => [userId, lineStateOf(lineOf(platform, lines.get(userId)))]));
}

/** Reads a call's recipients, in order, with their lines as that call finds them. */
export function createCandidateReader(platform: Platform) {
  const readRoster = prepareRoster(platform.db, "calls_candidates", storedLine(platform.db));
  return async (call: Call): Promise<Candidate[]> => {
    const roster = await readRoster(call.unit.id, platform.clock.now(), { callId: call.id });
    return roster.map(({ detail, ...entry }) => ({ ...entry, ...lineOf(platform, detail) }));
  };
}
