import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { roles } from "@shared/sites/types";
import { users } from "../accounts/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";

export const memberships = pgTable(
  "memberships",
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    siteId: siteColumn(),
    /** Null for a manager, and for a guest, whose room is their reservation's. */
    unitId: unitColumn(),
    role: text({ enum: roles }).notNull(),
    /** False while a join request awaits approval. */
    active: boolean().notNull(),
    since: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.siteId, table.role), index().on(table.unitId)],
);
