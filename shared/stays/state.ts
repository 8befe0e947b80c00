export const stayStates = ["upcoming", "inStay", "completed", "cancelled"] as const;
export type StayState = (typeof stayStates)[number];

/** A stay includes its check-in and excludes its check-out. */
export function stayStateAt(stay: { checkIn: Date; checkOut: Date; cancelled: boolean }, now: Date): StayState {
  if (stay.cancelled) return "cancelled";
  if (now >= stay.checkOut) return "completed";
  return now < stay.checkIn ? "upcoming" : "inStay";
}
