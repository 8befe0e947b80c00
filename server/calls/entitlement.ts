import { eq } from "drizzle-orm";
import { isManager, refusalOf } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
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

  async function isOut(userId: string, { sessionId }: End, mayStay: (standing: DecodedStanding) => boolean) {
    if (sessionId && (await isRefused(confirmSession(db, { userId, sessionId })))) return true;
    const standing = await standingIn(platform, userId, call.site.id);
    return !standing || !mayStay(standing);
  }
  // A plan that lapses during a call does not cut it.
  const mayCall = (standing: DecodedStanding) => refusalOf(standing, "call.place", { unit })?.code !== "forbidden";
  const mayAnswer = (standing: DecodedStanding) =>
    isManager(standing) || standing.places.some((place) => place.unit?.id === unit.id);

  const { userId, linkToken } = call.origin;
  const [leg] = call.legs;
  if (linkToken && (await isRefused(openLink(platform, linkToken)))) return true;
  if (userId && (await isOut(userId, call.callerEnd, mayCall))) return true;
  return !!call.answeredBy && !!leg && isOut(call.answeredBy, leg, mayAnswer);
}
