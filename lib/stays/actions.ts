import { DAY } from "@shared/durations";
import type { EditedReservation, Reservation } from "@shared/stays/api";

export type StayAction = "checkIn" | "checkOut" | "reissueClaim" | "cancel";

/** What the desk can do about a stay now. Taking access away needs no plan. */
export function actionsOn({ state, checkIn }: Reservation, paid: boolean): StayAction[] {
  if (state === "completed" || state === "cancelled") return [];
  const offered: [StayAction, boolean][] = [
    ["checkIn", paid && state === "upcoming" && Date.parse(checkIn) - Date.now() < DAY],
    ["checkOut", state === "inStay"],
    ["reissueClaim", paid],
    ["cancel", true],
  ];
  return offered.filter(([, isOffered]) => isOffered).map(([action]) => action);
}

/** The new code, if the change made one. */
export const claimOf = ({ claimCode, claimUrl, mailed = false }: EditedReservation) =>
  claimCode && claimUrl ? { claimCode, claimUrl, mailed } : undefined;
