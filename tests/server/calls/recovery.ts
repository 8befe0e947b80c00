import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { HOUR, MINUTE, SECOND } from "@shared/durations";
import { busyLines, liveCalls, servers } from "@/server/calls/tables";
import { qrCodes } from "@/server/qr-codes/tables";
import { dial, doorstepOf, pickUp, storyOf } from "../../support/calls";
import { manualClock } from "../../support/manual-clock";
import { startRedis } from "../../support/redis";
import { homeOf } from "../../support/scenes";
import { startTestServer } from "../../support/test-server";

/** Two servers on one database and one clock. */
async function startPair({ database, clock }) {
  const redis = await startRedis();
  const env = { REDIS_URL: redis.url, DATABASE_URL: "postgres://unused" };
  const networkClocks = [manualClock(), manualClock()];
  const pair = await Promise.all(
    networkClocks.map((networkClock) => startTestServer({ database, clock, networkClock, env })),
  );
  onTestFinished(async () => {
    for (const each of pair) await each.stop();
    await redis.stop();
  });
  return { pair, redis, networkClocks };
}

export function recoveryTests(server) {
  test("after a restart nothing rings by itself, and people count as reachable for 30 s", async () => {
    const { unit, people, anotherVisitor } = await doorstepOf(server, "Ana");
    await server.restart();
    const visitor = await anotherVisitor();
    const { callId, state } = await dial(visitor, unit);
    expect(state).toBe("ringing");
    visitor.send({ type: "call.end", callId });
    await visitor.flush();
    await server.clock.advance(30 * SECOND);
    expect(await dial(visitor, unit)).toMatchObject({ state: "missed" });

    const phone = await people[0].connect();
    await phone.flush();
    expect([...phone.all("call.ring"), ...phone.all("call.state")]).toEqual([]);
  });

  test("a connected call outlives a long outage, and a ring whose caller never returns is missed", async () => {
    const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
    const { callId, start } = await dial(visitor, unit);
    const { legId } = await pickUp(phones[0]);
    const ringing = await dial(await anotherVisitor(), unit);
    await server.restart(() => server.clock.advance(15 * SECOND));
    await server.clock.advance(9 * SECOND);
    await anotherVisitor();
    expect(await storyOf(people[0], ringing.callId)).toEqual(["Ana busy", "Ben ringing"]);
    await server.restart(() => server.clock.advance(5 * MINUTE));
    await server.clock.advance(59 * SECOND);

    const [caller, phone] = [await anotherVisitor(), await people[0].connect()];
    expect(await people[0].get(`/calls/${ringing.callId}`)).toMatchObject({ state: "missed" });
    expect(await dial(caller, unit, start)).toMatchObject({ callId, state: "answered", legId });
    phone.send({ type: "call.resume", callId, legId });
    await caller.next("call.leg", { legId, restart: true });
  });

  test("a revocation that was stored just before the server went down still ends its call", async () => {
    const { unit, qrCode, people, phones, visitor } = await doorstepOf(server, "Ana");
    const { callId } = await dial(visitor, unit);
    await pickUp(phones[0]);
    await server.restart(() =>
      server.database.db.update(qrCodes).set({ revoked: true }).where(eq(qrCodes.id, qrCode.id)),
    );
    expect(await people[0].get(`/calls/${callId}`)).toMatchObject({ state: "ended", endReason: "accessEnded" });
  });

  test("across two servers: one answer of two, signals both ways, and a ring and its end survive a dead bus", async () => {
    const { pair, redis } = await startPair(server);
    const { unit, qrCode, people } = await homeOf(pair[0], "Ana");
    const devices = await Promise.all(pair.map(({ url }) => people[0].connect({ url })));
    const visitor = await pair[0].visit(qrCode.token);
    const { callId } = await dial(visitor, unit);
    const { legId } = await devices[1].next("call.ring");
    visitor.send({ type: "call.signal", callId, legId, description: { type: "offer", sdp: "v=0" } });
    await devices[1].next("call.signal");
    devices[1].send({ type: "call.signal", callId, legId, description: { type: "answer", sdp: "v=0" } });
    await visitor.next("call.signal");

    for (const device of devices) device.send({ type: "call.answer", callId });
    await Promise.race(devices.map((device) => device.next("call.cancelled", { reason: "answered_elsewhere" })));
    await visitor.next("call.state", { state: "answered" });
    visitor.send({ type: "call.end", callId });
    for (const socket of [visitor, ...devices]) await socket.next("call.state", { state: "ended" });
    expect(visitor.all("call.state").map(({ state }) => state)).toEqual(["ringing", "answered", "ended"]);

    await redis.stop();
    const unheard = await dial(visitor, unit);
    await server.clock.advance(2 * SECOND);
    await devices[1].next("call.ring", { callId: unheard.callId });
    visitor.send({ type: "call.end", callId: unheard.callId });
    await visitor.flush();
    await server.clock.advance(2 * SECOND);
    await devices[1].next("call.cancelled", { callId: unheard.callId, reason: "ended" });
  });

  test("a silent server's sockets count as gone, and as back if it was alive after all", async () => {
    const { pair, networkClocks } = await startPair(server);
    const { unit, qrCode, people } = await homeOf(pair[0], "Ana");
    const [visitor, phone] = [await pair[0].visit(qrCode.token), await people[0].connect({ url: pair[1].url })];
    const { callId } = await dial(visitor, unit);
    await pickUp(phone);

    const { db, serverId } = pair[1].platform();
    await db
      .update(servers)
      .set({ beatAt: new Date(0) })
      .where(eq(servers.id, serverId));
    for (let beat = 0; beat < 2; beat += 1) await networkClocks[0].advance(2 * SECOND);
    await visitor.next("call.peer", { connected: false });
    await networkClocks[1].advance(2 * SECOND);
    await server.clock.advance(2 * SECOND);
    await visitor.next("call.peer", { connected: true });

    visitor.send({ type: "call.end", callId });
    await phone.next("call.state", { state: "ended" });
    await server.clock.advance(MINUTE);
    await phone.next("call.ring", { callId: (await dial(visitor, unit)).callId });
  });

  test("after 1,000 calls of every outcome no timer, line or record of them is left in the server", async () => {
    await server.restart();
    await server.clock.advance(HOUR);
    const { db, tasks, metrics } = server.platform();
    const idleTimers = tasks.timerCount();
    const endings = [
      ({ phone, callId }) => pickUp(phone).then(() => phone.send({ type: "call.end", callId })),
      ({ phone, callId }) => phone.send({ type: "call.decline", callId }),
      ({ visitor, callId }) => visitor.send({ type: "call.end", callId }),
    ];
    const scenes = () => doorstepOf(server, "Ana");
    const [answering, declining, leaving, ignoring, away] = await Promise.all(Array.from({ length: 5 }, scenes));
    await away.people[0].put(`/sites/${away.site.id}/availability`, { available: false });

    for (let round = 0; round < 100; round += 1) {
      await dial(ignoring.visitor, ignoring.unit);
      for (const [index, { visitor, unit, phones }] of [answering, declining, leaving].entries()) {
        const { callId } = await dial(visitor, unit);
        await endings[index]({ phone: phones[0], visitor, callId });
        await visitor.next("call.state", { callId, state: index === 0 ? "ended" : "missed" });
      }
      for (let missed = 0; missed < 6; missed += 1) await dial(away.visitor, away.unit);
      await server.clock.advance(25 * SECOND);
    }
    await server.clock.advance(30 * MINUTE);
    await server.clock.advance(MINUTE);

    const counted = await metrics.metrics();
    expect(counted).toContain('intercom_calls_total{outcome="declined",reason="declined"} 100');
    expect(counted).toContain("intercom_calls_in_memory 0");
    expect([await db.$count(liveCalls), await db.$count(busyLines), tasks.timerCount()]).toEqual([0, 0, idleTimers]);
  }, 180_000);
}
