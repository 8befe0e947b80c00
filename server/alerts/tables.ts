import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { alertScopes } from "@shared/alerts/api";
import { users } from "../accounts/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";

export const alerts = pgTable(
  "alerts",
  {
    id: idColumn(),
    siteId: siteColumn(),
    senderId: uuid().references(() => users.id, { onDelete: "set null" }),
    scope: text({ enum: alertScopes }).notNull(),
    unitId: unitColumn(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.siteId), index().on(table.senderId), index().on(table.unitId), index().on(table.sentAt)],
);

export const alertReceipts = pgTable(
  "alert_receipts",
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The alert's own, repeated here so that one index orders an inbox. */
    sentAt: instantColumn().notNull(),
    unread: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sentAt, table.alertId] }),
    index().on(table.alertId),
    index("alert_receipts_unread")
      .on(table.userId)
      .where(sql`${table.unread}`),
  ],
);
