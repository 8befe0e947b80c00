import { and, eq, gt, sql } from "drizzle-orm";
import { limits } from "@shared/limits";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { recipientOrders } from "./tables";

// Whatever writes here runs inside a site change, whose lock keeps the positions at 1..n.

export const unitIsFull = () =>
  new Refusal("limit_reached", `A unit can have at most ${limits.recipientsPerUnit} recipients`);

export const rowOf = (unitId: string, userId: string) =>
  and(eq(recipientOrders.unitId, unitId), eq(recipientOrders.userId, userId));

export async function listedUserIds(db: Db, unitId: string) {
  const rows = await db
    .select({ userId: recipientOrders.userId })
    .from(recipientOrders)
    .where(eq(recipientOrders.unitId, unitId));
  return rows.map(({ userId }) => userId);
}

/** False when the list is full. Someone who is already on it keeps their position. */
export async function appendRecipient(db: Db, unitId: string, userId: string) {
  const listed = await listedUserIds(db, unitId);
  if (listed.includes(userId)) return true;
  if (listed.length >= limits.recipientsPerUnit) return false;
  await db.insert(recipientOrders).values({ unitId, userId, position: listed.length + 1 });
  return true;
}

/** Those behind move up. */
export async function dropRecipient(db: Db, unitId: string, userId: string) {
  const [dropped] = await db.delete(recipientOrders).where(rowOf(unitId, userId)).returning();
  if (!dropped) return;
  await db
    .update(recipientOrders)
    .set({ position: sql`${recipientOrders.position} - 1` })
    .where(and(eq(recipientOrders.unitId, unitId), gt(recipientOrders.position, dropped.position)));
}

export async function setOrder(db: Db, unitId: string, userIds: string[]) {
  await db
    .update(recipientOrders)
    .set({ position: sql`array_position(${sql.param(userIds)}::uuid[], ${recipientOrders.userId})` })
    .where(eq(recipientOrders.unitId, unitId));
}
