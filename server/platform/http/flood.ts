import type { IncomingMessage } from "node:http";
import { addressKey, clientAddress } from "../addresses";
import { createLimiters } from "../rate-limits";
import type { Settings } from "../settings";

export type FloodGuard = (request: IncomingMessage) => Promise<void>;

/** One limit on all requests and new sockets. Each server counts for itself, so a flood costs Redis nothing. */
export function createFloodGuard(settings: Settings): FloodGuard {
  const requests = createLimiters(settings)({
    name: "requests",
    times: 12_000,
    seconds: 60,
    message: "Too many requests from this address: the limit is 12,000 a minute",
  });
  return (request) => requests.take(addressKey(clientAddress(request, settings.trustProxy)));
}
