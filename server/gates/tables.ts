import { index, pgTable, text } from "drizzle-orm/pg-core";
import { idColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";

export const accessPoints = pgTable(
  "access_points",
  {
    id: idColumn(),
    siteId: siteColumn(),
    name: text().notNull(),
    deviceId: text().notNull(),
  },
  (table) => [index().on(table.siteId)],
);
