import { eq, sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, unique, uniqueIndex, uuid, type PgColumn } from "drizzle-orm/pg-core";
import { roles } from "@shared/sites/types";
import { users } from "../accounts/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { reservations } from "../stays/tables";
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
    /** Rises with each new membership, so it says who is the longest-serving manager. */
    seniority: integer().generatedAlwaysAsIdentity(),
    /** A manager's own switch for the units where they stand in. */
    standsIn: boolean().notNull().default(true),
  },
  (table) => [
    unique("memberships_one_per_unit").on(table.userId, table.unitId),
    uniqueIndex("memberships_one_as_manager")
      .on(table.siteId, table.userId)
      .where(sql`${table.role} = 'manager'`),
    index().on(table.siteId, table.role),
    index("memberships_requests")
      .on(table.siteId, table.since)
      .where(sql`not ${table.active}`),
    index().on(table.unitId),
  ],
);

export const managersOf = (siteId: string | PgColumn) =>
  sql`(${eq(memberships.siteId, siteId)} and ${memberships.role} = 'manager')`;

/** An offer of a place. Claiming it deletes it. */
export const claims = pgTable(
  "claims",
  {
    id: idColumn(),
    codeHash: text().notNull().unique(),
    siteId: siteColumn(),
    unitId: unitColumn(),
    reservationId: uuid().references(() => reservations.id, { onDelete: "cascade" }),
    role: text({ enum: roles }).notNull(),
    /** Where it was sent. It proves nothing, and is never compared with the claimant's. */
    email: text(),
    makerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Does not bind a stay's claim, which lasts until the stay's present check-out. */
    expiresAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.siteId, table.expiresAt, table.id),
    index().on(table.unitId),
    index().on(table.reservationId),
    index().on(table.makerId),
  ],
);
