import { createHmac } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { SECOND } from "@shared/durations";
import { createLog } from "@/server/platform/log";
import { dial, doorstepOf, from, storyOf } from "../../support/calls";
import { manualClock } from "../../support/manual-clock";
import { addUnit, homeOf } from "../../support/scenes";
import { startTestServer } from "../../support/test-server";

const GATEWAY_SECRET = "a secret shared with the gateway";

/** A stand-in for an operator's gateway that never answers until it is closed. */
async function startSilentGateway() {
  const posts = [];
  const replies = [];
  const gateway = createServer(async (request, response) => {
    const body = await text(request);
    posts.push({ body, signature: request.headers["x-intercom-signature"], ...JSON.parse(body) });
    replies.push(response);
  });
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void gateway.close());
  return {
    url: `http://127.0.0.1:${gateway.address().port}/push`,
    posts,
    answerAll: () => replies.forEach((reply) => reply.end()),
  };
}

export function settingsTests(shared) {
  async function startWith(env, parts = {}) {
    const server = await startTestServer({ database: shared.database, env: { TRUST_PROXY: "1", ...env }, ...parts });
    onTestFinished(() => server.stop());
    return server;
  }

  test("a closed app is rung, stopped and told of the miss by signed posts, and a slow gateway delays nothing", async () => {
    const gateway = await startSilentGateway();
    const server = await startWith({ PUSH_GATEWAY_URL: gateway.url, PUSH_GATEWAY_SECRET: GATEWAY_SECRET });
    const { unit, qrCode, people } = await homeOf(server, "Ana", "Ben");
    await people[0].put("/me/push-token", { token: "ana's phone" });
    const [ben, visitor] = [await people[1].connect(), await server.visit(qrCode.token)];
    const turnEnds = new Date(server.clock.now().getTime() + 25 * SECOND).toISOString();

    const { callId } = await dial(visitor, unit, { callerName: "Bo" });
    await server.clock.advance(25 * SECOND);
    await ben.next("call.ring");
    ben.send({ type: "call.decline", callId });
    await visitor.next("call.state", { state: "missed" });
    await expect.poll(() => gateway.posts.length).toBe(3);
    gateway.answerAll();

    const messages = Object.fromEntries(gateway.posts.map(({ message }) => [message.kind, message]));
    expect(Object.keys(messages).sort()).toEqual(["call.cancelled", "call.missed", "call.ring"]);
    expect(messages["call.ring"]).toMatchObject({ id: callId, expiresAt: turnEnds });
    expect(messages["call.ring"].body).toBe("Visitor (says they are “Bo”) to House, Test home");
    for (const { body, signature, tokens } of gateway.posts) {
      expect(signature).toBe(`sha256=${createHmac("sha256", GATEWAY_SECRET).update(body).digest("hex")}`);
      expect(tokens).toEqual(["ana's phone"]);
    }
  });

  test("with TURN, the parties get the call's own credentials, and the recipient relays only", async () => {
    const server = await startWith({ TURN_URLS: "turn:127.0.0.1:3478", TURN_SECRET: "test-secret" });
    const { unit, phones, anotherVisitor } = await doorstepOf(server, "Ana");
    const visitor = await anotherVisitor(from("8.8.4.4"));
    const { callId } = await dial(visitor, unit);
    const ring = await phones[0].next("call.ring", { preview: true, iceTransportPolicy: "relay" });
    const expiry = server.clock.now().getTime() / SECOND + 35 * 60;
    expect(ring.iceServers).toMatchObject([{ urls: ["turn:127.0.0.1:3478"], username: `${expiry}:${callId}` }]);
    expect((await visitor.next("call.leg")).iceServers).toEqual(ring.iceServers);
  });

  test.each([
    ["https://door.example.com", false],
    ["http://door.example.com", false],
    ["https://192.168.1.5", false],
    ["http://192.168.1.5:8080", true],
    ["http://intercom.local", true],
  ])("with no TURN and links to %s, a caller who shows no sign of a proxy gets a preview: %s", async (url, preview) => {
    const server = await startWith({ PUBLIC_URL: url });
    const { unit, qrCode, people } = await homeOf(server, "Ana");
    const phone = await people[0].connect(from("192.168.1.20"));
    const { callId } = await dial(await server.visit(qrCode.token), unit);
    await phone.next("call.ring", { preview });
    phone.send({ type: "call.decline", callId });
    await phone.flush();

    // A trusted proxy's word that both are local holds whatever the links say.
    await dial(await server.visit(qrCode.token, from("192.168.1.21")), unit);
    await phone.next("call.ring", { preview: true });
  });

  test("an HTTPS address with no trusted proxy, where all visitors would count as one, is warned of", async () => {
    const lines = [];
    const log = createLog("warn", { write: (line) => lines.push(line) });
    for (const TRUST_PROXY of ["0", "1"])
      await startWith({ PUBLIC_URL: "https://door.example.com", TRUST_PROXY }, { log });
    expect(lines).toEqual([expect.stringContaining("TRUST_PROXY is 0")]);
  });

  test("an address gets 5 calls a minute to a unit and 30 in all; resuming is free, and others still ring", async () => {
    const server = await startWith({ RATE_LIMIT_FACTOR: "1" });
    const { site, unit, people } = await homeOf(server, "Ana");
    const units = [unit];
    while (units.length < 7) units.push(await addUnit(people[0], site, `Annex ${units.length}`));
    const { token } = await people[0].post(`/sites/${site.id}/qr-codes`, {});
    const visitor = await server.visit(token, from("203.0.113.9"));
    async function refusalOf({ id }) {
      visitor.send({ type: "call.start", unitId: id, requestId: id });
      return (await visitor.next("error", { code: "rate_limited" })).message;
    }

    const { start } = await dial(visitor, unit);
    for (let made = 1; made < 30; made += 1) {
      await dial(visitor, units[Math.floor(made / 5)]);
      if (made === 4) expect(await refusalOf(unit)).toMatch(/5 calls a minute/);
    }
    expect(await refusalOf(units[6])).toMatch(/30 calls a minute/);
    await dial(visitor, unit, start);
    await dial(await server.visit(token, from("203.0.113.10")), unit);
    expect((await people[0].get(`/sites/${site.id}/calls`)).items).toHaveLength(31);
  });

  test("a half-open socket is noticed within 45 s, and open apps hear that its owner is out of reach", async () => {
    const networkClock = manualClock();
    const server = await startWith({}, { networkClock });
    const { unit, qrCode, people } = await homeOf(server, "Ana", "Ben");
    const silent = await people[1].connect({ autoPong: false });
    for (let ping = 0; ping < 3; ping += 1) await networkClock.advance(15 * SECOND);
    await silent.closed;
    await server.settled();

    const watcher = await people[0].connect();
    await networkClock.advance(SECOND);
    await watcher.next("changed");
    await server.clock.advance(30 * SECOND);
    await networkClock.advance(SECOND);
    expect((await watcher.next("changed")).topics).toEqual(["recipients"]);

    const { callId } = await dial(await server.visit(qrCode.token), unit);
    await networkClock.advance(SECOND);
    watcher.send({ type: "call.decline", callId });
    await watcher.next("call.state", { state: "declined" });
    expect(await storyOf(people[0], callId)).toEqual(["Ana declined", "Ben unreachable"]);
    await watcher.next("changed", { topics: "calls" });
  });
}
