import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";

/** The client's address, read past as many proxies as TRUST_PROXY names. */
export function clientAddress(request: IncomingMessage, trustedProxies: number): string {
  const direct = request.socket.remoteAddress ?? "0.0.0.0";
  const hops = [...(request.headers["x-forwarded-for"]?.toString().split(",") ?? []), direct];
  const claimed = hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? direct;
  return ipaddr.process(ipaddr.isValid(claimed) ? claimed : direct).toString();
}

/** What limits count by: an IPv4 address, or an IPv6 /64, since one subscriber holds the whole of it. */
export function addressKey(address: string): string {
  const parsed = ipaddr.parse(address);
  return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(":")}/64` : address;
}

const LOCAL_RANGES = new Set(["private", "loopback", "uniqueLocal", "linkLocal"]);

export const isLocalAddress = (address: string) => LOCAL_RANGES.has(ipaddr.parse(address).range());
