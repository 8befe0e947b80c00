import type { Reservation, Room, RoomFilter } from "@shared/stays/api";
import { formatDateTime, inZone } from "../dates";
import { i18n } from "../i18n";

export const guestOf = ({ guestName, guestEmail }: Reservation) =>
  guestName ?? (guestEmail || i18n.t("stays:formerGuest"));

export const periodOf = ({ checkIn, checkOut }: Reservation, zone: string) =>
  i18n.t("stays:period", { from: formatDateTime(checkIn, zone), to: formatDateTime(checkOut, zone) });

export function statusOfRoom({ present, next }: Room, zone: string): RoomFilter {
  const isToday = (instant: string) => inZone(zone, instant).isSame(inZone(zone), "day");
  if (present) return isToday(present.checkOut) ? "leaving" : "occupied";
  return next && isToday(next.checkIn) ? "arriving" : "free";
}

export function describeRoom({ present, next }: Room, zone: string) {
  const lines = [
    present && i18n.t("stays:rooms.present", { guest: guestOf(present), time: formatDateTime(present.checkOut, zone) }),
    next && i18n.t("stays:rooms.next", { guest: guestOf(next), time: formatDateTime(next.checkIn, zone) }),
  ];
  return lines.filter(Boolean).join("\n") || i18n.t("stays:rooms.nothingBooked");
}
