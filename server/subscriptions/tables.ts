import { pgTable, text } from "drizzle-orm/pg-core";
import { plans } from "@shared/subscriptions/plans";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";

/** Every site has one from its first moment. Its status is worked out from the clock when read. */
export const subscriptions = pgTable("subscriptions", {
  id: idColumn(),
  siteId: siteColumn().unique(),
  plan: text({ enum: plans }).notNull(),
  renewsAt: instantColumn().notNull(),
});
