import { afterAll, beforeAll, expect, test } from "vitest";
import { dial, pickUp } from "../support/calls";
import { addPoint, plugIn, press } from "../support/gates";
import { startPostgres } from "../support/postgres";
import { freePort } from "../support/processes";
import { startRedis } from "../support/redis";
import { homeOf } from "../support/scenes";
import { runCli, startServerProcess } from "../support/server-process";

let postgres, redis, env, north, south;

beforeAll(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  const JWT_SECRET = "a secret that both servers share";
  env = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, JWT_SECRET, RATE_LIMIT_FACTOR: "1", RING_SECONDS: "120" };
  // Both meet an empty database at the same moment.
  [north, south] = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);
});

afterAll(async () => {
  await Promise.all([north, south, redis, postgres].map((part) => part.stop()));
  for (const server of [north, south]) expect(server.output()).not.toContain('"level":60');
});

/** Ana's phone is on the north server, and a visitor on the south one is ringing her. */
async function ringingAcross() {
  const { site, unit, qrCode, people } = await homeOf(north, "Ana");
  const [ana] = people;
  const point = await addPoint(ana, site);
  const gate = await plugIn(south, point);
  await expect.poll(async () => (await ana.get(`/sites/${site.id}/access-points`)).items[0].status).toBe("online");
  const phone = await ana.connect();
  const visitor = await south.visit(qrCode.token);
  const { callId, start } = await dial(visitor, unit);
  await expect.poll(() => phone.all("call.ring")).not.toEqual([]);

  async function expectFreeAgain(server = south) {
    const next = await dial(await server.visit(qrCode.token), unit);
    await phone.next("call.ring", { callId: next.callId });
  }
  return { ana, phone, visitor, callId, start, qrCode, point, gate, expectFreeAgain };
}

test("a caller, a recipient and a gate on different servers reach each other", async () => {
  const { phone, visitor, callId, point, gate } = await ringingAcross();
  const { legId } = await pickUp(phone);
  await visitor.next("call.state", { state: "answered" });
  const candidate = { candidate: "candidate:1 1 udp 1 127.0.0.1 9 typ host", sdpMid: "0" };
  visitor.send({ type: "call.signal", callId, legId, candidate });
  expect(await phone.next("call.signal")).toMatchObject({ candidate });

  expect(await press(phone, point)).toBe("ok");
  await visitor.next("call.gateOpened");
  expect(gate.commands).toBe(1);
  visitor.send({ type: "call.end", callId });
  await phone.next("call.state", { state: "ended" });
});

test("a sign-out and a rate limit hold on every server", async () => {
  const ana = await north.register();
  const phone = await ana.connect({ url: south.url });
  await ana.post("/auth/logout");
  expect(await phone.next("error")).toMatchObject({ code: "unauthenticated" });

  const guess = async (server) =>
    (await server.request("POST", "/auth/login", { email: ana.email, password: "not her password" })).status;
  for (let round = 0; round < 5; round += 1) expect([await guess(north), await guess(south)]).toEqual([401, 401]);
  expect([await guess(north), await guess(south)]).toEqual([429, 429]);
});

test("while Redis is away calls go on, and nothing that was sent meanwhile opens a gate later", async () => {
  const { ana, phone, visitor, callId, point, gate, expectFreeAgain } = await ringingAcross();
  const tablet = await ana.anotherDevice();
  const tabletSocket = await tablet.connect({ url: south.url });

  await redis.stop();
  await north.printed(/Redis is away/);
  await pickUp(phone);
  await visitor.next("call.state", { state: "answered" });
  await tablet.post("/auth/logout");
  await north.register();
  const pressInTheGap = press(phone, point);
  await phone.flush();

  await redis.start();
  await Promise.all([north.printed(/Redis is back/), south.printed(/Redis is back/)]);
  expect(await tabletSocket.next("error")).toMatchObject({ code: "unauthenticated" });
  expect(await pressInTheGap).not.toBe("ok");
  expect(gate.commands).toBe(0);
  expect(await press(phone, point)).toBe("ok");
  expect(gate.commands).toBe(1);
  visitor.send({ type: "call.end", callId });
  await phone.next("call.state", { state: "ended" });
  await expectFreeAgain();
});

test("while PostgreSQL is away the servers say so, and afterwards the call goes on", async () => {
  const { ana, phone, visitor, callId, point, gate, expectFreeAgain } = await ringingAcross();
  const unavailable = { status: 503, body: { error: { code: "unavailable" } } };

  await postgres.kill();
  expect(await south.request("GET", "/health")).toMatchObject(unavailable);
  expect(await ana.request("GET", "/me")).toMatchObject(unavailable);
  expect(await press(phone, point)).toBe("unavailable");

  await postgres.start();
  for (const server of [north, south]) await expect.poll(() => server.get("/health")).toEqual({ status: "ok" });
  await pickUp(phone);
  expect(await press(phone, point)).toBe("ok");
  expect(gate.commands).toBe(1);
  visitor.send({ type: "call.end", callId });
  await phone.next("call.state", { state: "ended" });
  await expectFreeAgain();
});

test("when a server is killed its calls go on from another, or end, and nobody stays busy", async () => {
  const [resumed, abandoned] = await Promise.all([ringingAcross(), ringingAcross()]);
  await south.kill();

  const returned = await north.visit(resumed.qrCode.token);
  returned.send(resumed.start);
  await returned.next("call.state", { callId: resumed.callId, state: "ringing" });
  await pickUp(resumed.phone);
  await returned.next("call.state", { state: "answered" });
  const gate = await plugIn(north, resumed.point);
  expect(await press(resumed.phone, resumed.point)).toBe("ok");
  expect([resumed.gate.commands, gate.commands]).toEqual([0, 1]);

  expect(await abandoned.phone.next("call.cancelled")).toMatchObject({ reason: "ended" });
  expect(await abandoned.ana.get(`/calls/${abandoned.callId}`)).toMatchObject({ state: "missed" });
  await abandoned.expectFreeAgain(north);
});

test("a Redis that cannot be reached at start is said in one line", async () => {
  const { code, output } = await runCli(["serve"], {
    ...env,
    PORT: "0",
    REDIS_URL: `redis://127.0.0.1:${await freePort()}`,
  });
  expect(output).toMatch(/^Cannot connect to REDIS_URL: .*ECONNREFUSED.*\n$/);
  expect(code).toBe(1);
});
