import { describe, expect, it } from "vitest";
import { createResetLink } from "@/server/accounts";
import { DAY, HOUR, MINUTE } from "@shared/durations";
import { PASSWORD, send, signIn } from "../support/rest-client";
import { sharedServer } from "../support/test-server";
import { openSocket } from "../support/test-socket";

const server = sharedServer();

const refresh = (refreshToken) => server.request("POST", "/auth/refresh", { refreshToken });
const meWith = (accessToken) => send(server.url, "GET", "/me", undefined, { authorization: `Bearer ${accessToken}` });

describe("registering", () => {
  it("gives tokens and an account with no memberships", async () => {
    const ana = await server.register("Ana");
    const me = await ana.get("/me");
    expect(me.memberships).toEqual([]);
    expect(me.user).toEqual({
      id: ana.id,
      email: ana.email,
      displayName: "Ana",
      pushToken: null,
      createdAt: server.clock.now().toISOString(),
    });
  });

  it("names each field that is wrong", async () => {
    const reply = await server.request("POST", "/auth/register", {
      email: "ana",
      password: "short",
      displayName: "\0",
    });
    expect(reply.status).toBe(400);
    expect(Object.keys(reply.body.error.fields)).toEqual(["email", "password", "displayName"]);
  });

  it("takes an email in any letter case as the same account", async () => {
    const ana = await server.register("Ana", "ana@example.com");
    expect((await signIn(server.url, "Ana@Example.com ")).id).toBe(ana.id);
    const again = { email: "ANA@example.com", password: PASSWORD, displayName: "Ana" };
    expect((await server.request("POST", "/auth/register", again)).status).toBe(409);
  });
});

describe("sessions", () => {
  it("answers a wrong password and an unknown account alike", async () => {
    const { email } = await server.register();
    const wrong = await server.request("POST", "/auth/login", { email, password: "not it" });
    expect(wrong.status).toBe(401);
    expect(await server.request("POST", "/auth/login", { email: `x${email}`, password: "not it" })).toEqual(wrong);
  });

  it("lets an access token lapse after 15 minutes, and refreshes it", async () => {
    const { tokens } = await server.register();
    await server.clock.advance(15 * MINUTE);
    expect((await meWith(tokens.accessToken)).status).toBe(401);
    const { body } = await refresh(tokens.refreshToken);
    expect((await meWith(body.accessToken)).status).toBe(200);
  });

  it("keeps a refresh token good until its successor is used, so a lost reply signs nobody out", async () => {
    const { tokens } = await server.register();
    await refresh(tokens.refreshToken);
    const retried = await refresh(tokens.refreshToken);
    expect(retried.status).toBe(200);
    expect((await refresh(retried.body.refreshToken)).status).toBe(200);
    expect((await refresh(tokens.refreshToken)).status).toBe(401);
  });

  it("ends one device's tokens, socket and push token at sign-out", async () => {
    const phone = await server.register();
    const tablet = await phone.anotherDevice();
    await phone.put("/me/push-token", { token: "phone-token" });
    const socket = await phone.connect();
    await phone.post("/auth/logout");
    expect(await socket.next("error")).toMatchObject({ code: "unauthenticated" });
    await socket.closed;
    expect((await phone.request("GET", "/me")).status).toBe(401);
    expect((await tablet.get("/me")).user.pushToken).toBeNull();
  });

  it("moves a push token to whoever signs in on that phone next", async () => {
    const [first, second] = [await server.register(), await server.register()];
    for (const person of [first, second]) await person.put("/me/push-token", { token: "shared-phone" });
    expect((await first.get("/me")).user.pushToken).toBeNull();
    expect((await second.get("/me")).user.pushToken).toBe("shared-phone");
  });

  it("refuses a socket whose first frame is not a good auth", async () => {
    for (const frame of [{ type: "ping" }, { type: "auth", token: "nonsense" }]) {
      const socket = await openSocket(server.url);
      socket.send(frame);
      expect(await socket.next("error")).toMatchObject({ code: "unauthenticated" });
      expect(await socket.closed).toBe(1008);
    }
  });
});

describe("the limit of 10 devices", () => {
  const signInAgain = ({ email }, fields = {}) =>
    server.request("POST", "/auth/login", { email, password: PASSWORD, ...fields });
  const signedOutAmong = async (devices) =>
    (await Promise.all(devices.map((device) => device.request("GET", "/me")))).flatMap(({ status }, index) =>
      status === 200 ? [] : index,
    );

  /** Oldest first: one that stays connected, one with a push token, and eight with neither. */
  async function tenDevices() {
    const devices = [await server.register()];
    while (devices.length < 10) {
      await server.clock.advance(1);
      devices.push(await devices[0].anotherDevice());
    }
    await devices[0].connect();
    await devices[1].put("/me/push-token", { token: devices[1].id });
    return devices;
  }

  it("refuses an eleventh while all are in use, unless it asks to replace one", async () => {
    const devices = await tenDevices();
    const { status, body } = await signInAgain(devices[0]);
    expect([status, body.error.code]).toEqual([409, "limit_reached"]);
    expect((await signInAgain(devices[0], { replaceDevice: true, password: "not it" })).status).toBe(401);
    expect(await signedOutAmong(devices)).toEqual([]);
    expect((await signInAgain(devices[0], { replaceDevice: true })).status).toBe(200);
    expect(await signedOutAmong(devices)).toEqual([2]);
  });

  it("replaces unasked only those that cannot ring and have gone unused for 30 days", async () => {
    const devices = await tenDevices();
    await server.clock.advance(30 * DAY);
    for (let added = 0; added < 8; added += 1) expect((await signInAgain(devices[0])).status).toBe(200);
    expect((await signInAgain(devices[0])).status).toBe(409);
    expect(await signedOutAmong(devices)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });
});

describe("passwords", () => {
  it("signs the other devices out at once when it is changed", async () => {
    const phone = await server.register();
    const stolen = await phone.anotherDevice();
    const socket = await stolen.connect();
    const refused = await phone.request("PUT", "/me/password", {
      currentPassword: "no",
      newPassword: "a new password",
    });
    expect(refused.body.error.fields).toHaveProperty("currentPassword");

    await phone.put("/me/password", { currentPassword: PASSWORD, newPassword: "a new password" });
    await socket.closed;
    expect((await stolen.request("GET", "/me")).status).toBe(401);
    expect((await phone.request("GET", "/me")).status).toBe(200);
    expect((await signIn(server.url, phone.email, "a new password")).id).toBe(phone.id);
  });

  it("is reset by a link that works once, for an hour", async () => {
    const ana = await server.register();
    const newResetToken = async () => (await createResetLink(server.platform(), ana.id)).split("/").at(-1);
    const reset = (token) => server.request("POST", "/auth/reset-password", { token, password: "a new password" });

    const stale = await newResetToken();
    await server.clock.advance(HOUR);
    expect((await reset(stale)).status).toBe(410);

    const token = await newResetToken();
    expect((await reset(token)).body.user.id).toBe(ana.id);
    expect((await reset(token)).status).toBe(410);
    expect((await ana.request("GET", "/me")).status).toBe(401);
  });
});
