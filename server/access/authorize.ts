import { eq } from "drizzle-orm";
import { refusalOf, type Action, type Subject } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import { prepared, slot } from "../platform/database/prepared";
import { found, Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { units } from "../units/tables";
import { loadPlaces } from "./places";
import { lockSite } from "./site-lock";
import { standingsOf } from "./standings";

/** The platform, or `{ db: transaction, clock }` inside a transaction. */
type Reader = Pick<Platform, "db" | "clock">;

const unitById = prepared((db) =>
  db
    .select()
    .from(units)
    .where(eq(units.id, slot("unitId", "uuid")))
    .prepare("unit_by_id"),
);

export async function standingIn({ db, clock }: Reader, userId: string, siteId: string) {
  const now = clock.now();
  const [standing] = await standingsOf(db, now, await loadPlaces(db, now, userId, siteId));
  return standing;
}

export function demand(
  standing: DecodedStanding | undefined,
  action: Action,
  subject?: Subject,
): asserts standing is DecodedStanding {
  const problem = refusalOf(standing, action, subject);
  if (problem) throw new Refusal(problem.code, problem.message);
}

/** The one gate for authority: reads the present memberships, permissions and plan, and refuses with the reason. */
export async function authorize(reader: Reader, userId: string, action: Action, siteId: string, subject?: Subject) {
  const standing = await standingIn(reader, userId, siteId);
  demand(standing, action, subject);
  return standing;
}

/**
 * For a transaction that hands out a way in, such as a code. It holds the site's row, as every change of its people
 * does, so nobody who has just been removed can slip one more through.
 */
export async function authorizeUnderLock(...question: Parameters<typeof authorize>) {
  const [{ db }, , , siteId] = question;
  await lockSite(db, siteId);
  return authorize(...question);
}

export async function authorizeInUnit(reader: Reader, userId: string, action: Action, unitId: string) {
  const [row] = await unitById(reader.db).execute({ unitId });
  const unit = found(row, "unit");
  return { unit, standing: await authorize(reader, userId, action, unit.siteId, { unit }) };
}
