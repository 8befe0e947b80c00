import { sql } from "drizzle-orm";
import { boolean, customType, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { unitKinds } from "@shared/sites/types";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";

/** Compares byte by byte, whatever language the database was created for. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const units = pgTable(
  "units",
  {
    id: idColumn(),
    siteId: siteColumn(),
    label: text().notNull(),
    kind: text({ enum: unitKinds }).notNull(),
    /** The label without case or extra spaces. */
    labelKey: byteOrderedText().notNull(),
    /** The label without case or accents. Its search indexes are in hand-written migrations. */
    searchKey: byteOrderedText().notNull(),
    /** Service units first, then labels in natural order. */
    sortKey: byteOrderedText().notNull(),
    qrCallsPaused: boolean().notNull().default(false),
    /** Whether it has a row in `recipient_orders`. A trigger there keeps this true. */
    hasRecipients: boolean().notNull().default(false),
    /** The import that added it. No foreign key: that row is deleted to bring all its units into view at once. */
    importId: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique("units_label_unique").on(table.siteId, table.labelKey),
    index().on(table.siteId, table.sortKey),
    index("units_without_recipients_index")
      .on(table.siteId, table.sortKey)
      .where(sql`not has_recipients`),
  ],
);

/** An import that is under way, or that a server's death cut short. */
export const unitImports = pgTable("unit_imports", {
  id: idColumn(),
  siteId: siteColumn().unique(),
  done: integer().notNull().default(0),
  total: integer().notNull(),
  touchedAt: instantColumn().notNull(),
});

/** Every query that lists a site's units needs this: it hides those of an unfinished import. */
export const unitIsListed = sql`not exists (select from ${unitImports} where ${unitImports.id} = ${units.importId})`;

/** The unit that a record belongs to, and goes with. */
export const unitColumn = () => uuid().references(() => units.id, { onDelete: "cascade" });
