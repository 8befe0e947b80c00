import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { violates } from "@/server/platform/database/errors";
import { reservations } from "@/server/stays/tables";
import { DAY, HOUR, SECOND } from "@shared/durations";
import { hotelOf } from "../support/hotel";
import { sharedServer } from "../support/test-server";

const server = sharedServer();

const roomOf = async (guest) => (await guest.get("/me")).standings[0]?.places[0].unit.label;

describe("booking", () => {
  it("refuses an overlap, names the stay in the way, and lets stays meet end to end", async () => {
    const { manager, site, booking, book, fromNow } = await hotelOf(server, "Asia/Tokyo");
    const days = (from, to) => ({ checkIn: fromNow(from * DAY), checkOut: fromNow(to * DAY) });
    await book({ checkIn: "2031-05-01T15:00:00+09:00", checkOut: "2031-05-05T11:00:00+09:00" });
    const enclosing = booking({ checkIn: "2031-04-30T00:00:00Z", checkOut: "2031-05-09T00:00:00Z" });
    const refused = await manager.request("POST", `/sites/${site.id}/reservations`, enclosing);
    expect(refused.status).toBe(409);
    expect(refused.body.error.fields.roomUnitId).toBe(
      "This overlaps the stay of guest@example.com in 101, from 1 May 15:00 to 5 May 11:00",
    );

    await book(days(1, 2));
    expect((await book(days(2, 3))).state).toBe("upcoming");
  });

  it("gives a room to exactly one of several desks that book it at once", async () => {
    const { manager, site, booking } = await hotelOf(server);
    const attempt = () => manager.request("POST", `/sites/${site.id}/reservations`, booking());
    const replies = await Promise.all([attempt(), attempt(), attempt(), attempt()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  it("has the database itself refuse an overlap", async () => {
    const { site, book } = await hotelOf(server);
    const { roomUnitId, checkIn, checkOut } = await book();
    const twin = { siteId: site.id, roomUnitId, guestEmail: "", accessPointIds: [] };
    const error = await server.database.db
      .insert(reservations)
      .values({ ...twin, checkIn: new Date(checkIn), checkOut: new Date(checkOut) })
      .catch((failure) => failure);
    expect(violates(error, "reservations_no_overlap")).toBe(true);
  });

  it("names the field that is wrong, and stores nothing", async () => {
    const { manager, site, desk, booking, fromNow } = await hotelOf(server);
    const elsewhere = await hotelOf(server);
    const wrong = [
      ["checkOut", fromNow(-HOUR)],
      ["checkIn", "next Tuesday"],
      ["roomUnitId", desk.id],
      ["roomUnitId", elsewhere.rooms[0].id],
      ["accessPointIds", [desk.id]],
    ];
    for (const [field, value] of wrong) {
      const { status, body } = await manager.request(
        "POST",
        `/sites/${site.id}/reservations`,
        booking({ [field]: value }),
      );
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    }
    expect((await manager.get(`/sites/${site.id}/reservations`)).items).toEqual([]);
  });
});

describe("a stay", () => {
  it("holds from its check-in until just before its check-out, and tells the guest's open app", async () => {
    const { manager, checkIn, fromNow } = await hotelOf(server);
    const { guest, stay } = await checkIn("Gil", { checkIn: fromNow(HOUR), checkOut: fromNow(2 * HOUR) });
    await server.settled();
    const socket = await guest.connect();
    const seen = async () => [(await manager.get(`/reservations/${stay.id}`)).state, await roomOf(guest)];

    await server.clock.advance(HOUR - 1);
    expect(await seen()).toEqual(["upcoming", undefined]);
    await server.clock.advance(1);
    expect(await seen()).toEqual(["inStay", "101"]);
    await server.clock.advance(10 * SECOND);
    await socket.next("changed", { topics: "me" });
    await server.clock.advance(HOUR - 10 * SECOND - 1);
    expect(await seen()).toEqual(["inStay", "101"]);
    await server.clock.advance(1);
    expect(await seen()).toEqual(["completed", undefined]);

    const [own] = (await guest.get("/me/stays")).items;
    const page = await server.get(`/visit/${own.visitorPageUrl.split("/").at(-1)}`);
    expect(page.units.map(({ label }) => label)).toEqual(["Front desk"]);
  });

  it("moves to a room whose last guest left this morning, and calls follow at once", async () => {
    const { manager, rooms, book, checkIn, fromNow } = await hotelOf(server);
    await book({ roomUnitId: rooms[1].id, checkIn: fromNow(-DAY), checkOut: fromNow(-HOUR / 2) });
    const { guest, stay } = await checkIn();
    const rungIn = async (room) =>
      (await manager.get(`/units/${room.id}/recipients`)).items.map(({ userId }) => userId);

    await manager.patch(`/reservations/${stay.id}`, { roomUnitId: rooms[1].id });
    expect(await roomOf(guest)).toBe("102");
    expect([await rungIn(rooms[0]), await rungIn(rooms[1])]).toEqual([[manager.id], [guest.id]]);
    expect((await book({ checkIn: fromNow(0) })).roomLabel).toBe("101");
  });

  it("is extended with its code still good, unless the next stay is in the way", async () => {
    const { manager, book, fromNow } = await hotelOf(server);
    const stay = await book();
    await book({ checkIn: fromNow(3 * DAY), checkOut: fromNow(4 * DAY) });
    const extend = (days) => manager.request("PATCH", `/reservations/${stay.id}`, { checkOut: fromNow(days * DAY) });
    expect([(await extend(3.5)).status, (await extend(3)).status]).toEqual([409, 200]);

    await server.clock.advance(2 * DAY);
    const guest = await server.register();
    expect(await guest.post("/claims", { code: stay.claimCode })).toMatchObject({ role: "guest", active: true });
  });

  it("is not given to someone who merely registers with the guest's email", async () => {
    const { book } = await hotelOf(server);
    await book({ guestEmail: "expected@example.com" });
    const impostor = await server.register("Mallory", "expected@example.com");
    expect((await impostor.get("/me")).memberships).toEqual([]);
    expect((await impostor.get("/me/stays")).items).toEqual([]);
  });

  it("leaves its old guest when it changes guest, and keeps them when saved unchanged", async () => {
    const { manager, checkIn } = await hotelOf(server);
    const { guest, stay } = await checkIn();
    const setGuest = (guestEmail) => manager.patch(`/reservations/${stay.id}`, { guestEmail });
    expect(await setGuest(guest.email.toUpperCase())).toMatchObject({ guestUserId: guest.id, guestName: "Gil" });

    const { claimCode, guestUserId } = await setGuest("other@example.com");
    expect([guestUserId, (await guest.get("/me")).memberships]).toEqual([null, []]);
    const other = await server.register();
    await other.post("/claims", { code: claimCode });
    expect(await roomOf(other)).toBe("101");
  });

  it.each([
    ["cancel", "cancelled"],
    ["check-out", "completed"],
  ])("ends at once on %s, which frees the room and kills its code", async (action, state) => {
    const { manager, book, checkIn, rooms, fromNow } = await hotelOf(server);
    const { guest, stay } = await checkIn();
    expect((await manager.post(`/reservations/${stay.id}/${action}`)).state).toBe(state);
    expect(await roomOf(guest)).toBeUndefined();
    expect((await book({ checkIn: fromNow(0) })).state).toBe("inStay");

    const unclaimed = await book({ roomUnitId: rooms[1].id });
    await manager.post(`/reservations/${unclaimed.id}/${action}`);
    expect((await guest.request("POST", "/claims", { code: unclaimed.claimCode })).status).toBe(410);
  });
});

describe("the desk", () => {
  it("checks an early guest in once the room is free, in the very minute that the last one left", async () => {
    await server.clock.set("2028-03-01T12:00:40Z");
    const { manager, book, checkIn, fromNow } = await hotelOf(server);
    const leaving = await book({ checkOut: fromNow(HOUR) });
    const { guest, stay } = await checkIn("Gil", { checkIn: fromNow(3 * HOUR) });
    const admit = () => manager.request("POST", `/reservations/${stay.id}/check-in`);
    expect(await admit()).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringMatching(/overlaps/) } },
    });

    expect((await manager.post(`/reservations/${leaving.id}/check-out`)).checkOut).toBe("2028-03-01T12:00:00.000Z");
    expect((await admit()).body).toMatchObject({ state: "inStay", checkIn: "2028-03-01T12:00:00.000Z" });
    expect(await roomOf(guest)).toBe("101");
    expect((await admit()).status).toBe(409);
  });

  it("finds a stay by its guest's name or email, in its own hotel alone", async () => {
    const { manager, site, rooms, book, checkIn, fromNow } = await hotelOf(server);
    await (await hotelOf(server)).checkIn("Inês Moreau");
    await checkIn("Inês Moreau", { guestEmail: "agency@example.com" });
    await book({ roomUnitId: rooms[1].id, guestEmail: "moreau@example.com", checkOut: fromNow(2 * DAY) });
    const roomsFor = async (q) =>
      (await manager.get(`/sites/${site.id}/reservations?q=${q}`)).items.map(({ roomLabel }) => roomLabel);
    expect(await Promise.all(["MOREAU", "ines", "agency", "%25"].map(roomsFor))).toEqual([
      ["102", "101"],
      ["101"],
      ["101"],
      [],
    ]);

    await server.platform().db.execute(sql`
      insert into users (email, display_name, password_hash, created_at)
      select n || '@elsewhere.example', 'Inês', '', now() from generate_series(1, 300) n`);
    expect(await roomsFor("ines")).toEqual(["101"]);
    expect((await manager.get(`/sites/${site.id}/people?q=ines`)).items).toEqual([]);
  });
});

it("lists rooms by who is in, arriving and leaving on the site's own day", async () => {
  // 20:00 in Auckland, where the day ends 4 hours later and UTC's ends in 16.
  await server.clock.set("2028-06-10T08:00:00Z");
  const { manager, site, rooms, book, fromNow } = await hotelOf(server, "Pacific/Auckland");
  await book({ guestEmail: "leaving@example.com", checkIn: fromNow(-2 * DAY), checkOut: fromNow(HOUR) });
  await book({ guestEmail: "tomorrow@example.com", checkIn: fromNow(5 * HOUR) });
  await book({ roomUnitId: rooms[1].id, checkIn: fromNow(3 * HOUR) });
  const list = async (query = "") => (await manager.get(`/sites/${site.id}/rooms${query}`)).items;

  expect((await list())[0]).toMatchObject({
    present: { guestEmail: "leaving@example.com" },
    next: { guestEmail: "tomorrow@example.com" },
  });
  const expected = { occupied: ["101"], free: ["102"], arriving: ["102"], leaving: ["101"] };
  for (const [filter, labels] of Object.entries(expected)) {
    expect((await list(`?filter=${filter}`)).map(({ label }) => label)).toEqual(labels);
  }
});

it("a filter that hundreds of rooms pass gives the first of them, in order", async () => {
  const { manager, site, fromNow } = await hotelOf(server);
  const numbers = Array.from({ length: 620 }, (_, index) => index + 1000);
  await manager.post(`/sites/${site.id}/units/import`, ["label", ...numbers].join("\n"));
  await server.platform().db.execute(sql`
    insert into reservations (site_id, room_unit_id, guest_email, check_in, check_out, access_point_ids)
    select site_id, id, 'guest@example.com', ${fromNow(-HOUR)}, ${fromNow(DAY)}, '{}'
    from units where site_id = ${site.id} and label ~ '^...[02468]$'`);
  const firstThree = async (filter) =>
    (await manager.get(`/sites/${site.id}/rooms?filter=${filter}`)).items.slice(0, 3).map(({ label }) => label);
  expect(await firstThree("occupied")).toEqual(["1000", "1002", "1004"]);
  expect(await firstThree("free")).toEqual(["101", "102", "1001"]);
});
