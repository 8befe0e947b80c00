import { addressKey } from "./addresses";
import type { Platform } from "./platform";

/** Runs attempts at a secret, and counts those that fail against both the guesser and their address. */
export function createGuessGuard({ limiter }: Platform, secrets: "passwords" | "codes") {
  const limitOf = (name: string, times: number, whose = "") =>
    limiter({
      name: `${secrets}-by-${name}`,
      times,
      seconds: 900,
      message: `Too many wrong ${secrets}${whose}: the limit is ${times} in 15 minutes`,
    });
  const [byGuesser, byAddress] = [limitOf("account", 10), limitOf("address", 100, " from this address")];

  return <Result>(guesser: string, address: string, attempt: () => Promise<Result>) =>
    byGuesser.takeIfRefused(guesser, () => byAddress.takeIfRefused(addressKey(address), attempt));
}
