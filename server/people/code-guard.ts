import { addressKey } from "../platform/addresses";
import type { Platform } from "../platform/platform";
import { countingFailures } from "../platform/rate-limits";
import type { Actor } from "../platform/sockets/client";

/** Wraps the look-up of a claim or join code, and counts the ones that fail. */
export function createCodeGuard({ limiter }: Platform) {
  const accountFailures = limiter({
    name: "codes-by-account",
    times: 10,
    seconds: 900,
    message: "Too many wrong codes: the limit is 10 in 15 minutes",
  });
  const addressFailures = limiter({
    name: "codes-by-address",
    times: 100,
    seconds: 900,
    message: "Too many wrong codes from this address: the limit is 100 in 15 minutes",
  });
  return <Result>({ actor, address }: { actor: Actor; address: string }, lookUp: () => Promise<Result>) =>
    countingFailures(
      [
        [accountFailures, actor.userId],
        [addressFailures, addressKey(address)],
      ],
      lookUp,
    );
}

export type CodeGuard = ReturnType<typeof createCodeGuard>;
