import { boolean, index, integer, jsonb, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import type { QuietPeriod } from "@shared/recipients/quiet-hours";
import { users } from "../accounts/tables";
import { unitColumn } from "../units/tables";

export const recipientOrders = pgTable(
  "recipient_orders",
  {
    unitId: unitColumn().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    available: boolean().notNull().default(true),
    quietHours: jsonb().$type<QuietPeriod[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.userId] }), index().on(table.userId)],
);
