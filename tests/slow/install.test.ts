import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { packagePath } from "@/server/platform/package-root";
import { dial, doorstepOf, pickUp } from "../support/calls";
import { launch, removeFolder, temporaryFolder } from "../support/processes";
import { startServerProcess } from "../support/server-process";

async function npm(cwd, ...args) {
  // Vitest sets NODE_ENV, which would reach the builds.
  const { code, output } = await launch("npm", args, { cwd, env: { ...process.env, NODE_ENV: undefined } }).exited;
  expect(code, output).toBe(0);
}

async function packed(folder) {
  await npm(packagePath(), "pack", "--pack-destination", folder);
  return `./${readdirSync(folder).find((name) => name.endsWith(".tgz"))}`;
}

const appFilesOf = (root) => readdirSync(join(root, "dist", "app"), { recursive: true });

test.each([
  ["the package", packed],
  ["a git URL (the last commit)", async () => `git+${pathToFileURL(packagePath())}`],
])("installed from %s into an empty folder, it routes a call", async (_source, sourceFor) => {
  const folder = temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  writeFileSync(join(folder, "package.json"), "{}");
  await npm(folder, "install", await sourceFor(folder));
  const modules = join(folder, "node_modules");
  expect(readdirSync(modules).filter((name) => /^@?(expo|react)/.test(name))).toEqual([]);
  expect(appFilesOf(join(modules, "residential-intercom"))).toHaveLength(appFilesOf(packagePath()).length);

  const command = [join(modules, ".bin", "residential-intercom")];
  const server = await startServerProcess({ command, env: { DATA_DIR: join(folder, "data") } });
  onTestFinished(() => server.stop());
  const { unit, qrCode, phones, visitor } = await doorstepOf(server, "Ana");
  for (const path of ["/app/", `/v/${qrCode.token}`]) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(server.url + path)).text());
    expect((await fetch(server.url + script)).headers.get("content-type")).toContain("javascript");
  }
  await dial(visitor, unit);
  await pickUp(phones[0]);
  await visitor.next("call.state", { state: "answered" });
});
