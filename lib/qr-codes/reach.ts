import { isLocalHost } from "@shared/local-hosts";

/** Why a visitor's phone could not call through this link, if it could not. */
export function reachProblem(url: string) {
  const { protocol, hostname: host } = new URL(url);
  if (isLocalHost(host)) return { reason: "local", host } as const;
  return protocol === "https:" ? undefined : ({ reason: "insecure", host } as const);
}
