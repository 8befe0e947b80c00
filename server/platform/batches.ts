import { setImmediate } from "node:timers/promises";
import { inArray, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database/types";

const ROWS_DELETED_AT_ONCE = 500;

export const batchesOf = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Lets other work run between batches: the embedded database blocks the process, and `await` alone does not yield. */
export async function* inBatches<Item>(items: Item[], size = 50) {
  for (const batch of batchesOf(items, size)) {
    await setImmediate();
    yield batch;
  }
}

export async function deleteInBatches(db: Db, table: PgTable & { id: PgColumn }, which: SQL) {
  const batch = db.select({ id: table.id }).from(table).where(which).limit(ROWS_DELETED_AT_ONCE);
  const deleteBatch = () => db.delete(table).where(inArray(table.id, batch)).returning({ id: table.id });
  while ((await deleteBatch()).length === ROWS_DELETED_AT_ONCE) await setImmediate();
}
