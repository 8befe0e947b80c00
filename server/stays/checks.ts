import { and, eq, gt, lt, ne, not, sql } from "drizzle-orm";
import moment from "moment-timezone";
import { CHECK_OUT_TOO_EARLY } from "@shared/stays/api";
import type { Db } from "../platform/database/types";
import { fieldRefusal } from "../platform/errors";
import { unitIsListed, units } from "../units/tables";
import { selectStays, type StoredStay } from "./reservations";
import { reservations } from "./tables";

interface Site {
  id: string;
  timezone: string;
}

type Occupancy = Pick<StoredStay, "roomUnitId" | "checkIn" | "checkOut"> & { id?: string; movedAt?: Date | null };

const roomHeldFrom = sql`greatest(${reservations.checkIn}, ${reservations.movedAt})`;

/** Locks the room until the transaction ends, so the second of two desks is told whose stay is in the way. */
export async function demandFreeRoom(tx: Db, site: Site, { id, roomUnitId, checkIn, checkOut, movedAt }: Occupancy) {
  if (checkOut <= checkIn) throw fieldRefusal("checkOut", CHECK_OUT_TOO_EARLY);
  const [room] = await tx
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.id, roomUnitId), eq(units.siteId, site.id), eq(units.kind, "room"), unitIsListed))
    .for("no key update");
  if (!room) throw fieldRefusal("roomUnitId", "Choose one of this hotel's rooms");

  const [other] = await selectStays(tx)
    .where(
      and(
        eq(reservations.roomUnitId, roomUnitId),
        not(reservations.cancelled),
        gt(reservations.checkOut, movedAt && movedAt > checkIn ? movedAt : checkIn),
        lt(roomHeldFrom, checkOut.toISOString()),
        id ? ne(reservations.id, id) : undefined,
      ),
    )
    .orderBy(reservations.checkOut)
    .limit(1);
  if (!other) return;

  const [from, to] = [other.checkIn, other.checkOut].map((at) => moment.tz(at, site.timezone).format("D MMM HH:mm"));
  const guest = other.guestName ?? (other.guestEmail || "another guest");
  const message = `This overlaps the stay of ${guest} in ${other.roomLabel}, from ${from} to ${to}`;
  throw fieldRefusal("roomUnitId", message, "conflict");
}
