import { channel } from "../platform/bus/bus";
import type { Platform } from "../platform/platform";

export const rosterChanged = channel<{ siteId: string }>("calls.rosterChanged");
export const signedOut = channel<{ userId: string }>("calls.signedOut");
export const gateOpened = channel<{ siteId: string; userId: string }>("calls.gateOpened");

/** Call once a change to who may ring, or who may be in a call, is committed: the site's live calls follow at once. */
export const reviewLiveCalls = ({ bus, serverId }: Platform, siteId: string) =>
  bus.publish(rosterChanged, { siteId }, serverId);

/** Call once a session has ended: its call ends too, even if its device has no socket to close. */
export const reviewCallOf = ({ bus, serverId }: Platform, userId: string) =>
  bus.publish(signedOut, { userId }, serverId);

/** If this user is in an answered call at the site, its caller is told that the gate opened. */
export const tellCallerGateOpened = ({ bus, serverId }: Platform, siteId: string, userId: string) =>
  bus.publish(gateOpened, { siteId, userId }, serverId);
