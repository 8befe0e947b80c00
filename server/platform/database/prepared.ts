import { sql, type SQL } from "drizzle-orm";
import type { Db } from "./types";

/** A parameter of a prepared statement, which reaches the driver as it is given. */
export const slot = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/** Stands in for `inArray`, whose text would change with the length of the list. */
export const anyId = (name: string): SQL => sql`any(${slot(name, "uuid[]")})`;

/**
 * Keeps a prepared statement for each database or transaction that runs it. Building a query costs this process more
 * than running it, so whatever every request or call runs is built once.
 */
export function prepared<Statement>(prepare: (db: Db) => Statement) {
  const statements = new WeakMap<Db, Statement>();
  return (db: Db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
