import { createHmac } from "node:crypto";
import { and, desc, eq, gt, inArray, lt, ne, or, type SQL } from "drizzle-orm";
import type { Problem } from "@shared/api/errors";
import { DAY } from "@shared/durations";
import { limits } from "@shared/limits";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Actor } from "../platform/sockets/client";
import { hashToken, newToken } from "../platform/tokens";
import { readAccessToken, signAccessToken } from "./access-tokens";
import { sessions } from "./tables";
import { loadUser } from "./users";

// Long, because a phone that only ever receives calls may go months without being opened.
const IDLE_LIFETIME_MS = 365 * DAY;

export const signedOut: Problem = { code: "unauthenticated", message: "You have been signed out" };

const idleSince = ({ clock }: Platform) => new Date(clock.now().getTime() - IDLE_LIFETIME_MS);

export async function confirmSession(db: Db, { sessionId }: Actor) {
  const [session] = await db.select({ id: sessions.id }).from(sessions).where(eq(sessions.id, sessionId));
  if (!session) throw new Refusal(signedOut.code, signedOut.message);
}

export async function authenticate(platform: Platform, accessToken: string) {
  const actor = await readAccessToken(platform, accessToken);
  await confirmSession(platform.db, actor);
  return actor;
}

async function tokensFor(platform: Platform, { id, userId }: typeof sessions.$inferSelect, refreshToken: string) {
  const accessToken = await signAccessToken(platform, { userId, sessionId: id });
  return { accessToken, refreshToken, user: await loadUser(platform.db, userId) };
}

async function endSessions({ db, sockets }: Platform, which: SQL | undefined) {
  const ended = await db.delete(sessions).where(which).returning();
  for (const { id, userId } of ended) sockets.dismiss({ userId, sessionIds: [id] }, signedOut);
}

export const endSession = (platform: Platform, { sessionId }: Actor) =>
  endSessions(platform, eq(sessions.id, sessionId));

export const endOtherSessions = (platform: Platform, userId: string, keptSessionId?: string) =>
  endSessions(platform, and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));

export const endIdleSessions = (platform: Platform) =>
  endSessions(platform, lt(sessions.refreshedAt, idleSince(platform)));

/** Past the limit of devices the longest unused one is signed out: refusing would lock out someone who lost theirs. */
export async function startSession(platform: Platform, userId: string) {
  const { db, clock } = platform;
  const refreshToken = newToken();
  const values = { userId, refreshHash: hashToken(refreshToken), refreshedAt: clock.now() };
  const session = onlyRow(await db.insert(sessions).values(values).returning());
  const surplus = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, session.id)))
    .orderBy(desc(sessions.refreshedAt))
    .offset(limits.devicesPerUser - 1);
  await endSessions(platform, inArray(sessions.id, surplus));
  return tokensFor(platform, session, refreshToken);
}

/** A token's successor is derived from it, so a retry after a lost reply gets the very same one. */
export async function refreshSession(platform: Platform, refreshToken: string) {
  const successor = createHmac("sha256", platform.signingSecret).update(`refresh:${refreshToken}`).digest("base64url");
  const presented = hashToken(refreshToken);
  const [session] = await platform.db
    .update(sessions)
    .set({ previousRefreshHash: presented, refreshHash: hashToken(successor), refreshedAt: platform.clock.now() })
    .where(
      and(
        or(eq(sessions.refreshHash, presented), eq(sessions.previousRefreshHash, presented)),
        gt(sessions.refreshedAt, idleSince(platform)),
      ),
    )
    .returning();
  if (!session) throw new Refusal(signedOut.code, signedOut.message);
  return tokensFor(platform, session, successor);
}
