import { DAY, HOUR } from "@shared/durations";
import { addUnit, createSite } from "./scenes";

/** A hotel whose manager answers for the front desk, with the rooms 101 and 102. */
export async function hotelOf(server, timezone?) {
  const manager = await server.register("Marta");
  const site = await createSite(manager, "hotel", timezone);
  const desk = await addUnit(manager, site, "Front desk", "serviceUnit");
  const rooms = [await addUnit(manager, site, "101", "room"), await addUnit(manager, site, "102", "room")];
  const fromNow = (ms) => new Date(server.clock.now().getTime() + ms).toISOString();

  /** A stay in 101 that began an hour ago and lasts a day more, but for what `fields` says. */
  const booking = (fields = {}) => ({
    roomUnitId: rooms[0].id,
    guestEmail: "guest@example.com",
    checkIn: fromNow(-HOUR),
    checkOut: fromNow(DAY),
    accessPointIds: [],
    ...fields,
  });
  const book = (fields?) => manager.post(`/sites/${site.id}/reservations`, booking(fields));

  async function checkIn(name = "Gil", fields?) {
    const guest = await server.register(name);
    const stay = await book({ guestEmail: guest.email, ...fields });
    await guest.post("/claims", { code: stay.claimCode });
    return { guest, stay };
  }

  return { manager, site, desk, rooms, fromNow, booking, book, checkIn };
}
