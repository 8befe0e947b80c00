import type { SQL } from "drizzle-orm";
import type { Db } from "./types";

/** The row of a statement that always returns one, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}

/** The rows of a statement written in SQL, whose shape the caller vouches for. */
export const rowsOf = async <Row>(db: Db, statement: SQL) => ((await db.execute(statement)) as { rows: Row[] }).rows;
