import { Registry } from "prom-client";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAdmission } from "@/server/calls/admission";
import { createEngine } from "@/server/calls/engine";
import { createCallStarter } from "@/server/calls/start";
import { MINUTE } from "@shared/durations";
import { dial, doorstepOf, from, pickUp } from "../../support/calls";
import { addPoint, invitationTo } from "../../support/gates";
import { hotelOf } from "../../support/hotel";
import { anonymous, PASSWORD } from "../../support/rest-client";
import { addUnit, createSite, moveIn } from "../../support/scenes";
import { openSocket } from "../../support/test-socket";
import { allLabels, labelsFile } from "../../support/units";

const ROUNDS = [1, 2, 3, 4, 5];

export function seamTests(server) {
  async function flatOf(resident) {
    const manager = await server.register("Marta");
    const site = await createSite(manager, "condominium");
    const unit = await addUnit(manager, site, "1A");
    return { manager, site, unit, membership: await moveIn(manager, unit, resident) };
  }

  async function missCall(manager, site, unit) {
    const visitor = await server.visit((await manager.post(`/sites/${site.id}/qr-codes`, { unitId: unit.id })).token);
    const { callId } = await dial(visitor, unit);
    visitor.send({ type: "call.end", callId });
    await visitor.flush();
  }

  test("no sign-in with the old password outlives a change of it", async () => {
    const ana = await server.register();
    const tokens = [];
    let changed = false;
    const keepSigningIn = async () => {
      while (!changed) {
        const { body } = await server.request("POST", "/auth/login", { email: ana.email, password: PASSWORD });
        if (body.accessToken) tokens.push(body.accessToken);
      }
    };
    const change = ana.put("/me/password", { currentPassword: PASSWORD, newPassword: "another long one" });
    await Promise.all([change.finally(() => (changed = true)), keepSigningIn(), keepSigningIn()]);
    for (const token of tokens) {
      const { status } = await anonymous(server.url, { authorization: `Bearer ${token}` }).request("GET", "/me");
      expect(status).toBe(401);
    }
  });

  test("a socket that is authenticating as its session or link ends is closed", async () => {
    const { site, unit, people } = await doorstepOf(server, "Ana");
    const newCode = () => people[0].post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
    for (const pings of ROUNDS) {
      const [device, { token: linkToken }] = [await people[0].anotherDevice(), await newCode()];
      const [phone, page] = [await openSocket(server.url), await openSocket(server.url)];
      const ending = Promise.all([device.post("/auth/logout"), newCode()]);
      for (let ping = 1; ping < pings; ping += 1) await server.get("/health");
      phone.send({ type: "auth", token: device.tokens.accessToken });
      page.send({ type: "auth", linkToken });
      await ending;
      expect(await Promise.all([phone.closed, page.closed])).toEqual([1008, 1008]);
    }
  });

  test("a socket hears nothing before `ready`, and so a signed-out one hears nothing at all", async () => {
    const ana = await server.register();
    const signedOut = await ana.anotherDevice();
    await signedOut.post("/auth/logout");
    const { sockets } = server.platform();
    const { add } = sockets;
    const spy = vi.spyOn(sockets, "add").mockImplementation((socket) => {
      add(socket);
      sockets.tellUsers([ana.id], { type: "changed", topics: ["me"] });
    });
    onTestFinished(() => spy.mockRestore());

    for (const [device, answer] of [
      [ana, "ready"],
      [signedOut, "error"],
    ]) {
      const socket = await openSocket(server.url);
      socket.send({ type: "auth", token: device.tokens.accessToken });
      await socket.next(answer);
      expect(socket.all("changed")).toEqual([]);
    }
  });

  test("a device that ignores the close of its socket loses its call all the same", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    await dial(visitor, unit);
    await pickUp(phones[0]);
    phones[0].raw.pause();
    const signedOutAt = performance.now();
    await people[0].post("/auth/logout");
    await visitor.next("call.state", { state: "ended" });
    expect(performance.now() - signedOutAt).toBeLessThan(10_000);
  });

  test("a sign-out ends the device's call, even if it has no socket", async () => {
    const { unit, people, phones, visitor } = await doorstepOf(server, "Ana");
    await dial(visitor, unit);
    await pickUp(phones[0]);
    await phones[0].close();
    await visitor.next("call.peer", { connected: false });
    await people[0].post("/auth/logout");
    expect(await visitor.next("call.state", { state: "ended" })).toMatchObject({ media: "video" });
  });

  test("a socket that stops reading is dropped once a megabyte waits for it", async () => {
    const ana = await server.register();
    const socket = await ana.connect();
    const { sockets } = server.platform();
    const [client] = [...sockets.local.values()].filter(({ identity }) => identity.userId === ana.id);
    socket.raw.pause();
    const filler = { type: "error", code: "invalid", message: "x".repeat(60_000) };
    for (let sent = 0; sent < 1000; sent += 1) client.tell(filler);
    await expect.poll(() => sockets.local.has(client.id)).toBe(false);
  });

  test("revoking an invitation ends its call, even if the visitor has no socket", async () => {
    const { site, unit, people, phones } = await doorstepOf(server, "Ana");
    const [ana] = people;
    const invitation = await ana.post(`/units/${unit.id}/invitations`, invitationTo(await addPoint(ana, site)));
    const visitor = await server.visit(invitation.token);
    await dial(visitor, unit);
    await pickUp(phones[0]);
    await visitor.close();
    await phones[0].next("call.peer", { connected: false });
    await ana.post(`/invitations/${invitation.id}/revoke`);
    await phones[0].next("call.state", { state: "ended" });
  });

  test("a claim and a change of guest at one moment both get a plain answer, and the old guest has nothing", async () => {
    const [{ manager, book }, guest] = await Promise.all([hotelOf(server), server.register("Gil")]);
    for (const round of ROUNDS) {
      const stay = await book();
      const [claim, edit] = await Promise.all([
        guest.request("POST", "/claims", { code: stay.claimCode }),
        manager.request("PATCH", `/reservations/${stay.id}`, { guestEmail: `other${round}@example.com` }),
      ]);
      expect([200, 410]).toContain(claim.status);
      expect([edit.status, (await guest.get("/me")).memberships]).toEqual([200, []]);
      await manager.post(`/reservations/${stay.id}/cancel`);
    }
  });

  test("whoever moves out while making a QR code, or while being rung, keeps neither", async () => {
    const rui = await server.register("Rui");
    const { manager, site, unit, membership } = await flatOf(rui);
    const [phone, { token }] = [await rui.connect(), await manager.post(`/sites/${site.id}/qr-codes`, {})];
    const visitor = await server.visit(token);
    await Promise.all([
      manager.delete(`/memberships/${membership.id}`),
      visitor.send({ type: "call.start", unitId: unit.id, requestId: unit.id }),
      ...ROUNDS.map(() => rui.request("POST", `/sites/${site.id}/qr-codes`, { unitId: unit.id })),
    ]);
    expect((await manager.get(`/sites/${site.id}/qr-codes?unitId=${unit.id}`)).items).toEqual([]);
    await visitor.next("call.state", { state: "missed" });
    await phone.flush();
    expect(phone.all("call.cancelled").length).toBe(phone.all("call.ring").length);
  });

  test("whoever is removed between being let to call and the call being stored loses that call", async () => {
    const rui = await server.register("Rui");
    const { manager, site, membership } = await flatOf(rui);
    const desk = await addUnit(manager, site, "Desk", "serviceUnit");
    const [phone] = [await rui.connect(), await manager.connect()];
    const start = createCallStarter(
      server.platform(),
      createEngine({ ...server.platform(), metrics: new Registry() }),
      {
        async admit(...request) {
          const admitted = await createAdmission(server.platform()).admit(...request);
          await manager.delete(`/memberships/${membership.id}`);
          await server.settled();
          return admitted;
        },
      },
    );
    const client = [...server.platform().sockets.local.values()].find(({ identity }) => identity.userId === rui.id);
    await start(client, { unitId: desk.id, requestId: desk.id });
    await phone.next("call.state", { state: "missed" });
  });

  test("a page hears of its call, though a copy takes it up before the database has confirmed it", async () => {
    const { unit, qrCode, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
    const copy = await anotherVisitor();
    const platform = server.platform();
    const clients = [...platform.sockets.local.values()].filter(({ identity }) => identity.linkId === qrCode.id);
    const engine = createEngine({ ...platform, metrics: new Registry() });
    const start = createCallStarter(platform, engine, createAdmission(platform));
    const frame = { unitId: unit.id, requestId: unit.id };
    const { insert } = engine.store;
    let takenUp;
    vi.spyOn(engine.store, "insert").mockImplementationOnce(async (...call) => {
      await insert(...call);
      takenUp = start(clients[1], frame);
      await server.get("/health");
    });
    await start(clients[0], frame);
    await takenUp;

    await Promise.all([visitor.flush(), copy.flush()]);
    expect([visitor.all("call.state"), copy.all("call.state")]).toMatchObject([[{ state: "ringing" }], [{}]]);
    expect(visitor.all("call.moved")).toHaveLength(1);
  });

  test("a guest sees none of the room's calls from before the stay was theirs", async () => {
    const { manager, site, rooms, checkIn } = await hotelOf(server);
    const { guest: first, stay } = await checkIn();
    await missCall(manager, site, rooms[0]);
    const callsSeenBy = async (guest) => (await guest.get(`/sites/${site.id}/calls`)).items.length;
    expect(await callsSeenBy(first)).toBe(1);

    await server.clock.advance(MINUTE);
    await manager.post(`/reservations/${stay.id}/cancel`);
    expect(await callsSeenBy((await checkIn("Hal")).guest)).toBe(0);
  });

  test("someone who has only asked to join hears nothing of the unit's calls or people", async () => {
    const [rui, applicant] = await Promise.all([server.register("Rui"), server.register("Eve")]);
    const { manager, site, unit } = await flatOf(rui);
    await applicant.post("/join-requests", { code: site.joinCode, unitLabel: "1A" });
    await server.settled();
    const [eavesdropper, phone] = [await applicant.connect(), await rui.connect()];
    await missCall(manager, site, unit);
    await expect
      .poll(() => phone.all("changed").flatMap(({ topics }) => topics))
      .toEqual(expect.arrayContaining(["calls", "recipients"]));
    await eavesdropper.flush();
    expect(eavesdropper.all("changed")).toEqual([]);
  });

  test("deleting an account made with someone else's address leaves that person's stay and invite alone", async () => {
    const [{ manager, desk, book }, impostor] = await Promise.all([hotelOf(server), server.register("Eve")]);
    const { email } = impostor;
    const stay = await book({ guestEmail: email });
    await manager.post(`/units/${desk.id}/recipients`, { email, role: "recipient" });
    await impostor.delete("/me");
    expect((await manager.get(`/reservations/${stay.id}`)).guestEmail).toBe(email);
    expect((await manager.get(`/units/${desk.id}/recipients`)).invited).toMatchObject([{ email }]);
  });

  test.each([
    ["comes straight from a private address", {}, true],
    ["came through a proxy that is not trusted", from("8.8.4.4"), false],
    ["claims a private address through one", from("10.0.0.7"), false],
    ["came through one that uses Forwarded", { headers: { forwarded: "for=8.8.4.4" } }, false],
    ["comes from a page on the same network", { origin: "http://192.168.1.5:8080" }, true],
    ["came through a tunnel with a public name", { headers: { host: "door.example.com" } }, false],
    ["came from a page with one", { origin: "http://door.example.com" }, false],
    ["came by HTTPS, and so through one that adds nothing", { origin: "https://door.example.com" }, false],
  ])("with no TURN, a call that %s connects before Answer only if that is safe", async (_, options, preview) => {
    const { unit, phones, anotherVisitor } = await doorstepOf(server, "Ana");
    await dial(await anotherVisitor(options), unit);
    expect((await phones[0].next("call.ring")).preview).toBe(preview);
  });

  test.each(["units", "rooms"])("every page of %s can be reached, whatever the labels", async (list) => {
    const manager = await server.register("Marta");
    const site = await createSite(manager, "hotel");
    const labels = Array.from({ length: 52 }, (_, number) => `${"\ufdfa".repeat(57)} ${number}`);
    await manager.post(`/sites/${site.id}/units/import`, labelsFile(labels));
    expect(await allLabels(manager, site, {}, list)).toEqual(labels);
  });
}
