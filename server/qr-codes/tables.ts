import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";

export const qrCodes = pgTable(
  "qr_codes",
  {
    id: idColumn(),
    siteId: siteColumn(),
    unitId: unitColumn(),
    token: text().notNull().unique(),
    createdAt: instantColumn().notNull(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.siteId),
    index().on(table.unitId),
    uniqueIndex("qr_codes_one_per_unit")
      .on(table.unitId)
      .where(sql`not revoked`),
    uniqueIndex("qr_codes_one_per_site")
      .on(table.siteId)
      .where(sql`not revoked and unit_id is null`),
  ],
);
