import fc from "fast-check";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { users } from "@/server/accounts/tables";
import { appendRecipient } from "@/server/recipients";
import { recipientOrders } from "@/server/recipients/tables";
import { DAY, HOUR } from "@shared/durations";
import { claimStatus, condominiumOf, inviteTo, listPath, namesOn, statusOf } from "../support/people";
import { addUnit, createSite, homeOf, moveIn } from "../support/scenes";
import { sharedServer } from "../support/test-server";

const server = sharedServer();

const rowPath = (unit, person) => `${listPath(unit)}/${person.id}`;
const statusesOn = async (viewer, unit) => (await viewer.get(listPath(unit))).items.map(({ status }) => status);

/** Accounts that never sign in, which spares hashing a password for each. */
async function padList(unit, count) {
  const { db, clock } = server.platform();
  for (let made = 0; made < count; made += 1) {
    const email = `${crypto.randomUUID()}@example.com`;
    const values = { email, displayName: "Extra", passwordHash: "", createdAt: clock.now() };
    const [user] = await db.insert(users).values(values).returning();
    await appendRecipient(db, unit.id, user.id);
  }
}

describe("the order", () => {
  test("is set whole, and refused unless it names exactly the present recipients", async () => {
    const { unit, people } = await homeOf(server, "Ana", "Ben", "Caio");
    const [ana, ben, caio] = people.map(({ id }) => id);
    const reorder = (userIds) => statusOf(people[0], "PUT", `${listPath(unit)}/order`, { userIds });

    expect(await reorder([caio, ana, ben])).toBe(200);
    for (const wrong of [[], [ana, ben], [ana, ben, ben], [ana, ben, caio, ana], [ana, ben, unit.id]]) {
      expect(await reorder(wrong)).toBe(409);
    }
    expect(await reorder(["Ana"])).toBe(400);
    expect(await namesOn(people[0], unit)).toEqual(["Caio", "Ana", "Ben"]);
  });

  test("promotes the second when the primary is removed, and keeps the last", async () => {
    const { unit, people } = await homeOf(server, "Ana", "Ben");
    const [ana, ben] = people;
    await ana.delete(rowPath(unit, ana));
    expect((await ana.get(listPath(unit))).items).toMatchObject([{ userId: ben.id, position: 1 }]);
    expect(await statusOf(ana, "DELETE", rowPath(unit, ben))).toBe(409);

    await ana.put(rowPath(unit, ana));
    expect(await namesOn(ana, unit)).toEqual(["Ben", "Ana"]);
  });

  test("keeps one of two who are removed at the same moment", async () => {
    const { unit, people } = await homeOf(server, "Ana", "Ben");
    const statuses = await Promise.all(people.map((person) => statusOf(people[0], "DELETE", rowPath(unit, person))));
    expect(statuses.sort()).toEqual([204, 409]);
  });

  test("holds 20, counting invites, and a claim cannot pass that either", async () => {
    const { site, unit, people } = await homeOf(server, "Ana");
    const [ana] = people;
    await padList(unit, 18);
    const invite = await inviteTo(ana, unit);
    const refused = await ana.request("POST", listPath(unit), { email: "late@example.com", role: "recipient" });
    expect(refused.body.error).toMatchObject({ code: "limit_reached", message: expect.stringContaining("20") });

    await padList(unit, 1);
    const ben = await server.register("Ben");
    expect(await claimStatus(ben, invite)).toBe(409);
    const request = await ben.post("/join-requests", { code: site.joinCode });
    const outcome = await ana.post(`/sites/${site.id}/join-requests/approve`, { membershipIds: [request.id] });
    expect(outcome).toEqual({ approved: 0, fullUnits: ["House"] });
    expect(await namesOn(ana, unit)).toHaveLength(20);
  });

  test("is 1..n with one primary after any edits, also when they come at once", async () => {
    const { site, unit, people } = await homeOf(server, "Ana", "Ben", "Caio", "Dana");
    const [ana] = people;
    const edits = {
      remove: (person) => statusOf(ana, "DELETE", rowPath(unit, person)),
      leave: (person) => statusOf(person, "POST", `/sites/${site.id}/leave`),
      switchOff: (person) => statusOf(ana, "PATCH", rowPath(unit, person), { available: false }),
      add: async (person) => claimStatus(person, await inviteTo(ana, unit, "recipient", `${person.id}@example.com`)),
      async promote(person) {
        const others = (await ana.get(listPath(unit))).items
          .map(({ userId }) => userId)
          .filter((id) => id !== person.id);
        return statusOf(ana, "PUT", `${listPath(unit)}/order`, { userIds: [person.id, ...others] });
      },
    };
    const edit = fc
      .tuple(fc.constantFrom(...Object.keys(edits), "add"), fc.nat(people.length - 1))
      .filter(([kind, who]) => !(kind === "leave" && who === 0));

    for (const burst of fc.sample(fc.array(edit, { minLength: 1, maxLength: 4 }), { seed: 411, numRuns: 25 })) {
      const statuses = await Promise.all(burst.map(([kind, who]) => edits[kind](people[who])));
      expect(Math.max(...statuses)).toBeLessThan(500);
      const stored = await server
        .platform()
        .db.select()
        .from(recipientOrders)
        .where(eq(recipientOrders.unitId, unit.id));
      expect(stored.map(({ position }) => position).sort()).toEqual(stored.map((_, index) => index + 1));
      const { items } = await ana.get(listPath(unit));
      expect(items.filter(({ position }) => position === 1)).toHaveLength(1);
    }
  });
});

describe("who may edit", () => {
  test("residents manage their own unit, only managers add residents, and everyone sets their own switch", async () => {
    const { site, flat, marta, rui, nora } = await condominiumOf(server);
    const nextDoor = await addUnit(marta, site, "1B");
    const invite = (role) => ({ email: "new@example.com", role });

    expect(await statusOf(rui, "POST", listPath(flat), invite("resident"))).toBe(403);
    expect(await statusOf(rui, "POST", listPath(nextDoor), invite("recipient"))).toBe(403);
    expect(await statusOf(rui, "GET", listPath(nextDoor))).toBe(403);
    expect(await statusOf(nora, "POST", listPath(flat), invite("recipient"))).toBe(403);
    expect(await statusOf(nora, "PATCH", rowPath(flat, rui), { available: false })).toBe(403);
    expect(await statusOf(nora, "DELETE", rowPath(flat, rui))).toBe(403);
    expect(await statusOf(rui, "PUT", rowPath(flat, marta))).toBe(404);
    expect(await statusOf(nora, "PATCH", rowPath(flat, nora), { available: false })).toBe(200);
  });

  test("the last resident, taken off the list, still lives there and can come back", async () => {
    const { flat, marta, rui } = await condominiumOf(server);
    await marta.delete(rowPath(flat, rui));
    const list = await rui.get(listPath(flat));
    expect(list).toMatchObject({ items: [{ displayName: "Nora" }], unlisted: [{ displayName: "Rui" }] });
    await rui.put(rowPath(flat, rui));
    expect(await namesOn(rui, flat)).toEqual(["Nora", "Rui"]);
  });

  test("a former partner who is removed with the app open loses the ring, the gate and the site at once", async () => {
    const { site, unit, qrCode, people } = await homeOf(server, "Ana");
    const [ana] = people;
    const ben = await server.register("Ben");
    const place = await moveIn(ana, unit, ben);
    const gate = await ana.post(`/sites/${site.id}/access-points`, { name: "Gate", deviceId: "relay" });
    const permissions = [{ feature: "openAccess", accessPointId: gate.id }];
    await ana.put(`/memberships/${place.id}/permissions`, { permissions });
    await ana.put(`${listPath(unit)}/order`, { userIds: [ben.id, ana.id] });
    const [anasPhone, bensPhone, visitor] = await Promise.all([
      ana.connect(),
      ben.connect(),
      server.visit(qrCode.token),
    ]);
    visitor.send({ type: "call.start", unitId: unit.id, requestId: crypto.randomUUID() });
    await bensPhone.next("call.ring");

    await ana.delete(rowPath(unit, ben));
    await bensPhone.next("call.cancelled", { reason: "removed" });
    const { callId } = await anasPhone.next("call.ring");
    bensPhone.send({ type: "gate.open", accessPointId: gate.id });
    await bensPhone.next("error", { code: "forbidden" });
    expect((await ben.get("/me")).memberships).toEqual([]);
    visitor.send({ type: "call.end", callId });
    await anasPhone.next("call.cancelled");
  });
});

describe("derived rows", () => {
  test("a manager stands in until someone claims the unit, and rings by the site's switch", async () => {
    const marta = await server.register("Marta");
    const site = await createSite(marta, "condominium");
    const flat = await addUnit(marta, site, "1A");
    const invite = await inviteTo(marta, flat, "resident", "rui@example.com");
    expect(await marta.get(listPath(flat))).toMatchObject({
      items: [{ userId: marta.id, position: 1, source: "standIn", available: true }],
      invited: [{ email: "rui@example.com", role: "resident" }],
    });
    expect(await statusOf(marta, "DELETE", rowPath(flat, marta))).toBe(409);
    expect((await marta.get(`/sites/${site.id}/availability`)).standIn).toEqual({ available: true });
    expect(await marta.patch(rowPath(flat, marta), { available: false })).toMatchObject({ status: "switchedOff" });
    await marta.put(`/sites/${site.id}/availability`, { available: true });

    await marta.patch(`/sites/${site.id}`, { standInsRing: false });
    expect(await statusesOn(marta, flat)).toEqual(["switchedOff"]);
    const rui = await server.register("Rui");
    await claimStatus(rui, invite);
    expect(await marta.get(listPath(flat))).toMatchObject({ items: [{ displayName: "Rui" }], invited: [] });

    await marta.patch(`/sites/${site.id}`, { standInsRing: true });
    expect((await marta.get(`/sites/${site.id}/availability`)).standIn).toBeNull();
    await rui.delete("/me");
    expect((await marta.get(`/sites/${site.id}/availability`)).standIn).toEqual({ available: true });
  });

  test("a room rings its guest from check-in until check-out", async () => {
    const [desk, guest] = await Promise.all([server.register("Desk"), server.register("Gil")]);
    const site = await createSite(desk, "hotel");
    const room = await addUnit(desk, site, "101", "room");
    const [checkIn, checkOut] = [HOUR, DAY].map((ms) => new Date(server.clock.now().getTime() + ms));
    const stay = { roomUnitId: room.id, guestEmail: guest.email, checkIn, checkOut, accessPointIds: [] };
    const { claimCode } = await desk.post(`/sites/${site.id}/reservations`, stay);
    const place = await guest.post("/claims", { code: claimCode });
    expect(place).toMatchObject({ role: "guest", unitId: room.id, active: false });

    expect(await namesOn(desk, room)).toEqual(["Desk"]);
    await server.clock.set(checkIn);
    expect(await namesOn(desk, room)).toEqual(["Gil"]);
    await server.clock.set(checkOut);
    expect(await namesOn(desk, room)).toEqual(["Desk"]);
  });
});

describe("availability", () => {
  test("the list gives each person's status, and who would ring first", async () => {
    await server.clock.set("2027-07-05T21:30:00Z");
    const { unit, qrCode, people } = await homeOf(server, "Ana", "Ben", "Caio", "Dana");
    const [ana, ben, , dana] = people;
    const [, , danasPhone] = await Promise.all([ana.connect(), ben.connect(), dana.connect()]);
    await ana.patch(rowPath(unit, ana), { available: false });
    await ben.patch(rowPath(unit, ben), { quietHours: [{ weekdays: [1], timeFrom: "22:00", timeTo: "07:00" }] });
    expect(await statusesOn(ana, unit)).toEqual(["switchedOff", "quietHours", "unreachable", "ready"]);
    expect((await ana.get(listPath(unit))).ringsFirst).toBe(dana.id);

    const visitor = await server.visit(qrCode.token);
    visitor.send({ type: "call.start", unitId: unit.id, requestId: crypto.randomUUID() });
    await danasPhone.next("call.ring");
    expect(await ana.get(listPath(unit))).toMatchObject({ ringsFirst: null, items: [{}, {}, {}, { status: "busy" }] });
    await dana.patch(rowPath(unit, dana), { available: false });
    await danasPhone.next("call.cancelled");
  });

  test("one switch sets a person's units in one site, and says where nobody else is on", async () => {
    const { unit: house, people } = await homeOf(server, "Ana", "Ben");
    const [ana, ben] = people;
    const hotel = await createSite(ana, "hotel");
    const desk = await addUnit(ana, hotel, "Desk", "serviceUnit");
    await addUnit(ana, hotel, "Spa", "serviceUnit");
    await moveIn(ana, desk, ben, "recipient");
    const bensPhone = await ben.connect();
    await server.settled();

    expect((await ana.put(`/sites/${hotel.id}/availability`, { available: false })).units).toMatchObject([
      { label: "Desk", available: false, othersOn: true },
      { label: "Spa", available: false, othersOn: false },
    ]);
    await bensPhone.next("changed", { topics: "recipients" });
    expect((await ana.get(listPath(house))).items[0].available).toBe(true);
  });

  test.each([{}, { available: "no" }, { quietHours: [{ weekdays: [0], timeFrom: "1", timeTo: "2" }] }])(
    "%j is refused with a field error",
    async (body) => {
      const { unit, people } = await homeOf(server, "Ana");
      const reply = await people[0].request("PATCH", rowPath(unit, people[0]), body);
      expect(reply.status).toBe(400);
      expect(Object.keys(reply.body.error.fields)).toHaveLength(1);
    },
  );
});
