import { hash, verify } from "@node-rs/argon2";
import { and, eq, gt, lte } from "drizzle-orm";
import { HOUR } from "@shared/durations";
import { deadLink } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { hashToken, newToken } from "../platform/tokens";
import { endOtherSessionsWith } from "./sessions";
import { passwordResets, users } from "./tables";
import { holdAccount, type Credentials } from "./users";

const RESET_LIFETIME_MS = HOUR;

/** Argon2id, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password.normalize());

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(passwordHash: string | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

export async function replacePassword(
  platform: Platform,
  account: Credentials,
  password: string,
  keptSessionId?: string,
) {
  const { id } = account;
  const passwordHash = await hashPassword(password);
  await endOtherSessionsWith(platform, { userId: id, sessionId: keptSessionId }, async (tx) => {
    await holdAccount(tx, account);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, id));
    await tx.delete(passwordResets).where(eq(passwordResets.userId, id));
  });
  return { id, passwordHash };
}

export async function createResetLink({ db, clock, publicUrl }: Platform, userId: string) {
  const token = newToken();
  const reset = { tokenHash: hashToken(token), expiresAt: new Date(clock.now().getTime() + RESET_LIFETIME_MS) };
  await db
    .insert(passwordResets)
    .values({ userId, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  return `${publicUrl}/r/${token}`;
}

/** Uses the token up, and gives the account that it was for. */
export async function redeemResetToken({ db, clock }: Platform, token: string) {
  const [reset] = await db
    .delete(passwordResets)
    .where(and(eq(passwordResets.tokenHash, hashToken(token)), gt(passwordResets.expiresAt, clock.now())))
    .returning();
  if (!reset) throw deadLink();
  return reset.userId;
}

export const deleteExpiredResets = ({ db, clock }: Platform) =>
  db.delete(passwordResets).where(lte(passwordResets.expiresAt, clock.now()));
