import { and, eq, isNull, not, type SQL } from "drizzle-orm";
import type { Db } from "../platform/database/types";
import { onlyRow } from "../platform/database/rows";
import type { Platform } from "../platform/platform";
import { newToken } from "../platform/tokens";
import { qrCodes } from "./tables";

/** The code of a unit, or with no unit the code of the whole site. */
export const codeOf = (siteId: string, unitId?: string | null) =>
  unitId ? eq(qrCodes.unitId, unitId) : and(eq(qrCodes.siteId, siteId), isNull(qrCodes.unitId));

export const working = (which: SQL | undefined) => and(which, not(qrCodes.revoked));

export async function revokeCodes(tx: Db, which: SQL | undefined) {
  const revoked = await tx.update(qrCodes).set({ revoked: true }).where(working(which)).returning({ id: qrCodes.id });
  return revoked.map(({ id }) => id);
}

/** Gives the ids to hand to `dismissLinks` once the transaction has committed. */
export const revokeUnitCodes = (tx: Db, unitId: string) => revokeCodes(tx, eq(qrCodes.unitId, unitId));

export const withUrl = (publicUrl: string, code: typeof qrCodes.$inferSelect) => ({
  ...code,
  url: `${publicUrl}/v/${code.token}`,
});

/** The address of a site's own visitor page. Makes the site's code if it has none. */
export async function sitePageUrl({ db, clock, publicUrl }: Platform, siteId: string) {
  const find = () =>
    db
      .select()
      .from(qrCodes)
      .where(working(codeOf(siteId)));
  const [present] = await find();
  if (!present)
    await db.insert(qrCodes).values({ siteId, token: newToken(), createdAt: clock.now() }).onConflictDoNothing();
  return withUrl(publicUrl, present ?? onlyRow(await find())).url;
}
