import { createHmac } from "node:crypto";
import { and, eq, gt, lt, ne, or, type SQL } from "drizzle-orm";
import type { Problem } from "@shared/api/errors";
import { DAY } from "@shared/durations";
import { reviewCallOf } from "../calls";
import { prepared, slot } from "../platform/database/prepared";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Actor } from "../platform/sockets/client";
import { hashToken, newToken } from "../platform/tokens";
import { readAccessToken, signAccessToken } from "./access-tokens";
import { makeRoomForDevice, replacedByAnother } from "./device-limit";
import { sessions } from "./tables";
import { holdAccount, loadUser, type Credentials } from "./users";

type Session = typeof sessions.$inferSelect;

// Long, because a phone that only ever receives calls may go months without being opened.
const IDLE_LIFETIME_MS = 365 * DAY;

export const signedOut: Problem = { code: "unauthenticated", message: "You have been signed out" };

const idleSince = ({ clock }: Platform) => new Date(clock.now().getTime() - IDLE_LIFETIME_MS);

const sessionById = prepared((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, slot("sessionId", "uuid")))
    .prepare("session_by_id"),
);

export async function confirmSession(db: Db, { sessionId }: Actor) {
  const [session] = await sessionById(db).execute({ sessionId });
  if (!session) throw new Refusal(signedOut.code, signedOut.message);
}

export async function authenticate(platform: Platform, accessToken: string) {
  const actor = await readAccessToken(platform, accessToken);
  await confirmSession(platform.db, actor);
  return actor;
}

async function tokensFor(platform: Platform, { id, userId }: Session, refreshToken: string) {
  const accessToken = await signAccessToken(platform, { userId, sessionId: id });
  return { accessToken, refreshToken, user: await loadUser(platform.db, userId) };
}

function dismissSessions(platform: Platform, ended: Session[], problem = signedOut) {
  for (const { id, userId } of ended) {
    platform.sockets.dismiss({ userId, sessionIds: [id] }, problem);
    reviewCallOf(platform, userId);
  }
}

async function endSessions(platform: Platform, which: SQL) {
  dismissSessions(platform, await platform.db.delete(sessions).where(which).returning());
}

export const endSession = (platform: Platform, { sessionId }: Actor) =>
  endSessions(platform, eq(sessions.id, sessionId));

/** Signs the other devices out in the same transaction as `change`, so that neither is stored without the other. */
export async function endOtherSessionsWith(
  platform: Platform,
  { userId, sessionId }: { userId: string; sessionId?: string },
  change: (tx: Db) => Promise<void>,
) {
  const others = and(eq(sessions.userId, userId), sessionId ? ne(sessions.id, sessionId) : undefined);
  const ended = await platform.db.transaction(async (tx) => {
    await change(tx);
    return tx.delete(sessions).where(others).returning();
  });
  dismissSessions(platform, ended);
}

export const endIdleSessions = (platform: Platform) =>
  endSessions(platform, lt(sessions.refreshedAt, idleSince(platform)));

/** Holds the account's row, so a sign-in that checked the old password cannot outlive a change of it. */
export async function startSession(platform: Platform, account: Credentials, replaceDevice = false) {
  const [refreshToken, now] = [newToken(), platform.clock.now()];
  const values = { userId: account.id, refreshHash: hashToken(refreshToken), refreshedAt: now };
  const { session, displaced } = await platform.db.transaction(async (tx) => {
    await holdAccount(tx, account);
    return {
      displaced: await makeRoomForDevice(tx, account.id, now, replaceDevice),
      session: onlyRow(await tx.insert(sessions).values(values).returning()),
    };
  });
  dismissSessions(platform, displaced, replacedByAnother);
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
