import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { embeddedFolderOf } from "@/server/platform/database/embedded";
import { startPglite } from "@/server/platform/database/pglite";
import { openPostgres } from "@/server/platform/database/postgres";
import { restoreBackup } from "@/server/platform/database/restore";
import { packagePath } from "@/server/platform/package-root";
import { dial } from "../support/calls";
import { contentsOf, liveIn, MANAGER_EMAIL } from "../support/backup-data";
import { startPostgres } from "../support/postgres";
import { removeFolder, temporaryFolder } from "../support/processes";
import { signIn } from "../support/rest-client";
import { runCli, startServerProcess } from "../support/server-process";
import { openTestDatabase, seedDataFolder } from "../support/test-database";
import { startTestServer } from "../support/test-server";

const folder = temporaryFolder();
let postgres;

beforeAll(async () => void (postgres = await startPostgres()));
afterAll(async () => {
  await postgres.stop();
  removeFolder(folder);
});

const succeeded = { code: 0, output: expect.any(String) };
const refused = (words) => ({ code: 1, output: expect.stringContaining(words) });

async function contentsAt({ DATA_DIR, DATABASE_URL }) {
  const { db, close } = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, 2)
    : startPglite({ dataDir: embeddedFolderOf(DATA_DIR) }));
  // Each database would otherwise spell its instants in a zone of its own.
  await db.execute(sql`set time zone 'UTC'`);
  return contentsOf(db).finally(close);
}

describe("a backup taken while the server runs", () => {
  const file = join(folder, "live.backup.gz");
  let server;
  let original;

  beforeAll(async () => {
    server = await startServerProcess();
    await liveIn(server);
    expect(await server.cli("backup", file)).toEqual(succeeded);
    expect(await server.cli("restore", file, "--replace")).toEqual(refused("Stop the server first"));
    await server.kill("SIGTERM");
    original = await contentsAt({ DATA_DIR: server.dataDir });
  });
  afterAll(() => server.stop());

  test("is private, and restores to the same data", async () => {
    const env = { DATA_DIR: join(folder, "restored") };
    await seedDataFolder(env.DATA_DIR);
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(await runCli(["restore", file], env)).toEqual(succeeded);
    expect(await contentsAt(env)).toEqual(original);
    expect(original.calls).toHaveLength(1);
  });

  test("its data moves to PostgreSQL, and is backed up and restored there", async () => {
    const env = { DATA_DIR: server.dataDir, DATABASE_URL: await postgres.newDatabase() };
    const second = join(folder, "postgres.backup.gz");
    expect(await runCli(["move-to-postgres"], env)).toEqual(succeeded);
    expect(await runCli(["backup", second], env)).toEqual(succeeded);
    expect(await runCli(["restore", second, "--replace"], env)).toEqual(succeeded);
    expect(await contentsAt(env)).toEqual(original);
  });

  test("a restore that is refused, or that fails halfway, changes nothing", async () => {
    const { db, close } = await openPostgres(await postgres.newDatabase(), 2);
    onTestFinished(close);
    await restoreBackup(db, file, {});
    const before = await contentsOf(db);
    const replaceWith = (content) => {
      writeFileSync(join(folder, "bad"), content);
      return restoreBackup(db, join(folder, "bad"), { replace: true });
    };

    await expect(restoreBackup(db, file, {})).rejects.toThrow("already holds data");
    await expect(replaceWith(readFileSync(file).subarray(0, -200))).rejects.toThrow("unexpected end of file");
    await expect(replaceWith(gzipSync("a shopping list\n"))).rejects.toThrow("not a backup");
    const fromTheFuture = `${JSON.stringify({ format: "residential-intercom backup", migrations: 9999 })}\n`;
    await expect(replaceWith(gzipSync(fromTheFuture))).rejects.toThrow("newer release");
    expect(await contentsOf(db)).toEqual(before);
  });

  test("a database that a newer release has written is refused, untouched", async () => {
    const { db, close } = await startPglite({ dataDir: embeddedFolderOf(server.dataDir) });
    await db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`);
    await close();
    expect(await server.cli("serve")).toEqual(refused("written by a newer release"));
    expect(await contentsAt({ DATA_DIR: server.dataDir })).toEqual(original);
  });
});

const fixtures = packagePath("tests", "fixtures");

test.each(readdirSync(fixtures).filter((name) => name.endsWith(".gz")))("%s opens, and takes a call", async (name) => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  // Another major version of PostgreSQL cannot open the folders that earlier releases made.
  expect((await database.client.query("show server_version")).rows[0].server_version).toMatch(/^19\./);
  await restoreBackup(database.db, join(fixtures, name), {});
  const server = await startTestServer({ database });
  onTestFinished(() => server.stop());

  const resident = await signIn(server.url, "zoe@example.com");
  const manager = await signIn(server.url, MANAGER_EMAIL);
  const [{ siteId, unitId }] = (await resident.get("/me")).memberships;
  expect((await manager.get(`/sites/${siteId}/calls`)).items).toMatchObject([{ unitLabel: "1A", state: "ended" }]);
  expect((await manager.get(`/sites/${siteId}/units?q=1a`)).items).toMatchObject([{ id: unitId, standInOnly: false }]);
  expect((await manager.get(`/sites/${siteId}/people?q=zo`)).items).toMatchObject([{ userId: resident.id }]);
  const { token } = await manager.post(`/sites/${siteId}/qr-codes`, { unitId });
  const phone = await resident.connect();
  const { callId } = await dial(await server.visit(token), { id: unitId });
  await phone.next("call.ring", { callId });
});
