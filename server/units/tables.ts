import { boolean, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { unitKinds } from "@shared/sites/types";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";

export const units = pgTable(
  "units",
  {
    id: idColumn(),
    siteId: siteColumn(),
    label: text().notNull(),
    kind: text({ enum: unitKinds }).notNull(),
    /** The label without case or accents. */
    searchKey: text().notNull(),
    /** Service units first, then labels in natural order. */
    sortKey: text().notNull(),
    qrCallsPaused: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique("units_label_unique").on(table.siteId, table.searchKey), index().on(table.siteId, table.sortKey)],
);

/** The unit that a record belongs to, and goes with. */
export const unitColumn = () => uuid().references(() => units.id, { onDelete: "cascade" });
