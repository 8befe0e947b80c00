import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { accessPoints } from "../gates/tables";
import { memberships } from "../people/tables";
import { siteColumn } from "../sites/tables";

/** `manage` is not stored: it goes with the manager role. */
export const permissions = pgTable(
  "permissions",
  {
    siteId: siteColumn(),
    /** Null grants it to all of the site's residents. */
    membershipId: uuid().references(() => memberships.id, { onDelete: "cascade" }),
    feature: text({ enum: ["openAccess", "alerts", "invitations"] }).notNull(),
    accessPointId: uuid().references(() => accessPoints.id, { onDelete: "cascade" }),
  },
  (table) => [
    unique("permissions_unique")
      .on(table.siteId, table.membershipId, table.feature, table.accessPointId)
      .nullsNotDistinct(),
    index().on(table.membershipId),
  ],
);
