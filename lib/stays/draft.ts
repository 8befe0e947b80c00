import type { Wire } from "@shared/api/endpoint";
import type { Reservation, staysApi } from "@shared/stays/api";
import { inZone } from "../dates";

type Draft = Wire<typeof staysApi.book, "body">;

const CHECK_OUT_HOUR = 11;

/** A new stay is for a guest at the desk: in from this minute, until tomorrow morning. */
export function draftOf(stay: Reservation | undefined, roomId: string | undefined, zone: string): Draft {
  return {
    guestEmail: stay?.guestEmail ?? "",
    roomUnitId: stay?.roomUnitId ?? roomId ?? "",
    checkIn: stay?.checkIn ?? inZone(zone).startOf("minute").format(),
    checkOut: stay?.checkOut ?? inZone(zone).add(1, "day").hour(CHECK_OUT_HOUR).startOf("hour").format(),
    accessPointIds: stay?.accessPointIds ?? [],
  };
}

/** Only what was edited is sent, so that it does not undo what another desk changed meanwhile. */
export const changesBetween = (before: Draft, after: Draft): Partial<Draft> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => String(value) !== String(before[name as keyof Draft])),
  );
