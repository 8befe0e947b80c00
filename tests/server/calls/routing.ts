import { expect, test } from "vitest";
import { HOUR, SECOND } from "@shared/durations";
import { dial, doorstepOf, from, pickUp, storyOf } from "../../support/calls";
import { addUnit, homeOf } from "../../support/scenes";

export function routingTests(server) {
  test("rings in order: a turn times out, a decline moves on, and the answer is told to all", async () => {
    const { unit, site, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben", "Cy");
    const [ana, ben, cy] = phones;
    const { callId, ...first } = await dial(visitor, unit, { callerName: "Unit 4B" });
    expect(first).toMatchObject({ state: "ringing", progress: "calling", media: "video" });
    const ring = await ana.next("call.ring");
    expect(ring).toMatchObject({ callId, remainingMs: 25_000, preview: true, iceServers: [] });
    expect(ring.caller).toEqual({ kind: "visitorWeb", label: "Visitor", claimedName: "Unit 4B" });
    await visitor.next("call.leg", { legId: ring.legId, open: true });

    await server.clock.advance(25 * SECOND - 1);
    await ben.flush();
    expect(ben.all("call.ring")).toEqual([]);
    await server.clock.advance(1);
    await ana.next("call.cancelled", { reason: "timeout" });
    await visitor.next("call.leg", { legId: ring.legId, open: false });
    await visitor.next("call.state", { progress: "next" });
    await ben.next("call.ring");
    ben.send({ type: "call.decline", callId });
    await ben.next("call.cancelled", { reason: "declined" });

    const { legId } = await pickUp(cy);
    await visitor.next("call.state", { state: "answered", legId });
    await ana.next("call.state", { state: "answered", answeredBy: people[2].id, answeredByName: "Cy" });
    cy.send({ type: "call.end", callId });
    await Promise.all([visitor, ...phones].map((socket) => socket.next("call.state", { state: "ended" })));

    expect(JSON.stringify(visitor.all("call.state"))).not.toMatch(/Cy|answeredBy|declined/);
    expect(await storyOf(people[0], callId)).toEqual(["Ana timeout", "Ben declined", "Cy answered"]);
    const { items } = await people[0].get(`/sites/${site.id}/calls`);
    expect(items).toMatchObject([
      { id: callId, from: "visitorWeb", state: "ended", answeredBy: people[2].id, attemptIndex: 2 },
    ]);
  });

  test("a call that everyone declines is declined, and reads as missed to the caller", async () => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana", "Ben");
    const { callId } = await dial(visitor, unit);
    for (const phone of phones) {
      await phone.next("call.ring");
      phone.send({ type: "call.decline", callId });
    }
    await visitor.next("call.state", { state: "missed" });
    for (const phone of phones) await phone.next("call.state", { state: "declined" });
  });

  test("a decline that is late, repeated or out of turn costs nobody their turn", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben", "Cy");
    const [ana, , cy] = phones;
    const { callId } = await dial(visitor, unit);
    for (const phone of [cy, ana, ana, cy]) {
      phone.send({ type: "call.decline", callId, forEveryone: phone === cy });
      await phone.flush();
    }
    cy.send({ type: "call.answer", callId });
    await cy.next("error", { code: "forbidden" });
    expect(await storyOf(people[0], callId)).toEqual(["Ana declined", "Ben ringing"]);
  });

  test("those switched off, in quiet hours or out of reach are skipped; with nobody left it is missed at once", async () => {
    const { unit, site, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben", "Cy");
    const [ana, ben] = people;
    await ana.patch(`/units/${unit.id}/recipients/${ana.id}`, { available: false });
    const quietHours = [{ weekdays: [1, 2, 3, 4, 5, 6, 7], timeFrom: "00:00", timeTo: "24:00" }];
    await ben.patch(`/units/${unit.id}/recipients/${ben.id}`, { quietHours });
    await phones[2].close();
    await server.settled();
    await server.clock.advance(30 * SECOND);

    const { callId, state } = await dial(visitor, unit);
    expect(state).toBe("missed");
    for (const phone of phones.slice(0, 2)) await phone.next("call.state", { state: "missed" });
    expect(await storyOf(ana, callId)).toEqual(["Ana switchedOff", "Ben quietHours", "Cy unreachable"]);
    for (const person of people) {
      expect(await person.get(`/sites/${site.id}/calls/summary`)).toEqual({ unseenMissed: 1, holding: 0 });
    }
  });

  test("removal and the switch stop a ring at once, and a new order passes nobody over", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben", "Cy", "Di");
    const [ana, ben, cy, di] = people;
    const reorder = (...order) => ana.put(`/units/${unit.id}/recipients/order`, { userIds: order.map(({ id }) => id) });
    const { callId } = await dial(visitor, unit);
    await reorder(di, ana, cy, ben);
    await ana.patch(`/units/${unit.id}/recipients/${ana.id}`, { available: false });
    await phones[0].next("call.cancelled", { reason: "removed" });
    await phones[3].next("call.ring");
    await ana.patch(`/units/${unit.id}/recipients/${ana.id}`, { available: true });
    await ana.delete(`/units/${unit.id}/recipients/${di.id}`);
    await phones[3].next("call.cancelled", { reason: "removed" });
    await phones[2].next("call.ring");
    await server.clock.advance(25 * SECOND);
    await server.clock.advance(25 * SECOND);
    await visitor.next("call.state", { state: "missed" });

    expect(await storyOf(ana, callId)).toEqual(["Ana removed", "Di removed", "Cy timeout", "Ben timeout"]);
    await phones[3].flush();
    expect(phones[3].all("call.state")).toEqual([]);
  });

  test("signing out of the last device passes the turn at once; losing its connection does not", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben", "Cy");
    const { callId } = await dial(visitor, unit);
    await people[0].post("/auth/logout");
    const { legId } = await phones[1].next("call.ring");
    await phones[1].close();
    await visitor.next("call.leg", { legId, open: false });
    expect(await storyOf(people[2], callId)).toEqual(["Ana removed", "Ben ringing"]);
  });

  test("while one talks the next rings; with nobody else, callers hold and are served in order of arrival", async () => {
    const { unit, site, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
    const [ana, ben] = phones;
    const [second, third, fourth] = [await anotherVisitor(), await anotherVisitor(), await anotherVisitor()];
    const talking = await dial(visitor, unit);
    await pickUp(ana);
    const passed = await dial(second, unit);
    await pickUp(ben);
    expect(await storyOf(people[0], passed.callId)).toEqual(["Ana busy", "Ben answered"]);

    const [earlier, later] = [await dial(third, unit), await dial(fourth, unit)];
    expect([earlier.progress, later.progress]).toEqual(["holding", "holding"]);
    expect(await people[1].get(`/sites/${site.id}/calls/summary`)).toMatchObject({ holding: 2 });
    visitor.send({ type: "call.end", callId: talking.callId });
    const newcomer = await dial(visitor, unit);
    expect(newcomer.progress).toBe("holding");
    expect(await pickUp(ana)).toMatchObject({ callId: earlier.callId });
    await third.next("call.state", { progress: "calling" });

    ben.send({ type: "call.end", callId: passed.callId });
    expect(await pickUp(ben)).toMatchObject({ callId: later.callId });
    await server.clock.advance(60 * SECOND);
    await visitor.next("call.state", { callId: newcomer.callId, state: "missed" });
    expect(await people[0].get(`/calls/${newcomer.callId}`)).toMatchObject({ endReason: "holdExpired" });
  });

  test("two units that share a recipient, called in the same instant, ring that person once", async () => {
    const { site, unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    const annex = await addUnit(people[0], site, "Annex");
    const other = await server.visit((await people[0].post(`/sites/${site.id}/qr-codes`, { unitId: annex.id })).token);
    const states = await Promise.all([dial(visitor, unit), dial(other, annex)]);
    expect(states.map(({ progress }) => progress).sort()).toEqual(["calling", "holding"]);
    await phones[0].flush();
    expect(phones[0].all("call.ring")).toHaveLength(1);

    phones[0].send({ type: "call.decline", callId: phones[0].all("call.ring")[0].callId });
    await phones[0].next("call.ring", { callId: states.find(({ progress }) => progress === "holding").callId });
  });

  test("Decline for everyone ends the call and keeps that address from the unit for an hour", async () => {
    const { unit, site, people, phones, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
    const { callId } = await dial(await anotherVisitor(from("2001:db8:1:2::1")), unit);
    phones[0].send({ type: "call.decline", callId, forEveryone: true });
    await phones[1].next("call.state", { state: "declined" });

    const sameNetwork = await anotherVisitor(from("2001:db8:1:2::99"));
    expect(await dial(sameNetwork, unit)).toMatchObject({ state: "missed" });
    expect(await people[1].get(`/sites/${site.id}/calls/summary`)).toMatchObject({ unseenMissed: 1 });
    await phones[1].flush();
    expect(phones[1].all("call.ring")).toEqual([]);
    expect(await dial(await anotherVisitor(from("198.51.100.7")), unit)).toMatchObject({ state: "ringing" });
    await server.clock.advance(HOUR);
    await server.clock.advance(25 * SECOND);
    expect(await dial(sameNetwork, unit)).toMatchObject({ state: "ringing" });
  });

  test("a unit that pauses QR calls is still rung by an invitation", async () => {
    const { unit, site, people, phones, visitor } = await doorstepOf(server, "Ana");
    const [ana] = people;
    const gate = await ana.post(`/sites/${site.id}/access-points`, { name: "Gate", deviceId: "relay-1" });
    const today = server.clock.now().toISOString().slice(0, 10);
    const { token } = await ana.post(`/units/${unit.id}/invitations`, {
      ...{ guestName: "Plumber", kind: "visitor", startDate: today, endDate: "2030-01-01" },
      ...{ weekdays: [1, 2, 3, 4, 5, 6, 7], timeFrom: "00:00", timeTo: "24:00", accessPointIds: [gate.id] },
    });
    await ana.patch(`/units/${unit.id}`, { qrCallsPaused: true });

    const { callId, state } = await dial(visitor, unit);
    expect(state).toBe("missed");
    expect(await ana.get(`/calls/${callId}`)).toMatchObject({ endReason: "qrCallsPaused", timeline: [] });
    await dial(await server.visit(token), unit);
    expect((await phones[0].next("call.ring")).caller).toEqual({ kind: "visitorWeb", label: "Plumber" });
  });

  test("a link calls only the units that it reaches", async () => {
    const { site, people, visitor } = await doorstepOf(server, "Ana");
    const annex = await addUnit(people[0], site, "Annex");
    const elsewhere = await homeOf(server, "Zoe");
    for (const [unitId, code] of [
      [annex.id, "forbidden"],
      [elsewhere.unit.id, "forbidden"],
      [site.id, "not_found"],
    ]) {
      visitor.send({ type: "call.start", unitId, requestId: site.id });
      await visitor.next("error", { code, requestId: site.id });
    }
    expect((await people[0].get(`/sites/${site.id}/calls`)).items).toEqual([]);
  });
}
