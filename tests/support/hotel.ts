import { DAY, HOUR } from "@shared/durations";
import { instantIn } from "./manual-clock";
import { addUnit, createSite } from "./scenes";

/** The body of a stay that began an hour ago and lasts a day more, unless `changes` say otherwise. */
export const stayIn = (room, clock, changes = {}) => ({
  roomUnitId: room.id,
  guestEmail: "guest@example.com",
  checkIn: instantIn(clock, -HOUR),
  checkOut: instantIn(clock, DAY),
  accessPointIds: [],
  ...changes,
});

/** A hotel whose manager answers for the front desk, with the rooms 101 and 102. */
export async function hotelOf(server, timezone?) {
  const manager = await server.register("Marta");
  const site = await createSite(manager, "hotel", timezone);
  const desk = await addUnit(manager, site, "Front desk", "serviceUnit");
  const rooms = [await addUnit(manager, site, "101", "room"), await addUnit(manager, site, "102", "room")];
  const fromNow = (ms) => instantIn(server.clock, ms);
  const booking = (fields?) => stayIn(rooms[0], server.clock, fields);
  const book = (fields?) => manager.post(`/sites/${site.id}/reservations`, booking(fields));

  async function checkIn(name = "Gil", fields?) {
    const guest = await server.register(name);
    const stay = await book({ guestEmail: guest.email, ...fields });
    await guest.post("/claims", { code: stay.claimCode });
    return { guest, stay };
  }

  return { manager, site, desk, rooms, fromNow, booking, book, checkIn };
}
