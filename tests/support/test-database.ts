import { createHash } from "node:crypto";
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { open } from "node:fs/promises";
import { join } from "node:path";
import { waitForLock } from "fs-native-extensions";
import { listTables } from "@/server/platform/database/backup";
import { embeddedFolderOf } from "@/server/platform/database/embedded";
import { knownMigrations, migrate } from "@/server/platform/database/migrations";
import { startPglite } from "@/server/platform/database/pglite";
import { openPostgres } from "@/server/platform/database/postgres";
import { packagePath } from "@/server/platform/package-root";
import packageJson from "../../package.json";
import { createPostgresDatabase } from "./postgres";

/** Making an embedded database takes seconds, so one is made for each schema, and copied. */
async function template() {
  const recipe = JSON.stringify([knownMigrations(), packageJson.dependencies["@electric-sql/pglite"]]);
  const home = packagePath(".cache", "test-database");
  const folder = join(home, createHash("sha256").update(recipe).digest("hex").slice(0, 16));
  const archive = `${folder}.tar`;
  mkdirSync(home, { recursive: true });
  const lock = await open(`${home}.lock`, "a");
  await waitForLock(lock.fd);
  try {
    if (!existsSync(archive)) {
      rmSync(home, { recursive: true });
      mkdirSync(folder, { recursive: true, mode: 0o700 });
      const { client, db } = await startPglite({ dataDir: folder });
      await migrate(db);
      const files = await client.dumpDataDir("none");
      await client.close();
      writeFileSync(archive, Buffer.from(await files.arrayBuffer()));
    }
  } finally {
    await lock.close();
  }
  return { folder, archive };
}

const spareDatabases = [];

/** Starting one takes a second, so `close` empties it and keeps it for the worker's next file. */
async function databaseInMemory() {
  const database =
    spareDatabases.pop() ?? (await startPglite({ loadDataDir: new Blob([readFileSync((await template()).archive)]) }));
  async function close() {
    const tables = (await listTables(database.db)).map(({ table }) => `"${table}"`);
    await database.client.exec(`truncate ${tables} restart identity`);
    spareDatabases.push(database);
  }
  return { ...database, close };
}

/** An empty, migrated database: in memory, or on PostgreSQL in the run that asks for it. */
export async function openTestDatabase() {
  if (process.env.TEST_DATABASE !== "postgres") return databaseInMemory();
  const database = await openPostgres(await createPostgresDatabase(process.env.TEST_POSTGRES_URL), 10);
  await migrate(database.db);
  return database;
}

/** Puts an empty, migrated database into a DATA_DIR. */
export async function seedDataFolder(dataDir) {
  cpSync((await template()).folder, embeddedFolderOf(dataDir), { recursive: true });
}
