import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/**
 * The database, or a transaction in it. The embedded database has one connection, so code inside a transaction must
 * use the transaction it was handed: a query on the outer handle would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Only the embedded one: copies its files as they stand between two transactions. */
  copyTo?(folder: string): Promise<void>;
  /** Only the embedded one: whether it refuses writes for want of room. */
  diskIsFull?(): boolean;
  close(): Promise<void>;
}
