import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { launch, removeFolder, temporaryFolder } from "../support/processes";
import { addUnit, createSite } from "../support/scenes";
import { startServerProcess } from "../support/server-process";
import { seedDataFolder } from "../support/test-database";

const DISK_BYTES = 128 * 1024 * 1024;

/** A real, small file system, mounted where only this test sees it. It needs Linux with user namespaces. */
async function smallDisk() {
  const folder = temporaryFolder();
  const mount = `mount -t tmpfs -o size=${DISK_BYTES} tmpfs ${folder} && echo mounted && exec sleep 600`;
  const holder = launch("unshare", ["--map-root-user", "--mount", "sh", "-c", mount]);
  onTestFinished(() => holder.end().then(() => removeFolder(folder)));
  await holder.printed(/mounted/);
  const root = `/proc/${holder.pid}/root${folder}`;
  const ballast = join(root, "ballast");
  await seedDataFolder(root);
  return {
    root,
    fill: () => expect(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES))).toThrow("ENOSPC"),
    clear: () => rmSync(ballast),
  };
}

test("a full disk gives a clear error, and nothing is damaged", async () => {
  const disk = await smallDisk();
  const server = await startServerProcess({ env: { DATA_DIR: disk.root } });
  onTestFinished(() => server.stop());
  const manager = await server.register();
  const site = await createSite(manager, "condominium");
  const saved = [await addUnit(manager, site, "Before")];

  disk.fill();
  const addUntilRefused = async () => {
    for (;;) saved.push(await addUnit(manager, site, `Unit ${saved.length}`));
  };
  await expect(addUntilRefused()).rejects.toThrow(/507.*disk is full/);
  await server.printed(/nothing can be saved/);
  await manager.get("/me");

  await server.kill();
  await expect(server.start()).rejects.toThrow("the disk is full");
  disk.clear();
  await server.start();
  for (const { id } of saved) await manager.get(`/units/${id}`);
  await addUnit(manager, site, "After");
});
