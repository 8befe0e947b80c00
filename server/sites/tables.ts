import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { siteTypes } from "@shared/sites/types";
import { idColumn, instantColumn } from "../platform/database/columns";

export const sites = pgTable("sites", {
  id: idColumn(),
  name: text().notNull(),
  type: text({ enum: siteTypes }).notNull(),
  timezone: text().notNull(),
  joinCode: text().notNull().unique(),
  standInsRing: boolean().notNull().default(true),
  createdAt: instantColumn().notNull(),
});

/** The site that a record belongs to, and goes with. */
export const siteColumn = () =>
  uuid()
    .notNull()
    .references(() => sites.id, { onDelete: "cascade" });
