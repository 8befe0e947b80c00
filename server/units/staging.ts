import { and, eq, gt, inArray, lte } from "drizzle-orm";
import { MINUTE } from "@shared/durations";
import { inBatches } from "../platform/batches";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { unitImports, units } from "./tables";

type Staging = typeof unitImports.$inferSelect;

/** An import that has stored nothing since this moment has lost its server. */
const abandonedBefore = ({ clock }: Platform) => new Date(clock.now().getTime() - MINUTE);

async function discard(db: Db, { id, siteId }: Staging) {
  const staged = await db
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.siteId, siteId), eq(units.importId, id)));
  for await (const ids of inBatches(staged.map((unit) => unit.id)))
    await db.delete(units).where(inArray(units.id, ids));
  await db.delete(unitImports).where(eq(unitImports.id, id));
}

export async function discardAbandonedImports(platform: Platform, siteId?: string) {
  const abandoned = await platform.db
    .select()
    .from(unitImports)
    .where(
      and(lte(unitImports.touchedAt, abandonedBefore(platform)), siteId ? eq(unitImports.siteId, siteId) : undefined),
    );
  for (const staging of abandoned) await discard(platform.db, staging);
}

/**
 * Stores the items all or not at all, without one long transaction, which would hold up every call on the embedded
 * database. Each batch commits units that carry the import's id and stay hidden while its row exists.
 */
export async function storeStaged<Item>(
  platform: Platform,
  siteId: string,
  items: Item[],
  storeBatch: (tx: Db, batch: Item[], importId: string) => Promise<unknown>,
) {
  const { db, clock } = platform;
  const [staging] = await db
    .insert(unitImports)
    .values({ siteId, total: items.length, touchedAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!staging) throw new Refusal("conflict", "Another import into this site is under way. Try again in a minute");

  const stillOurs = () => and(eq(unitImports.id, staging.id), gt(unitImports.touchedAt, abandonedBefore(platform)));
  function confirm(rows: unknown[]) {
    if (rows.length === 0) throw new Refusal("conflict", "The import was interrupted, and nothing was added");
  }

  try {
    let done = 0;
    for await (const batch of inBatches(items)) {
      done += batch.length;
      await db.transaction(async (tx) => {
        await storeBatch(tx, batch, staging.id);
        confirm(await tx.update(unitImports).set({ done, touchedAt: clock.now() }).where(stillOurs()).returning());
      });
    }
    confirm(await db.delete(unitImports).where(stillOurs()).returning());
  } catch (error) {
    await discard(db, staging);
    throw error;
  }
}
