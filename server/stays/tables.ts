import { and, gt, lte, not, sql, type SQL } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { memberships } from "../people/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";

/** The constraint `reservations_no_overlap`, which Drizzle cannot express, is in a hand-written migration. */
export const reservations = pgTable(
  "reservations",
  {
    id: idColumn(),
    siteId: siteColumn(),
    roomUnitId: unitColumn().notNull(),
    guestEmail: text().notNull(),
    /** The guest's membership, once the stay is claimed. */
    membershipId: uuid()
      .unique()
      .references(() => memberships.id, { onDelete: "set null" }),
    checkIn: instantColumn().notNull(),
    checkOut: instantColumn().notNull(),
    /** When the guest changed rooms during the stay. The present room is theirs only from then. */
    movedAt: instantColumn(),
    accessPointIds: uuid().array().notNull(),
    cancelled: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.siteId, table.checkOut, table.id),
    index("reservations_claimed_index")
      .on(table.siteId, table.checkOut, table.id)
      .where(sql`membership_id is not null`),
    index().on(table.roomUnitId, table.checkOut, table.id),
    index().on(table.checkIn),
    index().on(table.checkOut),
  ],
);

/** `inStay`, as a filter. */
export const stayInForce = (now: Date | SQL) =>
  and(not(reservations.cancelled), lte(reservations.checkIn, now), gt(reservations.checkOut, now));
