import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, instantColumn } from "../platform/database/columns";
import { containing } from "../platform/database/patterns";

export const users = pgTable(
  "users",
  {
    id: idColumn(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.displayName, table.id)],
);

/** Ignores case and accents. Its function and its trigram index are in the hand-written migration. */
export const nameHolds = (search: string) =>
  sql`plain_text(${users.displayName}) like plain_text(${containing(search.normalize("NFKD"))})`;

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
