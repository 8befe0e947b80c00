import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";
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
  (table) => [index().on(table.siteId), index().on(table.unitId)],
);
