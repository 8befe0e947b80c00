import { describe, expect, it } from "vitest";
import { DAY } from "@shared/durations";
import { hotelOf } from "../support/hotel";
import { addUnit, createSite, homeOf, moveIn } from "../support/scenes";
import { sharedServer, startTestServer } from "../support/test-server";

const pushed = [];
const push = { reachesClosedApps: false, send: async (tokens, message) => void pushed.push({ tokens, message }) };
const server = sharedServer({ push });

const notice = { title: "Water off", body: "From 9 to 11.\nSorry." };
const inboxOf = async (person) => (await person.get("/alerts")).items;

async function building() {
  const [manager, ana, ben, cris] = await Promise.all(
    ["Max", "Ana", "Ben", "Cris"].map((name) => server.register(name)),
  );
  const site = await createSite(manager, "condominium");
  const [flat, other] = [await addUnit(manager, site, "1A"), await addUnit(manager, site, "1B")];
  const membership = await moveIn(manager, flat, ana);
  await moveIn(manager, flat, ben, "recipient");
  await moveIn(manager, other, cris);
  const send = (sender, fields) => sender.request("POST", `/sites/${site.id}/alerts`, { ...notice, ...fields });
  return { manager, ana, ben, cris, site, flat, other, membership, send };
}

describe("alerts", () => {
  it("reach the whole site live, by push and in the inbox, from a manager alone", async () => {
    const { manager, ana, ben, send } = await building();
    await ben.put("/me/push-token", { token: "bens-phone" });
    const socket = await ana.connect();
    expect((await send(ana, { scope: "site" })).status).toBe(403);

    const { status, body } = await send(manager, { scope: "site" });
    expect([status, body.recipientCount]).toEqual([201, 3]);
    expect((await socket.next("alert")).alert).toMatchObject({ ...notice, id: body.id, senderName: "Max" });
    await server.settled();
    expect(pushed.at(-1)).toMatchObject({ tokens: ["bens-phone"], message: { kind: "alert", title: notice.title } });

    expect(await ana.get("/alerts/unread")).toEqual({ count: 1 });
    await ana.post("/alerts/read", { upTo: body.sentAt });
    expect(await inboxOf(ana)).toMatchObject([{ ...notice, unread: false }]);
    expect(await ben.get("/alerts/unread")).toEqual({ count: 1 });
  });

  it("reach one's own unit, with the permission", async () => {
    const { manager, ana, ben, cris, flat, other, membership, send } = await building();
    expect((await send(ana, { scope: "unit", unitId: flat.id })).status).toBe(403);
    await manager.put(`/memberships/${membership.id}/permissions`, { permissions: [{ feature: "alerts" }] });
    expect((await send(ana, { scope: "unit", unitId: other.id })).status).toBe(403);
    expect((await send(ana, { scope: "unit", unitId: flat.id })).status).toBe(201);
    expect((await Promise.all([ben, cris, manager].map(inboxOf))).map(({ length }) => length)).toEqual([1, 0, 0]);
  });

  it("reach only the people chosen, who must be in the scope", async () => {
    const { manager, ana, ben, cris, site, flat, send } = await building();
    const { items } = await manager.get(`/sites/${site.id}/alert-recipients?unitId=${flat.id}`);
    expect(items.map(({ displayName }) => displayName)).toEqual(["Ana", "Ben"]);

    const refused = await send(manager, { scope: "unit", unitId: flat.id, recipientIds: [ana.id, cris.id] });
    expect(refused.body.error.fields).toHaveProperty("recipientIds");
    await send(manager, { scope: "site", recipientIds: [cris.id] });
    expect((await Promise.all([ana, ben, cris].map(inboxOf))).map(({ length }) => length)).toEqual([0, 0, 1]);
  });

  it("reach a hotel's guests only during their stay", async () => {
    const { manager, site, rooms, checkIn, fromNow } = await hotelOf(server);
    const present = await checkIn();
    const coming = await checkIn("Later", { roomUnitId: rooms[1].id, checkIn: fromNow(DAY / 2) });
    await manager.post(`/sites/${site.id}/alerts`, { ...notice, scope: "site" });
    expect([(await inboxOf(present.guest)).length, (await inboxOf(coming.guest)).length]).toEqual([1, 0]);
  });

  it("hold a title of 80 and a body of 500 characters, and no more", async () => {
    const { manager, send } = await building();
    const sized = (title, body) => send(manager, { scope: "site", title: "t".repeat(title), body: "b".repeat(body) });
    expect((await sized(80, 500)).status).toBe(201);
    expect(Object.keys((await sized(81, 501)).body.error.fields)).toEqual(["title", "body"]);
  });
});

describe("a subscription", () => {
  it("runs 30 days of plus and 7 of grace, then expires, each to the millisecond", async () => {
    const { manager, site, send } = await building();
    const seen = async () => [
      (await manager.get(`/sites/${site.id}/subscription`)).status,
      (await send(manager, { scope: "site" })).status,
    ];
    const steps = [
      [30 * DAY - 1, ["active", 201]],
      [1, ["grace", 201]],
      [7 * DAY - 1, ["grace", 201]],
      [1, ["expired", 402]],
    ];
    for (const [ms, expected] of steps) {
      await server.clock.advance(ms);
      expect(await seen()).toEqual(expected);
    }
  });

  it("unlocks what its plan names, and is bought by managers alone", async () => {
    const { manager, ana, site, send } = await building();
    const buy = (buyer, plan) => buyer.request("POST", `/sites/${site.id}/subscription/purchases`, { plan });
    expect((await buy(ana, "plus")).status).toBe(403);
    expect((await buy(manager, "basic")).body.features).toEqual(["gates", "invitations"]);
    expect((await send(manager, { scope: "site" })).status).toBe(402);
    await buy(manager, "plus");
    expect((await send(manager, { scope: "site" })).status).toBe(201);
  });

  it("stops bookings once expired, but not cancelling one", async () => {
    const { manager, site, book, booking, fromNow } = await hotelOf(server);
    const stay = await book({ checkOut: fromNow(60 * DAY) });
    await server.clock.advance(37 * DAY);
    expect((await manager.request("POST", `/sites/${site.id}/reservations`, booking())).status).toBe(402);
    expect((await manager.post(`/reservations/${stay.id}/cancel`)).state).toBe("cancelled");
  });

  it("cannot be bought when billing is manual", async () => {
    const manual = await startTestServer({ env: { BILLING: "manual" }, database: server.database });
    const { site, people } = await homeOf(manual, "Ana");
    const reply = await people[0].request("POST", `/sites/${site.id}/subscription/purchases`, { plan: "plus" });
    await manual.stop();
    expect(reply.status).toBe(403);
  });
});
