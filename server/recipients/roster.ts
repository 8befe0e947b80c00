import { eq } from "drizzle-orm";
import { users } from "../accounts/tables";
import type { Db } from "../platform/database/types";
import { recipientOrders } from "./tables";

export interface RosterEntry {
  userId: string;
  displayName: string;
  position: number;
  /** Stand-in and guest rows are derived, not stored. */
  source: "own" | "standIn" | "guest";
  /** Their switch. */
  available: boolean;
  inQuietHours: boolean;
}

/** Who rings for a unit at this moment, in order. */
export async function loadRoster(db: Db, unitId: string, _now: Date): Promise<RosterEntry[]> {
  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      position: recipientOrders.position,
      available: recipientOrders.available,
    })
    .from(recipientOrders)
    .innerJoin(users, eq(users.id, recipientOrders.userId))
    .where(eq(recipientOrders.unitId, unitId))
    .orderBy(recipientOrders.position);
  return rows.map((row) => ({ ...row, source: "own", inQuietHours: false }));
}
