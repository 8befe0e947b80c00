import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { DAY, SECOND } from "@shared/durations";
import { dial, doorstepOf, pickUp, storyOf } from "../../support/calls";
import { hotelOf } from "../../support/hotel";
import { PASSWORD } from "../../support/rest-client";
import { addUnit, createSite, moveIn } from "../../support/scenes";

async function condominiumOf(server) {
  const [manager, ana, ben] = await Promise.all(["Marta", "Ana", "Ben"].map((name) => server.register(name)));
  const site = await createSite(manager, "condominium");
  const [flatA, flatB] = [await addUnit(manager, site, "1A"), await addUnit(manager, site, "2B")];
  await moveIn(manager, flatA, ana);
  await moveIn(manager, flatB, ben);
  return { site, manager, ana, ben, flatA, flatB, anaPhone: await ana.connect(), benPhone: await ben.connect() };
}

function refusalOf(socket, unit) {
  socket.send({ type: "call.start", unitId: unit.id, requestId: randomUUID() });
  return socket.next("error");
}

export function memberTests(server) {
  test("a resident calls a neighbour under their unit's label, and is busy meanwhile", async () => {
    const { ana, flatA, flatB, anaPhone, benPhone } = await condominiumOf(server);
    const own = await dial(anaPhone, flatA);
    expect([own.state, await storyOf(ana, own.callId)]).toEqual(["missed", ["Ana caller"]]);

    await dial(anaPhone, flatB, { callerName: "The police" });
    const { caller, media } = await pickUp(benPhone);
    expect([caller, media]).toEqual([{ kind: "resident", label: "1A · Ana" }, "video"]);
    expect(await refusalOf(anaPhone, flatA)).toMatchObject({ code: "conflict" });
    expect(anaPhone.all("call.ring")).toEqual([]);
  });

  test("a caller whose app restarts is told of their call, on that device alone, and is free once they end it", async () => {
    const { ana, flatB, anaPhone, benPhone } = await condominiumOf(server);
    const { callId, requestId } = await dial(anaPhone, flatB);
    await pickUp(benPhone);
    const [tablet, restarted] = [await (await ana.anotherDevice()).connect(), await ana.connect()];
    await restarted.next("call.current", { callId, requestId });
    restarted.send({ type: "call.end", callId });
    expect(await dial(restarted, flatB)).toMatchObject({ state: "ringing", progress: "calling" });
    await tablet.flush();
    expect(tablet.all("call.current")).toEqual([]);
  });

  test("a guest calls the desk and no room; staff call a room, and can call a missed one back", async () => {
    const { manager, site, desk, rooms, checkIn } = await hotelOf(server);
    const [staff, guest] = [await manager.connect(), await (await checkIn("Gil")).guest.connect()];
    expect(await refusalOf(guest, rooms[1])).toMatchObject({ code: "forbidden" });
    await dial(guest, desk);
    expect((await staff.next("call.ring")).caller).toEqual({ kind: "guest", label: "101 · Gil" });
    await server.clock.advance(25 * SECOND);

    const [missed] = (await manager.get(`/sites/${site.id}/calls?filter=missed`)).items;
    expect(missed.callBackUnit).toEqual({ id: rooms[0].id, label: "101" });
    await dial(staff, missed.callBackUnit);
    expect((await pickUp(guest)).caller).toEqual({ kind: "staff", label: "Front desk" });
  });

  test("with the subscription expired, the app cannot call but a visitor still rings", async () => {
    const { site, manager, flatB, anaPhone, benPhone } = await condominiumOf(server);
    await server.clock.advance(38 * DAY);
    expect(await refusalOf(anaPhone, flatB)).toMatchObject({ code: "upgrade_required" });
    await dial(await server.visit((await manager.post(`/sites/${site.id}/qr-codes`, {})).token), flatB);
    await pickUp(benPhone);
  });

  test("history: a unit's members see its calls since they came, and a caller sees no decline", async () => {
    const { site, manager, ana, ben, flatB, anaPhone, benPhone } = await condominiumOf(server);
    const list = async (reader, filter = "all") => (await reader.get(`/sites/${site.id}/calls?filter=${filter}`)).items;
    const { callId } = await dial(anaPhone, flatB);
    benPhone.send({ type: "call.decline", callId });
    await anaPhone.next("call.state", { state: "missed" });
    await server.clock.advance(SECOND);
    const newcomer = await server.register("Nia");
    await moveIn(manager, flatB, newcomer);

    expect(await list(ben, "missed")).toMatchObject([
      { state: "declined", outgoing: false, callBackUnit: { label: "1A" } },
    ]);
    expect(await list(ana, "outgoing")).toMatchObject([
      { state: "missed", outgoing: true, callBackUnit: { label: "2B" } },
    ]);
    expect(await ana.get(`/calls/${callId}`)).toMatchObject({ timeline: null, endReason: null });
    expect([await list(ana, "missed"), await list(ben, "answered"), await list(newcomer)]).toEqual([[], [], []]);
    expect((await newcomer.request("GET", `/calls/${callId}`)).status).toBe(403);
    expect(await storyOf(manager, callId)).toEqual(["Ben declined"]);

    expect(await ben.get(`/sites/${site.id}/calls/summary`)).toMatchObject({ unseenMissed: 1 });
    await ben.post(`/sites/${site.id}/calls/seen`);
    expect(await ben.get(`/sites/${site.id}/calls/summary`)).toMatchObject({ unseenMissed: 0 });
  });

  test("history is paged newest first, and pruned after a year", async () => {
    const { site, ana, flatA, anaPhone } = await condominiumOf(server);
    const made = [];
    while (made.length < 52) made.unshift((await dial(anaPhone, flatA)).callId);
    const first = await ana.get(`/sites/${site.id}/calls`);
    const second = await ana.get(`/sites/${site.id}/calls?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made);
    expect(second.nextCursor).toBeNull();

    for (const days of [200, 166]) {
      expect((await ana.get(`/sites/${site.id}/calls`)).items).toHaveLength(50);
      await server.clock.advance(days * DAY);
    }
    expect((await ana.get(`/sites/${site.id}/calls`)).items).toEqual([]);
  });

  test("deleted accounts leave their call and take their names from the history", async () => {
    const { manager, ana, ben, flatB, anaPhone, benPhone } = await condominiumOf(server);
    const { callId } = await dial(anaPhone, flatB);
    await pickUp(benPhone);
    await ben.delete("/me");
    await anaPhone.next("call.state", { state: "ended" });
    await ana.delete("/me");
    const call = await manager.get(`/calls/${callId}`);
    expect(call).toMatchObject({ caller: { label: "1A" }, answeredBy: null, timeline: [{ displayName: null }] });
    expect(JSON.stringify(call)).not.toMatch(/Ana|Ben/);
  });

  const revocations = {
    "they are removed": ({ unit, people: [ana, ben] }) => ana.delete(`/units/${unit.id}/recipients/${ben.id}`),
    "they sign out": ({ people }) => people[1].post("/auth/logout"),
    "their password is changed": async ({ people }) =>
      (await people[1].anotherDevice()).put("/me/password", {
        currentPassword: PASSWORD,
        newPassword: `new ${PASSWORD}`,
      }),
    "the unit is deleted": ({ unit, people }) => people[0].delete(`/units/${unit.id}`),
  };

  test.each(Object.keys(revocations))("someone's call ends at once when %s, and they ring no more", async (name) => {
    const scene = await doorstepOf(server, "Ana", "Ben");
    const { unit, people, phones, visitor } = scene;
    await people[0].patch(`/units/${unit.id}/recipients/${people[0].id}`, { available: false });
    await dial(visitor, unit);
    await pickUp(phones[1]);
    await revocations[name](scene);
    if (name === "the unit is deleted") return void (await phones[1].next("call.state", { state: "ended" }));
    await visitor.next("call.state", { state: "ended" });
    expect(await dial(visitor, unit)).toMatchObject({ state: "missed" });
  });

  test.each([
    [
      "its QR code is replaced",
      ({ site, unit, people }) => people[0].post(`/sites/${site.id}/qr-codes`, { unitId: unit.id }),
    ],
    ["its site is deleted", ({ site, people }) => people[0].delete(`/sites/${site.id}`)],
  ])("a ring stops at once when %s", async (_, revoke) => {
    const scene = await doorstepOf(server, "Ana");
    await dial(scene.visitor, scene.unit);
    await revoke(scene);
    await scene.phones[0].next("call.cancelled");
    await scene.visitor.closed;
  });

  test("a guest's call ends when their stay is cancelled", async () => {
    const { manager, desk, checkIn } = await hotelOf(server);
    const { guest, stay } = await checkIn();
    const staff = await manager.connect();
    await dial(await guest.connect(), desk);
    await pickUp(staff);
    await manager.post(`/reservations/${stay.id}/cancel`);
    await staff.next("call.state", { state: "ended" });
  });
}
