import { accountsApi, type SignedIn } from "@shared/accounts/api";
import { MINUTE } from "@shared/durations";
import { currentSession, endRefusedSession, readStoredSession, renewSession } from "../session/store";
import type { Session } from "../session/types";
import { failedWith } from "./errors";
import { exchange } from "./transport";

async function refresh(refused: Session) {
  await readStoredSession();
  const session = currentSession();
  if (session?.refreshToken !== refused.refreshToken) return;
  const { method, path } = accountsApi.refresh;
  try {
    const data = { refreshToken: session.refreshToken };
    await renewSession(session, await exchange<SignedIn>({ method, url: path, data }));
  } catch (error) {
    // Only the server's own word ends a session: a failure to reach it signs nobody out.
    if (!failedWith(error, "unauthenticated")) throw error;
    await endRefusedSession(session);
  }
}

let underWay: Promise<void> | undefined;

/** An access token in place of a refused one, or none if that person is signed out. Callers share one refresh. */
export async function replaceAccessToken(refused: Session) {
  await (underWay ??= refresh(refused).finally(() => (underWay = undefined)));
  const session = currentSession();
  return session?.userId === refused.userId ? session.accessToken : undefined;
}

const FRESH_FOR_MS = 10 * MINUTE;

/** The session, if its access token is old. Renewing that first spares the socket a refusal and a back-off. */
export function sessionDueForRenewal() {
  const session = currentSession();
  return session && Date.now() - session.receivedAt > FRESH_FOR_MS ? session : undefined;
}
