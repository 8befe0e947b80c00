import { eq, getTableColumns } from "drizzle-orm";
import { stayStateAt } from "@shared/stays/state";
import { users } from "../accounts/tables";
import { memberships } from "../people/tables";
import type { Db } from "../platform/database/types";
import { found } from "../platform/errors";
import { units } from "../units/tables";
import { reservations } from "./tables";

export type StoredStay = typeof reservations.$inferSelect;

const stayColumns = {
  ...getTableColumns(reservations),
  roomLabel: units.label,
  guestUserId: users.id,
  guestName: users.displayName,
};

/** Reservations with their room's label and their guest's name. */
export const selectStays = (db: Db) =>
  db
    .select(stayColumns)
    .from(reservations)
    .innerJoin(units, eq(units.id, reservations.roomUnitId))
    .leftJoin(memberships, eq(memberships.id, reservations.membershipId))
    .leftJoin(users, eq(users.id, memberships.userId));

export const withState = <Stay extends StoredStay>(stay: Stay, now: Date) => ({
  ...stay,
  state: stayStateAt(stay, now),
});

export async function loadStay(db: Db, now: Date, reservationId: string) {
  const [stay] = await selectStays(db).where(eq(reservations.id, reservationId));
  return withState(found(stay, "reservation"), now);
}

export type Stay = Awaited<ReturnType<typeof loadStay>>;
