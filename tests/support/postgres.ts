import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, realpathSync } from "node:fs";
import { dirname, join } from "node:path";
import pg from "pg";
import { findProgram } from "../../scripts/find-program.mjs";
import { freePort, launch, removeFolder, temporaryFolder } from "./processes";

const NOBODY = 65534;

async function queryPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Makes a new database on that server, and gives its address. */
export async function createPostgresDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(serverUrl, `create database ${name}`);
  return new URL(name, serverUrl).href;
}

/** A PostgreSQL server of its own on a free port. Unless `durable`, it does not wait for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const programs = dirname(realpathSync(findProgram("postgres")));
  const folder = temporaryFolder();
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asOwner = { cwd: folder, ...(process.getuid() === 0 && { uid: NOBODY, gid: NOBODY }) };
  if (asOwner.uid) chownSync(folder, NOBODY, NOBODY);
  const locale = process.platform === "linux" ? "C.UTF-8" : "en_US.UTF-8";
  const initdb = ["-D", folder, "-U", "postgres", "--auth=trust", "--no-sync", "--encoding=UTF8", `--locale=${locale}`];
  execFileSync(join(programs, "initdb"), initdb, { ...asOwner, stdio: "pipe" });

  const settings = {
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    fsync: durable,
    max_connections: 200,
  };
  const args = ["-D", folder, ...Object.entries(settings).flatMap(([name, value]) => ["-c", `${name}=${value}`])];
  let child;
  async function start() {
    child = launch(join(programs, "postgres"), args, asOwner);
    await child.printed(/ready to accept connections/);
  }
  /** Cuts every connection without a goodbye, as a crash does. */
  const kill = () => child.end("SIGQUIT");
  await start();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;

  return {
    url,
    newDatabase: () => createPostgresDatabase(url),
    start,
    kill,
    async stop() {
      await kill();
      removeFolder(folder);
    },
  };
}
