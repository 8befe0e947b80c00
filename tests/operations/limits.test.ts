import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { dial, doorstepOf, from } from "../support/calls";
import { addPoint, invitationTo, relayUrl } from "../support/gates";
import { anonymous, PASSWORD, signedInDevice } from "../support/rest-client";
import { createSite } from "../support/scenes";
import { startServerProcess } from "../support/server-process";
import { openSocket } from "../support/test-socket";

// The limits on recipients, units, previews and visitors' calls are tested with their features, in tests/server.

const KB = 1024;
let server;
let silence;

beforeAll(async () => {
  // A server that kept what these tests send it would run out of this heap, and die.
  const NODE_OPTIONS = "--max-old-space-size=128";
  server = await startServerProcess({
    env: { NODE_OPTIONS, RATE_LIMIT_FACTOR: "1", TRUST_PROXY: "1", LOG_LEVEL: "debug" },
  });
  const dialledAt = performance.now();
  const socket = await openSocket(server.url);
  silence = socket.closed.then((code) => ({ code, ms: performance.now() - dialledAt, errors: socket.all("error") }));
});
afterAll(() => server.stop());

const at = (address, headers = {}) => anonymous(server.url, { ...from(address).headers, ...headers });
const signIn = (address, email, password = PASSWORD) => at(address).request("POST", "/auth/login", { email, password });
const together = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const refusal = (status, words) => ({ status, body: { error: { message: expect.stringContaining(words) } } });
const padded = (value, bytes) => JSON.stringify(value).padEnd(bytes);

describe("sizes", () => {
  test("a JSON body may be 100 KB, and an import file 2 MB", async () => {
    const ana = await server.register();
    const create = (bytes) =>
      ana.request("POST", "/sites", padded({ name: "Big", type: "home", timezone: "UTC" }, bytes));
    expect(await create(100 * KB + 1)).toMatchObject(refusal(413, "100 KB"));
    const { body: site } = await create(100 * KB);
    expect((await ana.get("/me")).memberships).toHaveLength(1);

    const upload = (bytes) =>
      ana.request("POST", `/sites/${site.id}/units/import`, "label,notes\nA,".padEnd(bytes, "x"));
    expect(await upload(2 * KB * KB + 1)).toMatchObject(refusal(413, "2 MB"));
    expect((await upload(2 * KB * KB)).body).toEqual({ created: 1, unchanged: 0 });
  });

  // Handled carelessly, each takes from seconds to minutes, during which nothing rings.
  test("the costliest texts and files of a legal size are answered at once", async () => {
    const ana = await server.register();
    const site = await createSite(ana);
    const accents = `a${"\u0301".repeat(25_000)}${"\u0316".repeat(25_000)}`;
    const preview = (file) => ana.request("POST", `/sites/${site.id}/units/import/preview`, file);
    expect(tally(await together(60, () => ana.request("PATCH", "/me", { displayName: accents })))).toEqual({ 400: 60 });
    expect((await preview(`label,kind\n${`${accents},${accents}\n`.repeat(10)}`)).status).toBe(400);
    expect((await preview(`label${",".repeat(KB * KB)}\n${"a\n".repeat(45_000)}`)).body.created).toBe(1);
  });

  test("a frame may be 64 KB, and a still picture 16 KB", async () => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana");
    const { callId } = await dial(visitor, unit);
    const { legId } = await phones[0].next("call.ring");
    const jpeg = (bytes) => Buffer.alloc(bytes, "ffd8ff", "hex").toString("base64");
    for (const bytes of [16 * KB + 1, 16 * KB])
      visitor.send({ type: "call.signal", callId, legId, still: jpeg(bytes) });
    expect((await visitor.next("error")).message).toContain("16 KB");
    expect((await phones[0].next("call.signal")).still).toBe(jpeg(16 * KB));

    visitor.raw.send(padded({ type: "ping" }, 64 * KB));
    await visitor.next("pong");
    visitor.raw.send(padded({ type: "ping" }, 64 * KB + 1));
    expect(await visitor.closed).toBe(1009);
  });
});

describe("counts", () => {
  test("an account keeps 10 devices, and right passwords never count as failures, however many come at once", async () => {
    const ana = await server.register();
    const replies = await together(21, () => signIn("192.0.2.1", ana.email));
    expect(tally(replies)).toEqual({ 200: 9, 409: 12 });
    expect(await signIn("192.0.2.1", ana.email)).toMatchObject(refusal(409, "10 devices"));
    const devices = replies.filter(({ status }) => status === 200).map(({ body }) => signedInDevice(server.url, body));
    expect(tally(await Promise.all([ana, ...devices].map((device) => device.request("GET", "/me"))))).toEqual({
      200: 10,
    });
  });

  test("an address may fail 10 sign-ins for one account and 100 in all, and a /64 is one address", async () => {
    const [ana, ben] = await together(2, () => server.register());
    const address = (host) => `2001:db8:1:2::${host}`;
    expect(tally(await together(15, (host) => signIn(address(host), ana.email, "wrong")))).toEqual({ 401: 10, 429: 5 });
    expect(await signIn(address(1), ana.email)).toMatchObject(refusal(429, "10 in 15 minutes"));
    expect(tally([await signIn(address(1), ben.email), await signIn("2001:db8:1:3::1", ana.email)])).toEqual({
      200: 2,
    });

    const others = await together(95, (host) => signIn(address(host), `${host}@example.com`, "wrong"));
    expect(tally(others)).toEqual({ 401: 90, 429: 5 });
    expect(await signIn(address(1), ben.email)).toMatchObject(refusal(429, "100 in 15 minutes"));
  });

  test("an address may register 100 accounts an hour, and fail 100 codes among them", async () => {
    const register = (address, email) =>
      at(address).request("POST", "/auth/register", { email, password: PASSWORD, displayName: "Ana" });
    const accounts = await together(100, () => register("192.0.2.2", `${randomUUID()}@example.com`));
    expect(tally(accounts)).toEqual({ 201: 100 });
    expect(await register("192.0.2.2", "late@example.com")).toMatchObject(refusal(429, "100 an hour"));
    expect((await register("192.0.2.3", "late@example.com")).status).toBe(201);

    const guess = (index, address = "192.0.2.2") =>
      at(address, { authorization: `Bearer ${accounts[index].body.accessToken}` }).request("POST", "/claims", {
        code: "wrong",
      });
    expect(tally(await together(100, (index) => guess(index % 10)))).toEqual({ 410: 100 });
    expect(await guess(0, "192.0.2.3")).toMatchObject(refusal(429, "10 in 15 minutes"));
    // Being turned away for the address's sake costs the account nothing.
    for (let tries = 0; tries < 10; tries += 1)
      expect(await guess(10)).toMatchObject(refusal(429, "100 in 15 minutes"));
    expect((await guess(10, "192.0.2.3")).status).toBe(410);
  });

  test("a socket that does not authenticate is closed after 5 s", async () => {
    const { code, ms, errors } = await silence;
    expect([code, errors]).toMatchObject([1008, [{ message: expect.stringContaining("5 seconds") }]]);
    expect(ms).toBeGreaterThan(4900);
  });
});

describe("a client that stops reading", () => {
  /** Repeats the write until told to stop, and fails once more has gone than any socket's buffers hold. */
  async function pourUntil(isDone, bytesEach, write) {
    for (let bytes = 0; !isDone(); bytes += bytesEach) {
      expect(bytes).toBeLessThan(64 * KB * KB);
      await write();
    }
  }

  test("cannot be flooded off a call by its caller", async () => {
    const { unit, phones, visitor } = await doorstepOf(server, "Ana");
    const { callId } = await dial(visitor, unit);
    const { legId } = await phones[0].next("call.ring");
    phones[0].raw.pause();
    const description = { type: "offer", sdp: "x".repeat(60 * KB) };
    for (let sent = 0; sent < 200; sent += 1) visitor.send({ type: "call.signal", callId, legId, description });
    expect((await visitor.next("error", { code: "rate_limited" })).message).toContain("512 KB");
    await visitor.flush();

    phones[0].raw.resume();
    phones[0].send({ type: "call.answer", callId });
    await visitor.next("call.state", { state: "answered", legId });
  });

  test.each(["phone", "gate device"])("is dropped when it is a %s that asks for pongs", async (kind) => {
    const ana = await server.register();
    const point = await addPoint(ana, await createSite(ana));
    const socket = kind === "phone" ? (await ana.connect()).raw : new WebSocket(relayUrl(server, point));
    if (kind !== "phone") await once(socket, "open");
    socket.on("error", () => {}).pause();
    const payload = Buffer.alloc(125);
    let failure;
    await pourUntil(
      () => failure,
      1000 * payload.length,
      async () => {
        for (let ping = 1; ping < 1000; ping += 1) socket.ping(payload);
        failure = await new Promise((resolve) => socket.ping(payload, true, resolve));
      },
    );
    expect(await server.get("/health")).toEqual({ status: "ok" });
  });
});

test("no password, token, code or address of a person reaches the log, even at its fullest", async () => {
  const { site, unit, qrCode, people, visitor } = await doorstepOf(server, "Ana");
  const [ana] = people;
  const point = await addPoint(ana, site);
  const { token } = await ana.post(`/units/${unit.id}/invitations`, invitationTo(point));
  const { claimCode } = await ana.post(`/units/${unit.id}/recipients`, { email: "ben@example.com", role: "recipient" });
  const pushToken = randomUUID();
  await ana.put("/me/push-token", { token: pushToken });
  await dial(visitor, unit);
  const deviceSecret = new URL(point.deviceUrl).searchParams.get("token");
  const secrets = [
    PASSWORD,
    ana.email,
    ...Object.values(ana.tokens),
    pushToken,
    qrCode.token,
    token,
    claimCode,
    site.joinCode,
    deviceSecret,
  ];

  for (const secret of secrets) {
    for (const page of ["v", "i", "c", "r", "visit", "sites", "nowhere"]) {
      for (const tail of ["", "%00", "%ff"]) {
        const response = await fetch(`${server.url}/${page}/${secret}${tail}?q=${secret}`, { redirect: "manual" });
        await response.arrayBuffer();
      }
    }
    await server.request("POST", "/auth/login", `{"password": ${secret}`);
    await ana.request("POST", `/visit/${secret}/open`, { accessPointId: point.id });
    visitor.raw.send(`{"token": ${secret}`);
    await once(new WebSocket(`${relayUrl(server, point)}${secret}`), "error");
  }
  await ana.delete("/me");
  await server.printed(/"DELETE"/);

  expect(server.output()).toContain("/visit/:token/open");
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
  expect(server.output()).not.toMatch(/"level":[56]0/);
});
