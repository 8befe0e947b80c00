// A backup is gzipped lines of JSON, and the same for either database: a header, then for each table a heading and its
// rows in batches. It holds no schema: restoring runs the migrations that it was made under, and then the later ones.
import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { OperatorError, reasonOf } from "../errors";
import { countAppliedMigrations } from "./migrations";
import { rowsOf } from "./rows";
import type { Db } from "./types";

const FORMAT = "residential-intercom backup";
const BATCH_ROWS = 1000;
export const CHUNK_BYTES = 1024 * 1024;

export const backupHeader = z.object({ format: z.literal(FORMAT), migrations: z.int().positive() });
export const tableHeading = z.object({ table: z.string(), columns: z.array(z.string()) });
export type TableHeading = z.output<typeof tableHeading>;

export const listTables = (db: Db) =>
  rowsOf<TableHeading>(
    db,
    sql`select relname as table, json_agg(attname order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );

/** For a transaction that waits on a file, and so may rightly be slow. */
export const takeYourTime = (tx: Db) => tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);

async function* linesOf(tx: Db) {
  const migrations = await countAppliedMigrations(tx);
  if (migrations === 0) throw new OperatorError("This database is empty: no server has run on it");
  yield `${JSON.stringify({ format: FORMAT, migrations })}\n`;
  for (const heading of await listTables(tx)) {
    yield `${JSON.stringify(heading)}\n`;
    await tx.execute(
      sql`declare backup cursor for select row_to_json(stored)::text as json from ${sql.identifier(heading.table)} stored`,
    );
    for (;;) {
      const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from backup`));
      if (rows.length === 0) break;
      yield `[${rows.map(({ json }) => json).join()}]\n`;
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes the data as it stood at one instant. The file appears only once it is whole, and only its owner can read it. */
export async function writeBackup(db: Db, file: string) {
  const draft = `${file}.partial`;
  try {
    await db.transaction(
      async (tx) => {
        await takeYourTime(tx);
        // Reading ahead lets the database work while the last batch is compressed.
        const lines = Readable.from(linesOf(tx), { highWaterMark: 4 });
        await pipeline(
          lines,
          createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        );
      },
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw new OperatorError(`Cannot back up to ${file}: ${reasonOf(error)}`);
  }
}
