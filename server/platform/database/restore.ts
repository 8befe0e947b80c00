import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { OperatorError, reasonOf } from "../errors";
import { backupHeader, CHUNK_BYTES, listTables, tableHeading, takeYourTime, type TableHeading } from "./backup";
import { knownMigrations, migrate } from "./migrations";
import { rowsOf } from "./rows";
import type { Db } from "./types";

// Not `readline`, which also breaks lines at the Unicode separators that a user's text may hold.
async function* splitLines(chunks: AsyncIterable<string>) {
  let rest = "";
  for await (const chunk of chunks) {
    const lines = chunk.split("\n");
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? "";
    yield* lines;
  }
}

async function holdsData(tx: Db) {
  for (const { table } of await listTables(tx)) {
    const rows = await rowsOf(tx, sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) return true;
  }
  return false;
}

async function startAfresh(tx: Db, headerLine: string | void) {
  const { data: header } = backupHeader.safeParse(headerLine?.startsWith("{") && JSON.parse(headerLine));
  if (!header) throw new Error("it is not a backup");
  if (header.migrations > knownMigrations().length) throw new Error("it was made by a newer release");
  await tx.execute(sql`drop schema if exists public, drizzle cascade`);
  await tx.execute(sql`create schema public`);
  await migrate(tx, header.migrations);
}

/**
 * Foreign keys are taken off for the while, so tables may come in any order, and are checked as they go back on. So are
 * plain indexes, which are built far sooner than they are filled.
 */
async function withoutKeysAndIndexes(tx: Db, load: () => Promise<void>) {
  const parts = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('drop index %s', indexrelid::regclass) as drop, pg_get_indexdef(indexrelid) as add
        from pg_index join pg_class on oid = indexrelid
        where relnamespace = 'public'::regnamespace and not indisunique and not indisexclusion
        union all
        select format('alter table %s drop constraint %I', conrelid::regclass, conname),
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of parts) await tx.execute(sql.raw(drop));
  await tx.execute(sql`set constraints all immediate`);
  await load();
  for (const { add } of parts) await tx.execute(sql.raw(add));
}

function insertBatch(tx: Db, { table, columns }: TableHeading, batch: string) {
  const target = sql.identifier(table);
  const names = sql.join(columns.map(sql.identifier), sql`, `);
  return tx.execute(sql`insert into ${target} (${names}) overriding system value
    select ${names} from json_populate_recordset(null::${target}, ${batch}::text::json)`);
}

async function advanceSequences(tx: Db) {
  const statements = await rowsOf<{ statement: string }>(
    tx,
    sql`select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
        from information_schema.columns,
          pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
        where table_schema = 'public' and sequence is not null`,
  );
  for (const { statement } of statements) await tx.execute(sql.raw(statement));
}

async function load(tx: Db, lines: AsyncGenerator<string, void>) {
  await startAfresh(tx, (await lines.next()).value);
  await withoutKeysAndIndexes(tx, async () => {
    let heading: TableHeading | undefined;
    for await (const line of lines) {
      if (heading && line.startsWith("[")) await insertBatch(tx, heading, line);
      else heading = tableHeading.parse(JSON.parse(line));
    }
  });
  await advanceSequences(tx);
  await migrate(tx);
}

/** One transaction: a backup that turns out to be damaged or cut short leaves the database as it was. */
export async function restoreBackup(db: Db, file: string, { replace = false }) {
  try {
    await db.transaction(async (tx) => {
      await takeYourTime(tx);
      if (!replace && (await holdsData(tx))) throw new Error("the database already holds data, which --replace erases");
      const text = createGunzip({ chunkSize: CHUNK_BYTES }).setEncoding("utf8");
      // A failure to read surfaces in the lines, since it destroys their stream.
      pipeline(createReadStream(file), text).catch(() => {});
      await load(tx, splitLines(text)).finally(() => text.destroy());
      await tx.execute(sql`analyze`);
    });
  } catch (error) {
    throw new OperatorError(`Nothing was restored from ${file}: ${reasonOf(error)}`);
  }
}
