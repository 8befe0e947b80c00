import { sql, type SQL } from "drizzle-orm";

/** A parameter of a prepared statement, which reaches the driver as it is given. */
export const slot = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
