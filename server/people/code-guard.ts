import { createGuessGuard } from "../platform/guesses";
import type { Platform } from "../platform/platform";
import type { Actor } from "../platform/sockets/client";

/** Wraps the look-up of a claim or join code, and counts the ones that fail. */
export function createCodeGuard(platform: Platform) {
  const guard = createGuessGuard(platform, "codes");
  return <Result>({ actor, address }: { actor: Actor; address: string }, lookUp: () => Promise<Result>) =>
    guard(actor.userId, address, lookUp);
}

export type CodeGuard = ReturnType<typeof createCodeGuard>;
