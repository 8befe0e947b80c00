import { and, eq, gt, gte, inArray, lt, not, sql, type SQL } from "drizzle-orm";
import moment from "moment-timezone";
import { z } from "zod";
import type { Decoded } from "@shared/api/endpoint";
import { storedText } from "@shared/api/fields";
import type { RoomFilter, staysApi } from "@shared/stays/api";
import { PAGE_QUERY_LIMIT, pageOf, readCursor } from "../platform/database/paging";
import { existsForRow, fewIdsOf } from "../platform/database/search";
import type { Db } from "../platform/database/types";
import { findUnits } from "../units";
import { units } from "../units/tables";
import { selectStays, withState } from "./reservations";
import { reservations, stayInForce } from "./tables";

interface Site {
  id: string;
  timezone: string;
}

const sortKey = z.tuple([storedText]);

/** The stays that make a room count as this. */
function staysOfRoomsThatAre(filter: Exclude<RoomFilter, "free">, site: Site, now: Date) {
  const today = moment.tz(now, site.timezone).startOf("day");
  const [dayStart, dayEnd] = [today.toDate(), today.add(1, "day").toDate()];
  const stands = and(not(reservations.cancelled), gt(reservations.checkOut, now));
  return {
    occupied: stayInForce(now),
    arriving: and(stands, gte(reservations.checkIn, dayStart), lt(reservations.checkIn, dayEnd)),
    leaving: and(stands, lt(reservations.checkOut, dayEnd)),
  }[filter];
}

async function roomsThatAre(db: Db, filter: RoomFilter, site: Site, now: Date) {
  const hasStay = (which: SQL | undefined) =>
    existsForRow(
      db
        .select()
        .from(reservations)
        .where(and(eq(reservations.roomUnitId, units.id), which)),
    );
  if (filter === "free") return not(hasStay(stayInForce(now)));
  const stays = staysOfRoomsThatAre(filter, site, now);
  const ofSite = and(eq(reservations.siteId, site.id), stays);
  const roomIds = await fewIdsOf(db.select({ id: reservations.roomUnitId }).from(reservations).where(ofSite));
  return roomIds ? inArray(units.id, roomIds) : hasStay(stays);
}

/** The first two stays of each room that have not ended. */
function comingStays(db: Db, roomIds: string[], now: Date) {
  const coming = db
    .select({
      id: reservations.id,
      rank: sql`row_number() over (partition by ${reservations.roomUnitId} order by ${reservations.checkOut})`.as(
        "rank",
      ),
    })
    .from(reservations)
    .where(and(inArray(reservations.roomUnitId, roomIds), not(reservations.cancelled), gt(reservations.checkOut, now)))
    .as("coming");
  return selectStays(db)
    .innerJoin(coming, and(eq(coming.id, reservations.id), sql`${coming.rank} <= 2`))
    .orderBy(reservations.checkOut);
}

export async function listRooms(db: Db, now: Date, site: Site, query: Decoded<typeof staysApi.rooms, "query">) {
  const rooms = await findUnits(db, {
    siteId: site.id,
    kinds: ["room"],
    search: query.q,
    after: query.cursor ? readCursor(sortKey, query.cursor)[0] : undefined,
    only: query.filter && (await roomsThatAre(db, query.filter, site, now)),
    limit: PAGE_QUERY_LIMIT,
  });
  const page = pageOf(rooms, (room) => [room.sortKey]);
  const rows = await comingStays(
    db,
    page.items.map(({ id }) => id),
    now,
  );
  const stays = rows.map((stay) => withState(stay, now));
  const stayOf = (roomId: string, state: "inStay" | "upcoming") =>
    stays.find((stay) => stay.roomUnitId === roomId && stay.state === state) ?? null;

  return {
    ...page,
    items: page.items.map(({ id, label }) => ({
      id,
      label,
      present: stayOf(id, "inStay"),
      next: stayOf(id, "upcoming"),
    })),
  };
}
