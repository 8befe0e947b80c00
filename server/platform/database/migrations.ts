import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError, reasonOf } from "../errors";
import { packagePath } from "../package-root";
import { rowsOf } from "./rows";
import type { Db } from "./types";

// Any number will do, so long as every server uses the same.
const MIGRATION_LOCK = 7_301_964;

export const knownMigrations = () => readMigrationFiles({ migrationsFolder: packagePath("drizzle") });

/** How many of this release's migrations the database has had. One that has had others is refused. */
export async function countAppliedMigrations(db: Db) {
  const [journal] = await rowsOf(db, sql`select from pg_tables where tablename = '__drizzle_migrations'`);
  if (!journal) return 0;
  const applied = await rowsOf<{ stamp: string }>(
    db,
    sql`select created_at::text as stamp from drizzle.__drizzle_migrations order by id`,
  );
  const known = knownMigrations();
  if (applied.some(({ stamp }, index) => Number(stamp) !== known[index]?.folderMillis)) {
    throw new OperatorError(
      "The database was written by a newer release, and is left as it is. Upgrade, or restore a backup into a new one",
    );
  }
  return applied.length;
}

/**
 * Brings the schema up to date, or to the first `count` migrations, wholly or not at all. It keeps Drizzle's journal;
 * Drizzle's own migrator takes no lock, so servers that start together would collide in it.
 */
export async function migrate(db: Db, count?: number) {
  try {
    await db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
      const applied = await countAppliedMigrations(tx);
      if (applied === 0) {
        await tx.execute(sql`create schema if not exists drizzle`);
        await tx.execute(sql`create table if not exists drizzle.__drizzle_migrations
          (id serial primary key, hash text not null, created_at bigint)`);
      }
      for (const { sql: statements, hash, folderMillis } of knownMigrations().slice(applied, count)) {
        for (const statement of statements) await tx.execute(sql.raw(statement));
        await tx.execute(
          sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
        );
      }
    });
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot bring the database up to date, and it is left as it is: ${reasonOf(error)}`);
  }
}
