import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, it } from "vitest";
import { clientFrameSchema } from "@shared/socket/frames";
import { dial } from "../support/calls";
import { fullSite, registerCast, ROLES } from "../support/cast";
import { plugIn, press } from "../support/gates";
import { ACCOUNT_ROUTES, endpoints, nameOf, PUBLIC_ROUTES, secretsOf, SITE_ROUTES } from "../support/route-rules";
import { sharedServer } from "../support/test-server";

const server = sharedServer();
let cast;
let shared;

beforeAll(async () => {
  cast = await registerCast(server);
  shared = await fullSite(server, cast);
});

const outcomes = (roles, allowed) =>
  Object.fromEntries(roles.map((role) => [role, allowed.includes(role) ? "allowed" : "refused"]));

function call(caller, route, { query, body, ...params } = {}) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name] ?? randomUUID());
  return caller.request(method, `${path}?${new URLSearchParams(query)}`, body);
}

const leaksIn = (scene, role, received) =>
  secretsOf(scene)
    .filter(([, value, holders]) => !holders.includes(role) && JSON.stringify(received ?? "").includes(value))
    .map(([what]) => `${role} was sent ${what}`);

describe("routes", () => {
  it("each have a row in the table", () => {
    const listed = new Set([...PUBLIC_ROUTES, ...ACCOUNT_ROUTES, ...SITE_ROUTES.map(([route]) => route)]);
    expect([...listed].sort()).toEqual(endpoints.map(nameOf).sort());
    expect(ACCOUNT_ROUTES.filter((route) => route.includes(":"))).toEqual([]);
  });

  it("need a sign-in, but for the public ones", async () => {
    const open = [];
    for (const route of endpoints.map(nameOf)) if ((await call(server, route)).status !== 401) open.push(route);
    expect(open.sort()).toEqual([...PUBLIC_ROUTES].sort());
  });

  it.each(SITE_ROUTES.map(([route, allowed, prepare, options]) => ({ route, allowed, prepare, ...options })))(
    "$route is for $allowed",
    async ({ route, allowed, prepare, ownSite }) => {
      const scene = ownSite ? await fullSite(server, cast) : shared;
      const seen = {};
      const leaks = [];
      // The refused go first, with the very request that then succeeds: so it was valid, and they did not use it up.
      let request = await prepare(scene);
      for (const role of [...ROLES.filter((other) => !allowed.includes(other)), ...allowed]) {
        if (allowed.indexOf(role) > 0) request = await prepare(scene);
        const { status, body } = await call(cast[role], route, request);
        seen[role] = status < 300 ? "allowed" : [403, 404].includes(status) ? "refused" : body;
        leaks.push(...leaksIn(scene, role, body));
      }
      expect(seen).toEqual(outcomes(ROLES, allowed));
      expect(leaks).toEqual([]);
    },
  );

  it.each(ACCOUNT_ROUTES.filter((route) => route.startsWith("GET")))("%s tells each only their own", async (route) => {
    for (const role of ROLES) {
      const { status, body } = await call(cast[role], route);
      expect([status, leaksIn(shared, role, body)]).toEqual([200, []]);
    }
  });
});

describe("socket frames", () => {
  const VISITORS = ["visitor", "invitee"];
  const SENDERS = [...ROLES, ...VISITORS];
  const sockets = {};
  let scene;

  beforeAll(async () => {
    scene = await fullSite(server, await registerCast(server));
    for (const role of ROLES) sockets[role] = await scene[role].connect();
    sockets.visitor = await server.visit(scene.qrCode.token);
    sockets.invitee = await server.visit(scene.invitation.token);
  });

  async function send(socket, frame) {
    socket.send(frame);
    await socket.flush();
  }

  const calling = (unitOf) => async (socket) => {
    const requestId = randomUUID();
    await send(socket, { type: "call.start", unitId: unitOf(), requestId });
    const call = socket.all("call.state").find((state) => state.requestId === requestId);
    if (call) await send(socket, { type: "call.end", callId: call.callId });
    return !!call;
  };

  /** During another visitor's call to the resident: whether the frame reaches that visitor, or moves the call. */
  const meddling =
    ({ answered, ...fields } = {}) =>
    async (socket, type) => {
      const caller = await server.visit(scene.qrCode.token);
      const { callId } = await dial(caller, scene.flat);
      const { legId } = await sockets.resident.next("call.ring", { callId });
      await caller.next("call.leg", { legId });
      if (answered) await send(sockets.resident, { type: "call.answer", callId });
      const heard = () => ["call.state", "call.leg", "call.signal"].flatMap(caller.all).length;
      await caller.flush();
      const before = heard();

      await send(socket, { type, callId, legId, ...fields });
      await server.settled();
      await caller.flush();
      const moved = heard() > before;
      await send(caller, { type: "call.end", callId });
      await caller.close();
      return moved;
    };

  async function signingInAgain(socket) {
    await send(socket, { type: "auth", token: scene.manager.tokens.accessToken });
    return socket.all("ready").length > 1;
  }

  const FRAMES = [
    ["auth", [], signingInAgain],
    ["ping", SENDERS, (socket) => socket.flush().then(() => true)],
    ["call.start", ["manager", "staff", "resident", "neighbour", ...VISITORS], calling(() => scene.flat.id)],
    ["call.start", ["manager", "staff", "resident", "neighbour", "guest", ...VISITORS], calling(() => scene.desk.id)],
    ["call.start", ["manager", "staff"], calling(() => scene.stay.roomUnitId)],
    ["call.answer", ["resident"], meddling()],
    ["call.decline", ["resident"], meddling()],
    ["call.end", ["resident"], meddling({ answered: true })],
    ["call.resume", ["resident"], meddling({ answered: true })],
    ["call.signal", ["resident"], meddling({ candidate: { candidate: "" } })],
    [
      "gate.open",
      ["manager", "resident", "neighbour", "guest"],
      async (socket) => (await press(socket, scene.point)) === "ok",
    ],
  ];

  it("each have a row in the table", () => {
    const types = clientFrameSchema.options.map(({ shape }) => shape.type.value);
    expect([...new Set(FRAMES.map(([type]) => type))].sort()).toEqual(types.sort());
  });

  it.each(FRAMES)("%s is for %j", async (type, allowed, attempt) => {
    if (type === "gate.open") await plugIn(server, scene.point);
    const seen = {};
    for (const role of SENDERS) seen[role] = (await attempt(sockets[role], type)) ? "allowed" : "refused";
    expect(seen).toEqual(outcomes(SENDERS, allowed));
  });

  it("from the server reach nobody without a place in the site", async () => {
    await scene.manager.post(`/sites/${scene.site.id}/alerts`, { scope: "site", title: "Water", body: "Off at noon" });
    await sockets.resident.next("alert");
    for (const role of ["earlyGuest", "applicant", "otherManager", "stranger"]) {
      await sockets[role].flush();
      const events = ["alert", "call.ring", "call.state", "call.leg", "call.signal", "gate.result"];
      expect(events.flatMap(sockets[role].all)).toEqual([]);
    }
  });
});
