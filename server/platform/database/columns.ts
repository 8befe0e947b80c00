import { timestamp, uuid } from "drizzle-orm/pg-core";

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default: every instant comes from the server's clock, which tests replace. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
