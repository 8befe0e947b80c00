import { desc, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { id, instant } from "@shared/api/fields";
import { limits } from "@shared/limits";
import { fieldRefusal } from "../errors";

/** Ask for this many rows: the extra one tells whether a next page exists. */
export const PAGE_QUERY_LIMIT = limits.pageSize + 1;

/** A page of rows, whose cursor holds the sort key of its last row. */
export function pageOf<Row>(rows: Row[], sortKeyOf: (row: Row) => unknown[]) {
  const items = rows.slice(0, limits.pageSize);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString("base64url") : null };
}

export const wholeList = <Row>(items: Row[]) => ({ items, nextCursor: null });

export function readCursor<Schema extends z.ZodType>(sortKeySchema: Schema, cursor: string): z.output<Schema> {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw fieldRefusal("cursor", "That cursor did not come from this list");
  }
}

const timeAndId = z.tuple([instant, id]);

/** The filter and order of a newest-first list, whose sort key is `[time, id]`. */
export function newestFirst(timeColumn: PgColumn, idColumn: PgColumn, cursor: string | undefined) {
  const key = cursor ? readCursor(timeAndId, cursor) : undefined;
  return {
    where: key && sql`(${timeColumn}, ${idColumn}) < (${key[0].toISOString()}, ${key[1]})`,
    orderBy: [desc(timeColumn), desc(idColumn)],
  };
}
