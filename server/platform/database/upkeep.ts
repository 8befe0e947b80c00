import { setImmediate } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { MINUTE, SECOND } from "@shared/durations";
import { systemClock } from "../clock";
import { freeBytes } from "../data-folder";
import type { Log } from "../log";
import { createTasks } from "../tasks";
import { rowsOf } from "./rows";
import type { Db } from "./types";

/** Room for two more files of PostgreSQL's log, which panics when it cannot make one. */
export const RESERVE_BYTES = 32 * 1024 * 1024;

/** Vacuums the tables of which a tenth has changed, as autovacuum would, and lets the log be reused. */
export async function tidy(db: Db) {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const worn = await rowsOf<{ name: string }>(
    db,
    sql`select relid::regclass::text as name from pg_stat_all_tables
        where schemaname <> 'pg_toast' and greatest(n_dead_tup, n_mod_since_analyze) > 50 + n_live_tup / 10`,
  );
  for (const { name } of worn) {
    await db.execute(sql.raw(`vacuum (analyze) ${name}`));
    // An embedded query blocks the process, and awaiting one lets no request in.
    await setImmediate();
  }
  await db.execute(sql`checkpoint`);
}

/** Does for the embedded database what a PostgreSQL server's background processes do. */
export function startUpkeep(db: Db, dataDir: string, log: Log) {
  const tasks = createTasks(systemClock, log);
  let diskIsFull = false;

  tasks.every(SECOND, async () => {
    if (diskIsFull === freeBytes(dataDir) < RESERVE_BYTES) return;
    await db.execute(sql.raw(`set default_transaction_read_only = ${!diskIsFull}`));
    diskIsFull = !diskIsFull;
    if (diskIsFull) log.error("The disk of DATA_DIR is full: nothing can be saved until there is room");
    else log.info("The disk of DATA_DIR has room again");
  });
  tasks.every(MINUTE, () => diskIsFull || tidy(db));

  return { diskIsFull: () => diskIsFull, stop: tasks.stop };
}
