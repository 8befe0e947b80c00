import { boolean, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { invitationKinds } from "@shared/invitations/api";
import { memberships } from "../people/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";

export const invitations = pgTable(
  "invitations",
  {
    id: idColumn(),
    siteId: siteColumn(),
    unitId: unitColumn().notNull(),
    /** The place by which its creator made it. The invitation goes when that does. */
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: "cascade" }),
    guestName: text().notNull(),
    kind: text({ enum: invitationKinds }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    weekdays: integer().array().notNull(),
    timeFrom: text().notNull(),
    timeTo: text().notNull(),
    accessPointIds: uuid().array().notNull(),
    token: text().notNull().unique(),
    revoked: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.siteId, table.createdAt, table.id),
    index().on(table.endDate),
    index().on(table.unitId),
    index().on(table.membershipId),
  ],
);
