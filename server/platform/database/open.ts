import type { Log } from "../log";
import type { Settings } from "../settings";
import { openEmbeddedDatabase } from "./embedded";
import { openPostgres } from "./postgres";
import type { Database } from "./types";

/** The database that the settings name, as it stands: migrating it is up to the caller. */
export const openDatabase = ({ databaseUrl, databasePoolSize, dataDir }: Settings, log: Log): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl, databasePoolSize) : openEmbeddedDatabase(dataDir, log);
