import { expect, test } from "vitest";
import { MINUTE, SECOND } from "@shared/durations";
import { dial, doorstepOf, from, pickUp, storyOf } from "../../support/calls";

export function deviceTests(server) {
  /** Closes a socket and waits until the server has dealt with that. */
  async function drop(socket) {
    await socket.close();
    await server.settled();
  }

  test("of a phone and a tablet that answer together, one is connected and the other is told so", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    const devices = [phones[0], await (await people[0].anotherDevice()).connect()];
    const { callId } = await dial(visitor, unit);
    const rings = await Promise.all(devices.map((device) => device.next("call.ring")));
    for (const device of devices) device.send({ type: "call.answer", callId });

    const { legId } = await visitor.next("call.state", { state: "answered" });
    const won = rings.findIndex((ring) => ring.legId === legId);
    const [winner, loser] = [devices[won], devices[1 - won]];
    await winner.next("call.state", { state: "answered", legId });
    await loser.next("call.cancelled", { reason: "answered_elsewhere", answeredBy: people[0].id });
    await visitor.next("call.leg", { legId: rings[1 - won].legId, open: false });
    loser.send({ type: "call.end", callId });
    await loser.flush();
    expect(loser.all("call.state")).toEqual([]);
    expect(await people[0].get(`/calls/${callId}`)).toMatchObject({ state: "answered" });
  });

  test("an answer at the very moment the turn passes has one winner", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana", "Ben");
    const stories = new Set();
    const passTurn = () => server.clock.advance(25 * SECOND);
    const races = [
      (answer) => answer().then(passTurn),
      (answer) => Promise.all([answer(), passTurn()]),
      (answer) => Promise.all([answer(), server.get("/health").then(passTurn)]),
      (answer) => passTurn().then(answer),
    ];
    for (const race of races) {
      const { callId } = await dial(visitor, unit);
      await race(() => {
        phones[0].send({ type: "call.answer", callId });
        return phones[0].flush();
      });
      const story = (await storyOf(people[0], callId)).join();
      if (story === "Ana answered") await phones[0].next("call.state", { callId, state: "answered" });
      else await phones[0].next("call.cancelled", { callId, reason: "timeout" });
      stories.add(story);
      visitor.send({ type: "call.end", callId });
      await visitor.flush();
    }
    expect([...stories].sort()).toEqual(["Ana answered", "Ana timeout,Ben ringing"]);
  });

  test("an answer after the visitor has left gets Call ended; hanging up twice ends a call once", async () => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana");
    const [ana] = phones;
    const left = await dial(visitor, unit);
    visitor.send({ type: "call.end", callId: left.callId });
    await ana.next("call.ring");
    await ana.next("call.cancelled", { reason: "ended" });
    ana.send({ type: "call.answer", callId: left.callId });
    await ana.next("call.cancelled", { reason: "ended" });

    const { callId } = await dial(visitor, unit);
    await pickUp(ana);
    for (const socket of [ana, visitor, ana, visitor]) socket.send({ type: "call.end", callId });
    for (const socket of [ana, visitor, ana]) await socket.flush();
    for (const socket of [ana, visitor]) {
      expect(socket.all("call.state").filter(({ state }) => state === "ended")).toHaveLength(1);
      expect(socket.all("error")).toEqual([]);
    }
  });

  test("a device that connects mid-turn rings for the time left, and after the turn finds only a missed call", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    const [ana] = people;
    await drop(phones[0]);
    await server.clock.advance(29 * SECOND);
    const { callId } = await dial(visitor, unit);
    await server.clock.advance(20 * SECOND);
    const back = await ana.connect();
    const { legId } = await back.next("call.ring", { callId, remainingMs: 5000 });
    await visitor.next("call.leg", { legId, open: true });
    expect(await ana.get(`/calls/${callId}`)).toMatchObject({ ringsMe: true });

    await server.clock.advance(2 * MINUTE);
    const late = await ana.connect();
    await late.flush();
    expect(late.all("call.ring")).toEqual([]);
    expect(await ana.get(`/calls/${callId}`)).toMatchObject({ ringsMe: false, state: "missed" });
  });

  test("a double tap, on one socket or two, is one call and one ring", async () => {
    const { unit, site, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const twin = await anotherVisitor();
    const requestId = site.id;
    const states = await Promise.all([visitor, visitor, twin].map((socket) => dial(socket, unit, { requestId })));
    expect(new Set(states.map(({ callId }) => callId)).size).toBe(1);
    await phones[0].flush();
    expect(phones[0].all("call.ring")).toHaveLength(1);
    expect((await people[0].get(`/sites/${site.id}/calls`)).items).toHaveLength(1);
  });

  test("a visitor's reload gives the same call new legs, while it rings and once connected", async () => {
    const { unit, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const [ana] = phones;
    const { callId, start } = await dial(visitor, unit);
    const first = await ana.next("call.ring");
    await drop(visitor);
    await ana.next("call.peer", { connected: false });
    await server.clock.advance(9 * SECOND);

    const reloaded = await anotherVisitor();
    expect(await dial(reloaded, unit, { ...start, fresh: true })).toMatchObject({ callId, state: "ringing" });
    await ana.next("call.peer", { connected: true });
    const second = await pickUp(ana);
    expect(second.legId).not.toBe(first.legId);
    await reloaded.next("call.leg", { legId: second.legId, open: true });

    const again = await anotherVisitor();
    const { legId } = await dial(again, unit, { ...start, fresh: true });
    expect(legId).not.toBe(second.legId);
    await again.next("call.leg", { legId, open: true });
    expect(await ana.next("call.state", { legId })).toMatchObject({ state: "answered", iceServers: [] });
    again.send({ type: "call.end", callId });
    await again.next("call.state", { state: "ended" });
    expect(await dial(await anotherVisitor(), unit, start)).toMatchObject({ callId, state: "ended" });
  });

  test("a page whose call is taken up in a copy of it is told so, and can no longer end it", async () => {
    const { unit, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const { callId, start } = await dial(visitor, unit);
    const copy = await anotherVisitor();
    await dial(copy, unit, { ...start, fresh: true });
    await visitor.next("call.moved", { callId });
    visitor.send({ type: "call.end", callId });
    await visitor.flush();
    copy.send(start);
    await copy.next("call.state", { state: "ringing" });
    expect([copy.all("call.moved"), phones[0].all("call.cancelled")]).toEqual([[], []]);
  });

  test("a phone that changes network resumes its leg, and the caller restarts ICE", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    const { callId } = await dial(visitor, unit);
    const { legId } = await pickUp(phones[0]);
    await drop(phones[0]);
    await visitor.next("call.peer", { connected: false });
    // Her access token expires meanwhile.
    await server.clock.advance(20 * MINUTE);

    const back = await people[0].connect();
    await back.next("call.state", { state: "answered", legId });
    back.send({ type: "call.resume", callId, legId });
    await visitor.next("call.leg", { legId, restart: true });
    await visitor.next("call.peer", { connected: true });
    visitor.send({ type: "call.signal", callId, legId, description: { type: "offer", sdp: "v=0" } });
    await back.next("call.signal");

    await server.clock.advance(10 * MINUTE);
    await back.next("call.state", { state: "ended" });
    back.send({ type: "call.resume", callId, legId });
    await back.next("call.state", { state: "ended" });
    expect(await people[0].get(`/calls/${callId}`)).toMatchObject({ endReason: "timeLimit" });
  });

  test("an app that restarts mid-call is told of it and gets a new leg; the person's other devices cannot", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    const { callId } = await dial(visitor, unit);
    const { legId, caller } = await pickUp(phones[0]);
    const resume = { type: "call.resume", callId, legId, fresh: true };
    const tablet = await (await people[0].anotherDevice()).connect();
    tablet.send(resume);
    await tablet.next("call.cancelled", { reason: "answered_elsewhere" });
    expect(tablet.all("call.current")).toEqual([]);

    const restarted = await people[0].connect();
    expect(await restarted.next("call.current")).toMatchObject({ callId, legId, caller, unit: { id: unit.id } });
    await restarted.next("call.state", { legId });
    restarted.send(resume);
    const renewed = await restarted.next("call.state", { state: "answered", iceTransportPolicy: "all" });
    expect(renewed.legId).not.toBe(legId);
    await visitor.next("call.leg", { legId, open: false });
    await visitor.next("call.state", { state: "answered", legId: renewed.legId });
    await visitor.next("call.leg", { legId: renewed.legId, open: true, restart: undefined });
  });

  test("a caller gone for 10 s is missed; a connected call ends once both have been gone for 60 s", async () => {
    const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const stateOf = async ({ callId }) => (await people[0].get(`/calls/${callId}`)).state;
    const abandoned = await dial(visitor, unit);
    await phones[0].next("call.ring");
    await drop(visitor);
    await server.clock.advance(10 * SECOND);
    await phones[0].next("call.cancelled", { reason: "ended" });
    expect(await stateOf(abandoned)).toBe("missed");

    const second = await anotherVisitor();
    const connected = await dial(second, unit);
    await pickUp(phones[0]);
    await drop(second);
    await server.clock.advance(5 * MINUTE);
    await drop(phones[0]);
    await server.clock.advance(60 * SECOND - 1);
    expect(await stateOf(connected)).toBe("answered");
    await server.clock.advance(1);
    expect(await stateOf(connected)).toBe("ended");
  });

  test("the three newest devices get a preview, and none does for a caller from outside", async () => {
    const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const devices = [...phones];
    while (devices.length < 4) devices.push(await people[0].connect());
    const previews = () => Promise.all(devices.map(async (device) => (await device.next("call.ring")).preview));
    const { callId } = await dial(visitor, unit);
    expect(await previews()).toEqual([false, true, true, true]);
    visitor.send({ type: "call.end", callId });
    await visitor.flush();
    await dial(await anotherVisitor(from("8.8.4.4")), unit);
    expect(await previews()).toEqual([false, false, false, false]);
  });
}
