import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { embeddedFolderOf, openEmbeddedDatabase } from "@/server/platform/database/embedded";
import { rowsOf } from "@/server/platform/database/rows";
import { tidy } from "@/server/platform/database/upkeep";
import { createLog } from "@/server/platform/log";
import { removeFolder, temporaryFolder } from "../support/processes";
import { createSite } from "../support/scenes";
import { seedDataFolder } from "../support/test-database";
import { startTestServer } from "../support/test-server";

/** Watches a function of node:fs until the test ends, also where it was imported by name. */
function spyOnFs(name) {
  const spy = vi.spyOn(fs, name);
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return spy;
}

const dataDir = temporaryFolder();
let database;
let server;

beforeAll(async () => {
  await seedDataFolder(dataDir);
  database = await openEmbeddedDatabase(dataDir, createLog("silent"));
  server = await startTestServer({ database });
});

afterAll(async () => {
  await server.stop();
  await database.close();
  removeFolder(dataDir);
});

test("a commit reaches the disk before it is acknowledged", async () => {
  const fsyncSync = spyOnFs("fsyncSync");
  await server.register();
  expect(fsyncSync).toHaveBeenCalled();
});

test("root is kept out of another user's data, which it would leave unreadable", async () => {
  const foreign = temporaryFolder();
  onTestFinished(() => removeFolder(foreign));
  fs.mkdirSync(embeddedFolderOf(foreign));
  const owner = process.getuid() || 65534;
  fs.chownSync(embeddedFolderOf(foreign), owner, -1);
  const getuid = vi.spyOn(process, "getuid").mockReturnValue(0);
  onTestFinished(() => getuid.mockRestore());
  await expect(openEmbeddedDatabase(foreign, createLog("silent"))).rejects.toThrow("as the server's user");
  expect(fs.readdirSync(embeddedFolderOf(foreign))).toEqual([]);
});

test("a table that churns does not grow", async () => {
  const { db } = database;
  await db.execute(sql`create table churn as select generate_series(1, 5000) as count`);
  const sizes = [];
  for (let round = 0; round < 5; round += 1) {
    await db.execute(sql`update churn set count = count + 1`);
    await tidy(db);
    sizes.push((await rowsOf(db, sql`select pg_relation_size('churn')::int as size`))[0].size);
  }
  expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.2);
});

test("with the disk nearly full, writes get a clear refusal and reads go on, until there is room again", async () => {
  const ana = await server.register();
  const health = async () => (await server.request("GET", "/health")).status;

  const statfsSync = spyOnFs("statfsSync").mockReturnValue({ bavail: 1, bsize: 4096 });
  await expect.poll(health).toBe(503);
  await expect(createSite(ana)).rejects.toThrow(/507.*disk is full/);
  expect((await ana.get("/me")).memberships).toEqual([]);

  statfsSync.mockReset();
  await expect.poll(health).toBe(200);
  await createSite(ana);
});

test("metrics do not exist until they are given a token", async () => {
  expect((await server.request("GET", "/metrics")).status).toBe(404);
});
