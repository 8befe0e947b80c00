import { and, eq, exists, isNotNull, lt, ne, or, sql } from "drizzle-orm";
import { SECOND } from "@shared/durations";
import { sessions, users } from "../accounts/tables";
import { anyId, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import type { Platform } from "../platform/platform";
import { loadRoster } from "../recipients";
import type { Call } from "./routing/call";
import { lineStateOf, type Candidate, type Line, type LineState } from "./routing/situation";
import { busyLines, liveCalls, presences } from "./tables";

/** A phone that changes network, or a server that restarts, must not cost anyone their turn. */
export const STILL_REACHABLE_MS = 30 * SECOND;

const AFTER_EVERY_CALL = "ffffffff-ffff-ffff-ffff-ffffffffffff";

function linesQuery(db: Db) {
  const callId = slot("callId", "uuid");
  const one = { one: sql`1` };
  const inAnotherCall = and(eq(busyLines.userId, users.id), ne(busyLines.callId, callId));
  const awaitedByEarlierCall = and(
    isNotNull(liveCalls.holdsFor),
    lt(liveCalls.id, callId),
    sql`${users.id} = any(${liveCalls.holdsFor})`,
  );
  const withToken = and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken));
  return db
    .select({
      userId: users.id,
      busy: sql<boolean>`${or(
        exists(db.select(one).from(busyLines).where(inAnotherCall)),
        exists(db.select(one).from(liveCalls).where(awaitedByEarlierCall)),
      )}`,
      hasPushToken: sql<boolean>`${exists(db.select(one).from(sessions).where(withToken))}`,
      socket: {
        socketId: presences.socketId,
        sessionId: presences.sessionId,
        isLocal: presences.isLocal,
        arrival: presences.arrival,
        closedAt: presences.closedAt,
      },
    })
    .from(users)
    .leftJoin(presences, eq(presences.userId, users.id))
    .where(eq(users.id, anyId("userIds")));
}

type LineRow = Awaited<ReturnType<typeof linesQuery>>[number];

function lineOf({ clock, push }: Platform, allRows: LineRow[], userId: string): Line {
  const rows = allRows.filter((row) => row.userId === userId);
  const { busy = false, hasPushToken = false } = rows[0] ?? {};
  const sockets = rows.flatMap(({ socket }) => socket ?? []).sort((a, b) => b.arrival - a.arrival);
  const seenAfter = clock.now().getTime() - STILL_REACHABLE_MS;
  const seen = sockets.some(({ closedAt }) => closedAt === null || closedAt.getTime() > seenAfter);
  return {
    busy,
    hasPushToken,
    reachable: seen || (hasPushToken && push.reachesClosedApps),
    devices: sockets
      .filter(({ closedAt }) => closedAt === null)
      .map(({ socketId, sessionId, isLocal }) => ({ socketId, sessionId, isLocal })),
  };
}

/** What a call that began now would find on each user's line. */
export async function loadLineStates(platform: Platform, userIds: string[]): Promise<Map<string, LineState>> {
  const rows = await linesQuery(platform.db).execute({ userIds, callId: AFTER_EVERY_CALL });
  return new Map(userIds.map((userId) => [userId, lineStateOf(lineOf(platform, rows, userId))]));
}

/** Reads a call's recipients, in order, with their lines as that call finds them. */
export function createCandidateReader(platform: Platform) {
  const lines = linesQuery(platform.db).prepare("calls_lines");
  return async (call: Call): Promise<Candidate[]> => {
    const roster = await loadRoster(platform.db, call.unit.id, platform.clock.now());
    const rows = await lines.execute({ userIds: roster.map(({ userId }) => userId), callId: call.id });
    return roster.map((entry) => ({ ...entry, ...lineOf(platform, rows, entry.userId) }));
  };
}
