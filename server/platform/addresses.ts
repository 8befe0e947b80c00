import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";

const forwardedFor = ({ headers }: IncomingMessage) => headers["x-forwarded-for"]?.toString().split(",") ?? [];

const directAddress = ({ socket }: IncomingMessage) => socket.remoteAddress ?? "0.0.0.0";

function claimedAddress(request: IncomingMessage, trustedProxies: number) {
  const hops = [...forwardedFor(request), directAddress(request)];
  const claimed = hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? "";
  return ipaddr.isValid(claimed) ? ipaddr.process(claimed) : undefined;
}

/** The client's address, read past as many proxies as TRUST_PROXY names. */
export const clientAddress = (request: IncomingMessage, trustedProxies: number) =>
  (claimedAddress(request, trustedProxies) ?? ipaddr.process(directAddress(request))).toString();

/** What limits count by: an IPv4 address, or an IPv6 /64, since one subscriber holds the whole of it. */
export function addressKey(address: string): string {
  const parsed = ipaddr.parse(address);
  return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(":")}/64` : address;
}

const LOCAL_RANGES = new Set(["private", "loopback", "uniqueLocal", "linkLocal"]);

const PROXY_HEADERS = ["forwarded", "via", "x-real-ip", "x-forwarded-host", "x-forwarded-proto"];

function cameThroughUntrustedProxy(request: IncomingMessage, trustedProxies: number) {
  const { headers } = request;
  const hops = forwardedFor(request).length;
  if (hops > 0) return hops > trustedProxies;
  // This server speaks no TLS, so a page that was loaded by HTTPS has a proxy before it, even one that adds nothing.
  return PROXY_HEADERS.some((name) => name in headers) || !!headers.origin?.startsWith("https:");
}

/** Whether the client is known to be on a private network. A proxy's own private address does not make it so. */
export function comesFromLocalNetwork(request: IncomingMessage, trustedProxies: number) {
  const address = claimedAddress(request, trustedProxies);
  return !!address && LOCAL_RANGES.has(address.range()) && !cameThroughUntrustedProxy(request, trustedProxies);
}
