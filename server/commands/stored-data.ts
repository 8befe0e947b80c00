import { existsSync } from "node:fs";
import { DataFolderInUse } from "../platform/data-folder";
import { embeddedFolderOf } from "../platform/database/embedded";
import { openDatabase } from "../platform/database/open";
import type { Db } from "../platform/database/types";
import { OperatorError } from "../platform/errors";
import { createLog } from "../platform/log";
import type { Settings } from "../platform/settings";

export const quietLog = () => createLog("error", process.stderr);

/** A mistyped DATA_DIR must not get a new, empty database. */
export function demandStoredData({ databaseUrl, dataDir }: Settings) {
  if (databaseUrl || existsSync(embeddedFolderOf(dataDir))) return;
  throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it`);
}

export async function withDatabase(settings: Settings, work: (db: Db) => Promise<void>) {
  const { db, close } = await openDatabase(settings, quietLog());
  await work(db).finally(close);
}

/** For a `catch`: what to do instead when a running server holds the embedded database. */
export const ifServerRuns =
  <Result>(instead: () => Promise<Result>) =>
  (error: unknown) => {
    if (error instanceof DataFolderInUse) return instead();
    throw error;
  };
