import { openEmbeddedDatabase } from "@/server/platform/database/open";

/** An empty, migrated database that lives in memory. */
export const openTestDatabase = () => openEmbeddedDatabase();
