import { closeSync, mkdirSync, openSync, renameSync, statfsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { OperatorError, reasonOf } from "./errors";

export class DataFolderInUse extends OperatorError {}

function inDataFolder<Result>(dataDir: string, work: () => Result): Result {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return work();
  } catch (error) {
    throw new OperatorError(`Cannot write to DATA_DIR (${dataDir}): ${reasonOf(error)}`);
  }
}

/** Gives the function that unlocks. The lock is the system's own, so it ends with the process however that dies. */
export function lockDataFolder(dataDir: string) {
  const file = inDataFolder(dataDir, () => openSync(join(dataDir, "lock"), "a", 0o600));
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new DataFolderInUse(`DATA_DIR (${dataDir}) is in use by another process. Stop it, or set another DATA_DIR`);
}

/** Writes a file whole or not at all, for its owner's eyes alone. */
export const writePrivateFile = (dataDir: string, name: string, content: string) =>
  inDataFolder(dataDir, () => {
    const draft = join(dataDir, `${name}.new`);
    writeFileSync(draft, content, { mode: 0o600, flush: true });
    renameSync(draft, join(dataDir, name));
  });

export function freeBytes(folder: string) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}
