import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, instantColumn } from "../platform/database/columns";
import { holds } from "../platform/database/search";

export const users = pgTable(
  "users",
  {
    id: idColumn(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    /** The name without case or accents. The function is in a hand-written migration. */
    searchName: text().generatedAlwaysAs(sql`plain_text(display_name)`),
    passwordHash: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.displayName, table.id)],
);

export const nameHolds = (search: string) => holds(users.searchName, sql`plain_text(${search})`);

const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** One signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    id: idColumn(),
    userId: ownerColumn(),
    refreshHash: text().notNull().unique(),
    previousRefreshHash: text().unique(),
    pushToken: text().unique(),
    pushTokenSetAt: instantColumn(),
    refreshedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const passwordResets = pgTable("password_resets", {
  userId: ownerColumn().primaryKey(),
  tokenHash: text().notNull().unique(),
  expiresAt: instantColumn().notNull(),
});
