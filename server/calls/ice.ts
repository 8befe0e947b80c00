import { createHmac } from "node:crypto";
import { MINUTE, SECOND } from "@shared/durations";
import type { IceSettings } from "@shared/socket/events";
import { LONGEST_CALL_MS } from "@shared/calls/length";
import type { Settings } from "../platform/settings";
import type { Call } from "./routing/call";

// coturn's clock may run ahead of ours.
const CLOCK_MARGIN_MS = 5 * MINUTE;

export const isRelayed = ({ turnUrls, turnSecret }: Settings) => turnUrls.length > 0 && turnSecret !== undefined;

/** What coturn's `use-auth-secret` accepts until the given instant. */
export function turnCredentials(secret: string, expiresAt: number, label: string) {
  const username = `${Math.floor(expiresAt / SECOND)}:${label}`;
  return { username, credential: createHmac("sha1", secret).update(username).digest("base64") };
}

/** The credentials last as long as the call can, since an ICE restart at any point of it needs them again. */
export function iceSettingsFor(settings: Settings, { id, startedAt }: Call): IceSettings {
  const { turnUrls, turnSecret = "" } = settings;
  if (!isRelayed(settings)) return { iceServers: [], iceTransportPolicy: "all" };
  const credentials = turnCredentials(turnSecret, startedAt + LONGEST_CALL_MS + CLOCK_MARGIN_MS, id);
  return { iceServers: [{ urls: turnUrls, ...credentials }], iceTransportPolicy: "relay" };
}
