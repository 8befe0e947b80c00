const LOCAL_HOST = /^([^.]+|.+\.(localhost|local|lan|internal|home\.arpa))$/;
const PRIVATE_IPV4 = /^(0|10|127|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+)+$/;
const PRIVATE_IPV6 = /^\[(::1?\]|f[cd]\w\w:|fe[89ab]\w:)/;

/** Why a visitor's phone could not call through this link, if it could not. */
export function reachProblem(url: string) {
  const { protocol, hostname: host } = new URL(url);
  const local = host.startsWith("[") ? PRIVATE_IPV6.test(host) : LOCAL_HOST.test(host) || PRIVATE_IPV4.test(host);
  if (local) return { reason: "local", host } as const;
  return protocol === "https:" ? undefined : ({ reason: "insecure", host } as const);
}
