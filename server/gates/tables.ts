import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { accessMeans, accessResults } from "@shared/gates/api";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";

export const accessPoints = pgTable(
  "access_points",
  {
    id: idColumn(),
    siteId: siteColumn(),
    name: text().notNull(),
    deviceId: text().notNull(),
    secretHash: text().notNull().unique(),
    /** The device's socket, whose id names the server that holds it. It counts only while `seenAt` is fresh. */
    connectionId: text(),
    seenAt: instantColumn(),
    lastResult: text({ enum: ["ok", "fail"] }),
    lastAt: instantColumn(),
  },
  (table) => [index().on(table.siteId), index().on(table.connectionId)],
);

export type AccessPointRow = typeof accessPoints.$inferSelect;

/** The log outlives the points, places and invitations that it names, so those ids are not foreign keys. */
export const accessEvents = pgTable(
  "access_events",
  {
    id: idColumn(),
    siteId: siteColumn(),
    accessPointId: uuid().notNull(),
    accessPointName: text().notNull(),
    actor: uuid(),
    /** The name is read from the account, and so goes with it. */
    userId: uuid(),
    guestName: text(),
    means: text({ enum: accessMeans }).notNull(),
    /** `pending` from before the command leaves until its result is stored, and for good if the server dies between. */
    result: text({ enum: [...accessResults, "pending"] }).notNull(),
    at: instantColumn().notNull(),
  },
  (table) => [index().on(table.siteId, table.at, table.id), index().on(table.at)],
);
