import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";
import { isLocalHost } from "@shared/local-hosts";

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

/** This server speaks no TLS, so an HTTPS address has a proxy behind it, and a public one may have. */
function leadsStraightHere(url: string) {
  const { protocol, hostname = "" } = URL.canParse(url) ? new URL(url) : {};
  return protocol === "http:" && isLocalHost(hostname);
}

/**
 * A proxy that adds no header looks like a client next door. A stranger can forge any header, but holds only links
 * that are made from PUBLIC_URL, so that decides. The headers catch a tunnel that PUBLIC_URL does not name.
 */
function cameStraight({ headers }: IncomingMessage, publicUrl: string) {
  const { host = "", origin = publicUrl } = headers;
  return (
    !PROXY_HEADERS.some((name) => name in headers) && [publicUrl, `http://${host}`, origin].every(leadsStraightHere)
  );
}

/** Whether the client is known to be on a private network. A proxy's own private address does not make it so. */
export function comesFromLocalNetwork(request: IncomingMessage, trustedProxies: number, publicUrl: string) {
  const address = claimedAddress(request, trustedProxies);
  if (!address || !LOCAL_RANGES.has(address.range())) return false;
  const hops = forwardedFor(request).length;
  return hops > 0 ? hops === trustedProxies : cameStraight(request, publicUrl);
}
