import { create } from "zustand";
import type { SignedIn } from "@shared/accounts/api";
import { reportError, setReportedUser } from "../crash-reports";
import { closeCache, openCache } from "../queries/cache";
import { restoreServerAddress } from "./server-address";
import type { Session } from "./types";
import { vault } from "./vault";

interface State {
  restored: boolean;
  session?: Session;
  /** The last session ended from elsewhere, such as by a change of password, so its owner may not know. */
  endedByServer?: boolean;
}

export const useSession = create<State>(() => ({ restored: false }));

export const currentSession = () => useSession.getState().session;

export const useUserId = () => useSession((state) => state.session?.userId);

const cleanUps = new Set<() => unknown>();

/** Runs whenever a person's session ends on this device, for whatever reason. Their tokens are gone by then. */
export function onSignOut(cleanUp: () => unknown) {
  cleanUps.add(cleanUp);
  return () => void cleanUps.delete(cleanUp);
}

async function switchTo(next: Session | undefined) {
  const previous = currentSession();
  if (previous?.userId !== next?.userId) {
    if (previous) {
      useSession.setState({ session: undefined });
      await Promise.allSettled([closeCache(), ...[...cleanUps].map(async (cleanUp) => cleanUp())]);
    }
    if (next) await openCache(next.userId);
    setReportedUser(next?.userId);
  }
  useSession.setState({ restored: true, session: next });
}

let latestChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that a late refresh cannot bring back a session that has ended. */
function inTurn(change: () => Promise<void>) {
  const done = latestChange.then(change);
  latestChange = done.catch(() => {});
  return done;
}

async function keep({ user, accessToken, refreshToken }: SignedIn) {
  const session: Session = { userId: user.id, accessToken, refreshToken, receivedAt: Date.now() };
  await vault.write(JSON.stringify(session));
  await switchTo(session);
  useSession.setState({ endedByServer: false });
}

export const beginSession = (signedIn: SignedIn) => inTurn(() => keep(signedIn));

const isCurrent = ({ refreshToken }: Session) => currentSession()?.refreshToken === refreshToken;

export const renewSession = (renewed: Session, signedIn: SignedIn) =>
  inTurn(async () => {
    if (isCurrent(renewed)) await keep(signedIn);
  });

async function end(endedByServer: boolean) {
  await vault.clear().catch(reportError);
  useSession.setState({ endedByServer });
  await switchTo(undefined);
}

export const forgetSession = () => inTurn(() => end(false));

export const endRefusedSession = (refused: Session) =>
  inTurn(async () => {
    if (isCurrent(refused)) await end(true);
  });

/** Takes up what is stored, which another tab may have changed. */
export const readStoredSession = () =>
  inTurn(async () => {
    const stored = await vault.read();
    await switchTo(stored ? (JSON.parse(stored) as Session) : undefined);
  });

export async function restoreSession() {
  try {
    await restoreServerAddress();
    await readStoredSession();
  } catch (error) {
    reportError(error);
    useSession.setState({ restored: true });
  }
}

vault.onChangedElsewhere?.(() => void restoreSession());
