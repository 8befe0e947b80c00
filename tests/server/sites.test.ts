import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY, HOUR } from "@shared/durations";
import { addUnit, createSite, homeOf, moveIn } from "../support/scenes";
import { sharedServer } from "../support/test-server";
import { allLabels } from "../support/units";

const server = sharedServer();

async function managed(type) {
  const manager = await server.register("Mara");
  return { manager, site: await createSite(manager, type) };
}

describe("a site", () => {
  test("starts with its maker as manager, a join code and 30 days of plus", async () => {
    const { manager, site } = await managed("condominium");
    expect(site).toMatchObject({ joinCode: expect.stringMatching(/^\w{8}$/), subscriptionId: expect.any(String) });
    const { memberships, standings } = await manager.get("/me");
    expect(memberships).toMatchObject([{ siteId: site.id, role: "manager", active: true }]);
    const renewsAt = new Date(server.clock.now().getTime() + 30 * DAY).toISOString();
    expect(standings[0].subscription).toMatchObject({ plan: "plus", renewsAt });
  });

  test.each([
    ["name", " "],
    ["name", "a\u0000b"],
    ["type", "castle"],
    ["timezone", "Mars/Olympus"],
    ["timezone", "+01:00"],
    ["timezone", "constructor"],
    ["timezone", "__proto__"],
  ])("is refused with %s %j", async (field, value) => {
    const person = await server.register();
    const reply = await person.request("POST", "/sites", { name: "A", type: "home", timezone: "UTC", [field]: value });
    expect(reply).toMatchObject({ status: 400, body: { error: { fields: { [field]: expect.any(String) } } } });
    expect((await person.get("/me")).memberships).toEqual([]);
  });

  test("changes its name, zone, stand-in switch and join code, but never its type", async () => {
    const { manager, site } = await managed("condominium");
    const changes = { name: "Oak Court", timezone: "Asia/Tokyo", standInsRing: false };
    expect(await manager.patch(`/sites/${site.id}`, { ...changes, type: "hotel" })).toEqual({ ...site, ...changes });
    expect(await manager.patch(`/sites/${site.id}`, {})).toEqual({ ...site, ...changes });
    expect((await manager.post(`/sites/${site.id}/join-code`)).joinCode).not.toBe(site.joinCode);
  });

  test("takes its members, links and calls with it when deleted", async () => {
    const { site, unit, qrCode, people } = await homeOf(server, "Ana", "Ben");
    const [phone, visitor] = [await people[1].connect(), await server.visit(qrCode.token)];
    visitor.send({ type: "call.start", unitId: unit.id, requestId: crypto.randomUUID() });
    const { callId } = await phone.next("call.ring");
    await people[0].delete(`/sites/${site.id}`);
    await phone.next("call.cancelled", { callId });
    await visitor.closed;
    expect((await people[1].get("/me")).memberships).toEqual([]);
    expect((await server.request("GET", `/visit/${qrCode.token}`)).status).toBe(410);
  });
});

describe("a unit", () => {
  test.each([
    ["home", "residence", false],
    ["condominium", "serviceUnit", false],
    ["condominium", "residence", true],
  ])("in a %s, a new %s has only a stand-in: %s", async (type, kind, standInOnly) => {
    const { manager, site } = await managed(type);
    const unit = await addUnit(manager, site, "One", kind);
    expect((await manager.get(`/sites/${site.id}/units`)).items).toEqual([{ ...unit, standInOnly }]);
    expect((await manager.get(`/units/${unit.id}/recipients`)).items).toMatchObject([{ userId: manager.id }]);
  });

  test("cannot be a room outside a hotel, or share its label", async () => {
    const { manager, site } = await managed("condominium");
    const [, other] = [await addUnit(manager, site, "Flat 1"), await addUnit(manager, site, "Flat 2")];
    const add = (body) => manager.request("POST", `/sites/${site.id}/units`, body);
    expect((await add({ label: "101", kind: "room" })).body.error.fields).toHaveProperty("kind");
    const taken = { status: 409, body: { error: { fields: { label: "That name is already in use" } } } };
    expect(await add({ label: " FLAT  1" })).toMatchObject(taken);
    expect(await manager.request("PATCH", `/units/${other.id}`, { label: "flat 1" })).toMatchObject(taken);
  });

  test("is renamed by a manager alone, and paused by its resident too", async () => {
    const { manager, site } = await managed("condominium");
    const [unit, resident] = [await addUnit(manager, site, "1"), await server.register()];
    await addUnit(manager, site, "2");
    await moveIn(manager, unit, resident);
    expect((await resident.request("PATCH", `/units/${unit.id}`, { label: "Mine" })).status).toBe(403);
    await resident.patch(`/units/${unit.id}`, { qrCallsPaused: true });
    await manager.patch(`/units/${unit.id}`, { label: "10" });
    expect(await resident.get(`/units/${unit.id}`)).toMatchObject({ label: "10", qrCallsPaused: true });
    expect(await allLabels(manager, site)).toEqual(["2", "10"]);
  });

  test("stops its ring and its links when deleted", async () => {
    const { site, unit, qrCode, people } = await homeOf(server, "Ana");
    const siteCode = await people[0].post(`/sites/${site.id}/qr-codes`);
    const phone = await people[0].connect();
    const [caller, bystander] = [await server.visit(siteCode.token), await server.visit(qrCode.token)];
    caller.send({ type: "call.start", unitId: unit.id, requestId: crypto.randomUUID() });
    const { callId } = await phone.next("call.ring");
    await people[0].delete(`/units/${unit.id}`);
    await phone.next("call.cancelled", { callId });
    await caller.next("call.state", { state: "missed" });
    await bystander.closed;
    expect(await allLabels(people[0], site)).toEqual([]);
  });

  test("is kept while it is a room with a present or coming stay", async () => {
    const { manager, site } = await managed("hotel");
    const room = await addUnit(manager, site, "101", "room");
    const stay = await book(manager, room, 5 * HOUR);
    expect((await manager.request("DELETE", `/units/${room.id}`)).status).toBe(409);
    await manager.post(`/reservations/${stay.id}/cancel`);
    expect((await manager.request("DELETE", `/units/${room.id}`)).status).toBe(204);
  });
});

function book(manager, room, startsInMs) {
  const [checkIn, checkOut] = [0, DAY].map((ms) => new Date(server.clock.now().getTime() + startsInMs + ms));
  const stay = { roomUnitId: room.id, guestEmail: "guest@example.com", checkIn, checkOut, accessPointIds: [] };
  return manager.post(`/sites/${room.siteId}/reservations`, stay);
}

describe("the unit list", () => {
  test("pages in natural order with service units first, and searches whatever the case and accents", async () => {
    const { manager, site } = await managed("condominium");
    const flats = Array.from({ length: 120 }, (_, index) => `Flat ${index + 1}`);
    const others = ["São João 2B", "100% Cotton"];
    await manager.post(`/sites/${site.id}/units/import`, ["label", ...others, ...flats.toReversed()].join("\n"));
    await addUnit(manager, site, "Zelador", "serviceUnit");
    expect(await allLabels(manager, site)).toEqual(["Zelador", "100% Cotton", ...flats, "São João 2B"]);
    expect(await allLabels(manager, site, { q: "2b JOAO" })).toEqual(["São João 2B"]);
    expect(await allLabels(manager, site, { q: "lat 12" })).toEqual(["Flat 12", "Flat 112", "Flat 120"]);
    expect(await allLabels(manager, site, { q: "flat" })).toEqual(flats);
    expect(await allLabels(manager, site, { q: "%" })).toEqual(["100% Cotton"]);
    expect(await allLabels(manager, site, { q: "\\" })).toEqual([]);
    expect(await allLabels(manager, site, { kind: "serviceUnit" })).toEqual(["Zelador"]);
    expect((await manager.request("GET", `/sites/${site.id}/units?cursor=nonsense`)).status).toBe(400);
  });

  test("finds exactly the labels that hold a word, however short and in whatever script", async () => {
    const { manager, site } = await managed("condominium");
    const word = (maxLength) => fc.string({ unit: fc.constantFrom(..."ab1%_.\\王小🏠"), minLength: 1, maxLength });
    const labels = [...new Set(fc.sample(word(6), { seed: 1, numRuns: 45 }))];
    await manager.post(`/sites/${site.id}/units/import`, ["label", ...labels].join("\n"));
    await fc.assert(
      fc.asyncProperty(word(4), async (q) => {
        const holding = labels.filter((label) => label.includes(q));
        expect((await allLabels(manager, site, { q })).sort()).toEqual(holding.sort());
      }),
      { seed: 2, numRuns: 40 },
    );
  });

  test("shows a resident labels only, and a guest service units only", async () => {
    const { manager, site } = await managed("hotel");
    const desk = await addUnit(manager, site, "Front desk", "serviceUnit");
    const [flat, room] = [await addUnit(manager, site, "Lodge"), await addUnit(manager, site, "101", "room")];
    const [resident, guest] = [await server.register(), await server.register()];
    await moveIn(manager, flat, resident);
    await guest.post("/claims", { code: (await book(manager, room, -HOUR)).claimCode });
    const plain = ({ id, siteId, label, kind }) => ({ id, siteId, label, kind });
    expect((await resident.get(`/sites/${site.id}/units`)).items).toEqual([desk, flat].map(plain));
    expect(await allLabels(guest, site)).toEqual(["Front desk"]);
    expect(await allLabels(guest, site, { kind: "room" })).toEqual([]);
  });
});

describe("a QR code", () => {
  test("revokes its own predecessor, on open sockets too, and no other code", async () => {
    const { site, unit, qrCode, people } = await homeOf(server, "Ana");
    const siteCode = await people[0].post(`/sites/${site.id}/qr-codes`);
    const visitor = await server.visit(qrCode.token);
    const next = await people[0].post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
    await visitor.next("error", { message: "This link is no longer valid" });
    await visitor.closed;
    const statusOf = async ({ token }) => (await server.request("GET", `/visit/${token}`)).status;
    expect(await Promise.all([qrCode, next, siteCode].map(statusOf))).toEqual([410, 200, 200]);
  });

  test("made five times at once leaves one that works", async () => {
    const { manager, site } = await managed("home");
    await Promise.all([1, 2, 3, 4, 5].map(() => manager.post(`/sites/${site.id}/qr-codes`)));
    expect((await manager.get(`/sites/${site.id}/qr-codes`)).items).toHaveLength(1);
  });

  test("is made for printing only where missing, and never for another site's unit", async () => {
    const [{ site, unit, qrCode, people }, neighbours] = [await homeOf(server, "Ana"), await homeOf(server, "Nia")];
    const cottage = await addUnit(people[0], site, "Cottage");
    const batch = (unitIds) => people[0].request("POST", `/sites/${site.id}/qr-codes/batch`, { unitIds });
    const { items } = (await batch([unit.id, cottage.id])).body;
    expect(items).toEqual(expect.arrayContaining([qrCode, expect.objectContaining({ unitId: cottage.id })]));
    expect((await batch([neighbours.unit.id])).status).toBe(400);
    const foreign = await people[0].request("POST", `/sites/${site.id}/qr-codes`, { unitId: neighbours.unit.id });
    expect(foreign.status).toBe(404);
  });
});
