import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { afterAll, beforeAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { DAY, HOUR } from "@shared/durations";
import { dial } from "../support/calls";
import { invitationTo } from "../support/gates";
import { PASSWORD } from "../support/rest-client";
import { startServerProcess } from "../support/server-process";
import { openSocket } from "../support/test-socket";

// What other makers' programs rely on, spelled out by hand: the built server, real time, and its default limits.

let server, marta, rui, site, unit, qrCode, point, invitation;

beforeAll(async () => {
  server = await startServerProcess({ env: { RING_SECONDS: "5", RATE_LIMIT_FACTOR: "1" } });
});
afterAll(() => server.stop());

/** Makes the call, demands the status, and gives the body. */
async function demand(status, caller, call, body?) {
  const reply = await caller.request(...call.split(" "), body);
  expect(reply.status, `${call}: ${JSON.stringify(reply.body)}`).toBe(status);
  if (status >= 400) expect(reply.body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  return reply.body;
}

const hasFields = (record, names) => expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(" ")));
const fromNow = (ms) => new Date(Date.now() + ms).toISOString().replace("Z", "+00:00");

test("accounts", async () => {
  const credentials = { email: "ana@example.com", password: PASSWORD };
  const { user, refreshToken } = await demand(201, server, "POST /auth/register", {
    ...credentials,
    displayName: "Ana",
  });
  hasFields(user, "id email displayName pushToken createdAt");
  hasFields(await demand(200, server, "POST /auth/login", credentials), "accessToken refreshToken user");
  hasFields(await demand(200, server, "POST /auth/refresh", { refreshToken }), "accessToken refreshToken user");
  hasFields((await demand(400, server, "POST /auth/register", {})).error.fields, "email password displayName");
  for (const ending of ["POST /auth/logout", "DELETE /me"]) {
    const person = await server.register();
    expect(await demand(200, person, "GET /me")).toMatchObject({ user: { id: person.id }, memberships: [] });
    await demand(204, person, ending);
    await demand(401, person, "GET /me");
  }
});

test("a site, its units, recipients and QR code", async () => {
  [marta, rui] = [await server.register("Marta"), await server.register("Rui")];
  site = await demand(201, marta, "POST /sites", { name: "Quinta", type: "home", timezone: "Asia/Kolkata" });
  hasFields(site, "id name type timezone joinCode subscriptionId");
  unit = await demand(201, marta, `POST /sites/${site.id}/units`, { label: "House", kind: "residence" });
  await demand(400, marta, `POST /sites/${site.id}/units`, { label: "101", kind: "room" });
  const csv = "label\nhouse\nAnnex\n";
  expect(await demand(200, marta, `POST /sites/${site.id}/units/import`, csv)).toEqual({ created: 1, unchanged: 1 });
  const units = await demand(200, marta, `GET /sites/${site.id}/units`);
  expect(units).toMatchObject({
    items: [{ label: "Annex", kind: "residence", siteId: site.id }, unit],
    nextCursor: null,
  });

  const list = `/units/${unit.id}/recipients`;
  await demand(409, marta, `DELETE ${list}/${marta.id}`);
  const { claimCode, claimUrl } = await demand(201, marta, `POST ${list}`, {
    email: "x@example.com",
    role: "resident",
  });
  expect(claimUrl).toBe(`http://localhost:${new URL(server.url).port}/c/${claimCode}`);
  expect(await demand(200, marta, `GET ${list}`)).toMatchObject({
    items: [{ userId: marta.id, displayName: "Marta", position: 1, available: true }],
    invited: [{ email: "x@example.com" }],
  });
  const membership = await demand(200, rui, "POST /claims", {
    code: ` ${claimCode.toLowerCase().replaceAll("-", " ")}`,
  });
  expect(membership).toMatchObject({
    userId: rui.id,
    siteId: site.id,
    unitId: unit.id,
    role: "resident",
    active: true,
  });
  await demand(410, rui, "POST /claims", { code: claimCode });
  await demand(409, rui, `PUT ${list}/order`, { userIds: [rui.id, rui.id] });
  const { items } = await demand(200, rui, `PUT ${list}/order`, { userIds: [rui.id, marta.id] });
  expect(items).toMatchObject([{ userId: rui.id, position: 1 }, { position: 2 }]);
  await demand(200, rui, `PATCH ${list}/${rui.id}`, { available: true });

  const old = await demand(201, marta, `POST /sites/${site.id}/qr-codes`);
  const page = await server.visit(old.token);
  qrCode = await demand(201, marta, `POST /sites/${site.id}/qr-codes`, { unitId: null });
  hasFields(qrCode, "id siteId unitId token createdAt revoked url");
  await page.closed;
  expect((await demand(410, server, `GET /visit/${old.token}`)).error.message).toBe("This link is no longer valid");
  expect(await demand(200, server, `GET /visit/${qrCode.token}?q=hou`)).toMatchObject({
    site: { name: "Quinta", type: "home" },
    units: [{ id: unit.id, label: "House", media: "video" }],
    accessPoints: [],
  });
});

test("a call that passes to the second recipient", async () => {
  const [first, second] = [await rui.connect(), await marta.connect()];
  const visitor = await openSocket(server.url);
  // The call need not wait for `ready`.
  visitor.send({ type: "auth", linkToken: qrCode.token });
  const { callId, start, ...state } = await dial(visitor, unit, { callerName: null });
  expect(state).toMatchObject({ state: "ringing", progress: "calling", media: "video" });
  hasFields(await first.next("call.ring"), "callId caller media legId remainingMs iceServers iceTransportPolicy");
  const { legId, caller } = await second.next("call.ring", { callId });
  second.send({ type: "call.answer", callId });
  expect(caller).toEqual({ kind: "visitorWeb", label: "Visitor" });
  await first.next("call.cancelled", { callId, reason: "timeout" });
  await first.next("call.state", { state: "answered", answeredBy: marta.id });
  await visitor.next("call.state", { state: "answered", legId });
  expect(visitor.all("call.leg").map(({ open }) => open)).toEqual([true, false, true]);

  const offer = { type: "call.signal", callId, legId, description: { type: "offer", sdp: "v=0\r\n" } };
  visitor.send(offer);
  expect(await second.next("call.signal")).toEqual(offer);
  await second.close();
  const again = await marta.connect();
  again.send({ type: "call.resume", callId, legId });
  await visitor.next("call.leg", { legId, restart: true });
  again.send({ type: "call.end", callId });
  await visitor.next("call.state", { state: "ended" });
  expect(visitor.all("call.state").map(({ progress, state }) => progress ?? state)).toEqual([
    "calling",
    "next",
    "answered",
    "ended",
  ]);
  expect(await dial(await server.visit(qrCode.token), unit, start)).toMatchObject({ callId, state: "ended" });

  const [call] = (await demand(200, rui, `GET /sites/${site.id}/calls`)).items;
  expect(call).toMatchObject({
    id: callId,
    unitId: unit.id,
    from: "visitorWeb",
    answeredBy: marta.id,
    attemptIndex: 1,
  });
});

async function plugInRelay() {
  const relay = new WebSocket(point.deviceUrl).on("error", () => {});
  await once(relay, "open");
  relay.send(JSON.stringify({ src: "shelly", method: "NotifyFullStatus", params: {} }));
  relay.on("message", (data) => {
    const { id, method, params } = JSON.parse(data.toString());
    const isPulse = method === "Switch.Set" && params.on === true && params.toggle_after > 0;
    relay.send(JSON.stringify({ id, src: "shelly", [isPulse ? "result" : "error"]: {} }));
  });
}

test("a gate, its permission, and an invitation", async () => {
  point = await demand(201, marta, `POST /sites/${site.id}/access-points`, { name: "Gate", deviceId: "shelly" });
  expect(point).toMatchObject({ siteId: site.id, deviceId: "shelly", status: "unknown", lastResult: null });
  await plugInRelay();
  const [phone, accessPointId] = [await rui.connect(), point.id];
  phone.send({ type: "gate.open", accessPointId });
  await phone.next("error");
  const permissions = [{ feature: "openAccess", accessPointId }, { feature: "invitations" }, { feature: "alerts" }];
  await demand(200, marta, `PUT /memberships/${(await rui.get("/me")).memberships[0].id}/permissions`, { permissions });
  phone.send({ type: "gate.open", accessPointId });
  expect(await phone.next("gate.result")).toEqual({ type: "gate.result", accessPointId, result: "ok" });
  const points = await demand(200, rui, `GET /sites/${site.id}/access-points`);
  expect(points.items).toMatchObject([{ status: "online", lastResult: "ok" }]);

  const invite = (changes?) => demand(201, rui, `POST /units/${unit.id}/invitations`, invitationTo(point, changes));
  invitation = await invite();
  expect(invitation).toMatchObject({ state: "active", createdBy: rui.id, token: expect.stringMatching(/^.{32}$/) });
  const early = await invite({ startDate: "2099-01-01" });
  await demand(403, server, `POST /visit/${early.token}/open`, { accessPointId });
  await demand(200, rui, `POST /invitations/${early.id}/revoke`);
  await demand(410, server, `POST /visit/${early.token}/open`, { accessPointId });
  const { items } = await demand(200, marta, `GET /sites/${site.id}/access-events`);
  expect(items.map(({ result }) => result)).toEqual(["refused", "refused", "ok", "refused"]);

  const alert = await demand(201, marta, `POST /sites/${site.id}/alerts`, {
    scope: "site",
    title: "Water",
    body: "Off",
  });
  hasFields((await phone.next("alert")).alert, "id siteId senderId scope unitId title body sentAt");
  expect((await demand(200, rui, "GET /alerts")).items).toMatchObject([{ id: alert.id }]);
});

test("a hotel's stay, and its audio call", async () => {
  const [desk, guest] = [await server.register("Desk"), await server.register("Gil")];
  const hotel = await desk.post("/sites", { name: "Hotel", type: "hotel", timezone: "UTC" });
  const add = (label, kind) => demand(201, desk, `POST /sites/${hotel.id}/units`, { label, kind });
  const [room, reception] = [await add("101", "room"), await add("Reception", "serviceUnit")];
  const booking = {
    roomUnitId: room.id,
    guestEmail: guest.email,
    checkIn: fromNow(-HOUR),
    checkOut: fromNow(DAY),
    accessPointIds: [],
  };
  const stay = await demand(201, desk, `POST /sites/${hotel.id}/reservations`, booking);
  await demand(409, desk, `POST /sites/${hotel.id}/reservations`, booking);
  await demand(200, guest, "POST /claims", { code: stay.claimCode.replaceAll("-", "") });
  const extended = await demand(200, desk, `PATCH /reservations/${stay.id}`, { checkOut: fromNow(2 * DAY) });
  expect(extended).toMatchObject({ state: "inStay", guestUserId: guest.id });

  const [deskPhone, phone] = [await desk.connect(), await guest.connect()];
  const { callId } = await dial(phone, reception);
  const { legId, caller } = await deskPhone.next("call.ring", { media: "audio" });
  expect(caller.kind).toBe("guest");
  phone.send({ type: "call.signal", callId, legId, description: { type: "offer", sdp: "v=0\r\nm=video 9\r\n" } });
  await phone.next("error");
  deskPhone.send({ type: "call.decline", callId });
  await Promise.all([phone.next("call.state", { state: "missed" }), deskPhone.next("call.state", { callId })]);
  expect(await demand(200, desk, `POST /reservations/${stay.id}/cancel`)).toMatchObject({ state: "cancelled" });
  phone.send({ type: "call.start", unitId: reception.id, requestId: randomUUID() });
  await phone.next("error", { code: "forbidden" });
});

test("every sign-in, link and device still works after a restart on the same data", async () => {
  const { accessToken } = rui.tokens;
  await server.restart();
  await demand(200, rui, "GET /me");
  expect(rui.tokens.accessToken).toBe(accessToken);
  await demand(200, server, `GET /visit/${qrCode.token}`);
  const open = () => demand(200, server, `POST /visit/${invitation.token}/open`, { accessPointId: point.id });
  expect(await open()).toEqual({ result: "fail" });
  await plugInRelay();
  expect(await open()).toEqual({ result: "ok" });
  await demand(204, marta, `DELETE /units/${unit.id}/recipients/${rui.id}`);
  await demand(410, server, `GET /visit/${invitation.token}`);
});
