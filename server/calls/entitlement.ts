import { eq } from "drizzle-orm";
import { refusalOf, type Action } from "@shared/access/authority";
import { standingIn } from "../access";
import { confirmSession } from "../accounts";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { units } from "../units/tables";
import { openLink } from "../visits";
import type { Call, End } from "./routing/call";

const isRefused = (check: Promise<unknown>) =>
  check.then(
    () => false,
    (error: unknown) => error instanceof Refusal || Promise.reject(error),
  );

/** Whether the unit is gone, or the caller or the person who answered has lost the right to be in the call. */
export async function hasLostAccess(platform: Platform, call: Call): Promise<boolean> {
  const { db } = platform;
  const [unit] = await db.select({ id: units.id, kind: units.kind }).from(units).where(eq(units.id, call.unit.id));
  if (!unit) return true;

  async function isOut(userId: string, { sessionId }: End, action: Action) {
    if (sessionId && (await isRefused(confirmSession(db, { userId, sessionId })))) return true;
    // A plan that lapses during a call does not cut it.
    return refusalOf(await standingIn(platform, userId, call.site.id), action, { unit })?.code === "forbidden";
  }

  const { userId, linkToken } = call.origin;
  if (linkToken && (await isRefused(openLink(platform, linkToken)))) return true;
  if (userId && (await isOut(userId, call.callerEnd, "call.place"))) return true;
  const [leg] = call.legs;
  if (!call.answeredBy || !leg) return false;
  // A guest answers for their room with no right to see into the unit.
  const standing = await standingIn(platform, call.answeredBy, call.site.id);
  const staysThere = standing?.places.some((place) => place.role === "guest" && place.unit?.id === unit.id);
  return isOut(call.answeredBy, leg, staysThere ? "site.view" : "unit.view");
}
