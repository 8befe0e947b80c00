import { sql, type SQLWrapper } from "drizzle-orm";

/**
 * Whether a value holds this text, whose `%` and `_` are plain characters. The function is in a hand-written migration,
 * with the two indexes that each searched value needs.
 */
export const holds = (value: SQLWrapper, text: string | SQLWrapper) => sql`holds(${value}, ${text})`;

/** With more matches than this, reading a list in order fills a page sooner than sorting them does. */
const FEW_MATCHES = 300;

/** The ids that a query finds, unless there are many. The planner cannot judge that across a join. */
export async function fewIdsOf(query: { limit(count: number): PromiseLike<{ id: string }[]> }) {
  const matches = await query.limit(FEW_MATCHES);
  return matches.length < FEW_MATCHES ? matches.map(({ id }) => id) : undefined;
}

/** `exists`, kept as a look-up for each row in turn, so that a list that is read in order stops when its page is full. */
export const existsForRow = (query: SQLWrapper) => sql`exists (select from ${query} as related offset 0)`;
