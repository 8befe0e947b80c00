import type { Wire } from "@shared/api/endpoint";
import type { Reservation, staysApi } from "@shared/stays/api";
import { inZone } from "../dates";

type Draft = Wire<typeof staysApi.book, "body">;

const CHECK_OUT_HOUR = 11;
/** Whoever arrives before this hour has come for the night that is under way. */
const NIGHT_ENDS_HOUR = 5;

/** The date of the evening with which a guest's first night begins. */
const firstEvening = (zone: string, checkIn?: string) => {
  const arrival = inZone(zone, checkIn);
  return arrival.subtract(arrival.hour() < NIGHT_ENDS_HOUR ? 1 : 0, "day").startOf("day");
};

export const nightsOf = ({ checkIn, checkOut }: Pick<Draft, "checkIn" | "checkOut">, zone: string) =>
  Math.round(inZone(zone, checkOut).startOf("day").diff(firstEvening(zone, checkIn), "days", true));

/** A new stay is for a guest at the desk: in from this minute, for one night. */
export function draftOf(stay: Reservation | undefined, roomId: string | undefined, zone: string): Draft {
  return {
    guestEmail: stay?.guestEmail ?? "",
    roomUnitId: stay?.roomUnitId ?? roomId ?? "",
    checkIn: stay?.checkIn ?? inZone(zone).startOf("minute").format(),
    checkOut: stay?.checkOut ?? firstEvening(zone).add(1, "day").hour(CHECK_OUT_HOUR).format(),
    accessPointIds: stay?.accessPointIds ?? [],
  };
}

/** Only what was edited is sent, so that it does not undo what another desk changed meanwhile. */
export const changesBetween = (before: Draft, after: Draft): Partial<Draft> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => String(value) !== String(before[name as keyof Draft])),
  );
