import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { describe, expect, it, onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { simulateDevice } from "@/server/gates";
import { logPending, pruneAccessLog } from "@/server/gates/access-log";
import { accessPoints } from "@/server/gates/tables";
import { DAY, SECOND } from "@shared/durations";
import { addPoint, gatedSite, grant, invitationTo, plugIn, press, relayUrl } from "../support/gates";
import { manualClock } from "../support/manual-clock";
import { sharedServer, startTestServer } from "../support/test-server";

const networkClock = manualClock();
const server = sharedServer({ networkClock });

const statusBecomes = (points, status) => expect.poll(async () => (await points())[0].status).toBe(status);
const resultsIn = async (log) => (await log()).map(({ result }) => result).sort();

/** A bare socket, for what the simulator is too well behaved to do. */
async function bareDevice(point, options = {}) {
  const socket = new WebSocket(relayUrl(server, point), options).on("error", () => {});
  const commands = [];
  socket.on("message", (data) => commands.push(JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  return {
    socket,
    commands,
    closed: new Promise((resolve) => socket.on("close", resolve)),
    send: (frame) => socket.send(JSON.stringify(frame)),
    /** Resolves once each side has read all that the other sent before. */
    async flush() {
      socket.ping();
      await once(socket, "pong");
    },
  };
}

describe("access points", () => {
  it("show their device address once, keep only its hash, and follow their device's connection", async () => {
    const { point, points } = await gatedSite(server);
    const { deviceUrl, ...listed } = point;
    expect(await points()).toEqual([{ ...listed, status: "unknown", lastResult: null, lastAt: null }]);
    const stored = await server.database.db.select().from(accessPoints);
    expect(JSON.stringify(stored)).not.toContain(new URL(deviceUrl).searchParams.get("token"));

    const device = await plugIn(server, point);
    expect((await points())[0].status).toBe("online");
    device.stop();
    await statusBecomes(points, "offline");
  });

  it("turn the old device away once the secret is replaced or the point deleted, and keep the log", async () => {
    const { manager, point, log } = await gatedSite(server);
    const old = await bareDevice(point);
    const renewed = await manager.post(`/access-points/${point.id}/secret`);
    await old.closed;
    await once(simulateDevice(relayUrl(server, point)), "rejected");

    const device = await plugIn(server, renewed);
    await manager.patch(`/access-points/${point.id}`, { name: "Side gate", deviceId: "another" });
    expect(await manager.post(`/access-points/${point.id}/test`)).toEqual({ result: "ok" });
    await Promise.all([once(device, "disconnected"), manager.delete(`/access-points/${point.id}`)]);
    expect(await log()).toMatchObject([{ accessPointName: "Side gate", means: "test", actorName: "Marta" }]);
  });

  it("know a device by its secret, whatever id it claims", async () => {
    const { manager, site, point, points } = await gatedSite(server);
    const impostor = await bareDevice(await addPoint(manager, site, "Shed"));
    impostor.send({ src: point.deviceId, method: "NotifyFullStatus", params: {} });
    await impostor.flush();
    expect((await points()).map(({ status }) => status)).toEqual(["unknown", "online"]);
    expect(await press(await manager.connect(), point)).toBe("fail");
    expect(impostor.commands).toEqual([]);
  });

  it("keep a device's newest connection, and drop one that sends too much or answers no ping", async () => {
    const { point, points } = await gatedSite(server);
    const first = await bareDevice(point);
    const second = await bareDevice(point);
    await first.closed;
    await server.settled();
    expect((await points())[0].status).toBe("online");
    second.socket.send("x".repeat(65 * 1024));
    expect(await second.closed).toBe(1009);

    await bareDevice(point, { autoPong: false });
    await networkClock.advance(15 * SECOND);
    await networkClock.advance(15 * SECOND);
    await statusBecomes(points, "offline");
  });
});

describe("opening", () => {
  it("pulses the right door of three, once, when Open is tapped twice", async () => {
    const { manager, resident, membership, site, point, points, log } = await gatedSite(server);
    const doors = [point, await addPoint(manager, site, "Garage"), await addPoint(manager, site, "Pool")];
    const devices = await Promise.all(doors.map((door) => plugIn(server, door)));
    await grant(manager, membership, ...doors);
    const socket = await resident.connect();
    const garage = { accessPointId: doors[1].id };

    socket.send({ type: "gate.open", ...garage });
    socket.send({ type: "gate.open", ...garage });
    await socket.next("gate.result", { ...garage, result: "ok" });
    await socket.next("gate.result", { ...garage, result: "ok" });

    const at = server.clock.now().toISOString();
    const event = { ...garage, actor: membership.id, actorName: "Rui", result: "ok", at };
    expect(devices.map(({ commands }) => commands)).toEqual([0, 1, 0]);
    expect(await log()).toMatchObject([event, event]);
    expect((await points())[1]).toMatchObject({ lastResult: "ok", lastAt: at });
  });

  it("gives one pulse to a second tap that still waits its turn when the device answers the first", async () => {
    const { manager, point } = await gatedSite(server);
    const device = await plugIn(server, point);
    const socket = await manager.connect();
    socket.send({ type: "gate.open", accessPointId: point.id });
    for (let ahead = 0; ahead < 12; ahead += 1) socket.send({ type: "call.end", callId: randomUUID() });
    socket.send({ type: "gate.open", accessPointId: point.id });
    await socket.next("gate.result", { result: "ok" });
    await socket.next("gate.result", { result: "ok" });
    expect(device.commands).toBe(1);

    expect(await press(socket, point)).toBe("ok");
    expect(device.commands).toBe(2);
  });

  it("times a request's press from its arrival: it shares a pulse answered since, and opens nothing after 8 s", async () => {
    const { manager, unit, point } = await gatedSite(server);
    const device = await plugIn(server, point);
    const { token } = await manager.post(`/units/${unit.id}/invitations`, invitationTo(point));
    /** Resolves once the press has arrived, to a way to send the rest of it and get its result. */
    async function heldPress() {
      const held = request(`${server.url}/visit/${token}/open`, {
        method: "POST",
        headers: { expect: "100-continue" },
      });
      await once(held, "continue");
      return async () => {
        const [response] = await once(held.end(JSON.stringify({ accessPointId: point.id })), "response");
        return (await json(response)).result;
      };
    }

    const overtaken = await heldPress();
    await manager.post(`/access-points/${point.id}/test`);
    expect([await overtaken(), device.commands]).toEqual(["ok", 1]);

    const overdue = await heldPress();
    await server.clock.advance(8 * SECOND);
    const fresh = await heldPress();
    expect([await overdue(), device.commands]).toEqual(["timeout", 1]);
    expect([await fresh(), device.commands]).toEqual(["ok", 2]);
  });

  it("refuses and logs a press with no permission, and a visitor's socket opens nothing", async () => {
    const { manager, resident, membership, site, point, points, log } = await gatedSite(server);
    const device = await plugIn(server, point);
    const { token } = await manager.post(`/sites/${site.id}/qr-codes`, {});
    expect(await points(resident)).toEqual([]);
    expect(await press(await resident.connect(), point)).toBe("forbidden");
    expect(await press(await server.visit(token), point)).toBe("forbidden");
    expect((await server.request("POST", `/visit/${token}/open`, { accessPointId: point.id })).status).toBe(403);
    expect(await log()).toMatchObject([{ actor: membership.id, result: "refused" }]);
    expect(device.commands).toBe(0);
  });

  it("refuses a press that arrives together with its socket's close, as one held up on the way does", async () => {
    const { manager, point, log } = await gatedSite(server);
    const device = await plugIn(server, point);
    const socket = await manager.connect();
    socket.send({ type: "gate.open", accessPointId: point.id });
    await socket.close();
    await server.settled();
    expect(await resultsIn(log)).toEqual(["refused"]);
    expect(device.commands).toBe(0);
  });

  it("tells the caller when the person who answered opens a gate", async () => {
    const { manager, site, unit, resident, membership, point } = await gatedSite(server);
    await Promise.all([plugIn(server, point), grant(manager, membership, point)]);
    const { token } = await manager.post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
    const [phone, visitor] = [await resident.connect(), await server.visit(token)];
    visitor.send({ type: "call.start", unitId: unit.id, requestId: randomUUID() });
    const { callId } = await phone.next("call.ring");
    phone.send({ type: "call.answer", callId });
    await visitor.next("call.state", { state: "answered" });
    expect(await press(phone, point)).toBe("ok");
    await visitor.next("call.gateOpened", { callId });
    phone.send({ type: "call.end", callId });
    await visitor.next("call.state", { state: "ended" });
  });

  it("fails at once for a point that is not online, queues nothing, and reports a device's error", async () => {
    const { manager, point, points, log } = await gatedSite(server);
    const socket = await manager.connect();
    expect(await press(socket, point)).toBe("fail");
    const device = await plugIn(server, point, "fail");
    expect(await press(socket, point)).toBe("fail");
    expect(device.commands).toBe(1);
    expect(await resultsIn(log)).toEqual(["fail", "fail"]);
    expect((await points())[0].lastResult).toBe("fail");
  });

  it("times out at 8 s, does not retry, and does not take the late reply for the next command's", async () => {
    const { manager, point, log } = await gatedSite(server);
    const device = await bareDevice(point);
    const socket = await manager.connect();
    async function pressAndWait(meanwhile) {
      const result = press(socket, point);
      await once(device.socket, "message");
      await meanwhile();
      await device.flush();
      await device.flush();
      await server.clock.advance(8 * SECOND - 1);
      await socket.flush();
      expect(socket.all("gate.result")).toHaveLength(device.commands.length - 1);
      await server.clock.advance(1);
      return result;
    }

    expect(await pressAndWait(() => {})).toBe("timeout");
    expect(await pressAndWait(() => device.send({ id: device.commands[0].id, result: {} }))).toBe("timeout");
    const command = { src: "intercom", method: "Switch.Set", params: { id: 0, on: true, toggle_after: 1 } };
    expect(device.commands).toMatchObject([command, command]);
    expect(await resultsIn(log)).toEqual(["timeout", "timeout"]);
  });

  it.each(["silent", "late"])("never says opened for a %s device", async (behaviour) => {
    const { manager, point } = await gatedSite(server);
    const device = await plugIn(server, point, behaviour);
    const socket = await manager.connect();
    const result = press(socket, point);
    await once(device, "command");
    await server.clock.advance(8 * SECOND);
    expect(await result).toBe("timeout");
    await server.clock.advance(2 * SECOND);
    await socket.flush();
    expect(socket.all("gate.result")).toHaveLength(1);
    expect(device.commands).toBe(1);
  });

  it("takes no rubbish for an acknowledgement", async () => {
    const { manager, point } = await gatedSite(server);
    const device = await bareDevice(point);
    const result = press(await manager.connect(), point);
    await once(device.socket, "message");
    const [{ id }] = device.commands;
    device.socket.send("{not json");
    device.socket.send(Buffer.from([0xff, 0]));
    for (const frame of [null, [], { id }, { result: {} }, { id: String(id), result: {} }]) device.send(frame);
    device.send({ id, result: {}, error: { code: -103 } });
    expect(await result).toBe("fail");
  });

  it.each([
    ["sends nothing to a device that answers no ping", 0],
    ["cannot tell that the command arrived", 1],
  ])("resets the connection at a timeout when it %s", async (_, pongs) => {
    const { manager, point } = await gatedSite(server);
    const device = await bareDevice(point, { autoPong: false });
    const result = press(await manager.connect(), point);
    const [probe] = await once(device.socket, "ping");
    device.socket.pong(pongs ? probe : "an earlier ping");
    await device.flush();
    await server.clock.advance(8 * SECOND);
    expect(await result).toBe("timeout");
    await device.closed;
    expect(device.commands).toHaveLength(pongs);
  });

  it("sends no pulse when the device reconnects, or the server restarts, after a command", async () => {
    const { manager, point, log } = await gatedSite(server);
    const first = await bareDevice(point);
    const socket = await manager.connect();
    const result = press(socket, point);
    await once(first.socket, "message");
    first.socket.terminate();
    const second = await bareDevice(point);
    await server.clock.advance(8 * SECOND);
    expect(await result).toBe("timeout");
    await second.flush();
    expect(second.commands).toEqual([]);

    void press(socket, point);
    await once(second.socket, "message");
    await server.restart();
    const third = await bareDevice(point);
    await server.clock.advance(60 * SECOND);
    await third.flush();
    expect(third.commands).toEqual([]);
    expect(await resultsIn(log)).toEqual(["timeout", "timeout"]);
  });
});

describe("with two servers", () => {
  /** A second server on the same database. `bus.held` keeps messages between the two back until `deliver`. */
  async function twoServers() {
    const other = await startTestServer({ database: server.database, clock: server.clock });
    const bus = { held: undefined, deliver: () => bus.held.splice(0).forEach((forward) => forward()) };
    const ends = [server, other].map((each) => each.platform().bus);
    const local = ends.map(({ publish }) => publish);
    ends.forEach((end, index) => {
      end.publish = (...message) => {
        local[index](...message);
        const forward = () => local[1 - index](...message);
        if (bus.held) bus.held.push(forward);
        else forward();
      };
    });
    onTestFinished(async () => {
      ends[0].publish = local[0];
      await other.stop();
    });
    return { other, bus, ...(await gatedSite(server)) };
  }

  it("gives one pulse for presses on both", async () => {
    const { other, manager, point } = await twoServers();
    const device = await bareDevice(point);
    const sockets = [await manager.connect(), await manager.connect({ url: other.url })];
    const results = Promise.all(sockets.map((socket) => press(socket, point)));
    await Promise.all([once(device.socket, "message"), ...sockets.map((socket) => socket.flush())]);
    device.send({ id: device.commands[0].id, result: { was_on: false } });
    expect(await results).toEqual(["ok", "ok"]);
    await device.flush();
    expect(device.commands).toHaveLength(1);
  });

  it("drops a command that reaches the device's server late", async () => {
    const { other, bus, manager, point } = await twoServers();
    const device = await bareDevice(point);
    const socket = await manager.connect({ url: other.url });
    bus.held = [];
    const result = press(socket, point);
    await socket.flush();
    await server.clock.advance(8 * SECOND);
    expect(await result).toBe("timeout");
    bus.deliver();
    await server.settled();
    await device.flush();
    expect(device.commands).toEqual([]);
    expect(device.socket.readyState).toBe(WebSocket.OPEN);
  });

  it("shows a point as offline, and says so, once its server has stopped renewing it", async () => {
    const { other, manager, point, points } = await twoServers();
    await plugIn(other, point);
    for (let round = 0; round < 6; round += 1) await server.clock.advance(10 * SECOND);
    expect((await points())[0].status).toBe("online");
    await Promise.all([server.settled(), other.platform().tasks.stop()]);
    const socket = await manager.connect();
    await server.clock.advance(30 * SECOND);
    expect((await socket.next("changed")).topics).toEqual(["access-points"]);
    expect((await points())[0].status).toBe("offline");
    expect(await press(socket, point)).toBe("fail");
  });
});

describe("the access log", () => {
  it("shows an attempt once, when it has its result", async () => {
    const { manager, point, log } = await gatedSite(server);
    const device = await bareDevice(point);
    const result = press(await manager.connect(), point);
    await once(device.socket, "message");
    expect(await log()).toEqual([]);
    device.send({ id: device.commands[0].id, result: {} });
    expect([await result, await resultsIn(log)]).toEqual(["ok", ["ok"]]);
  });

  it("shows an attempt whose server died as a timeout, once its 8 s are up", async () => {
    const { point, log } = await gatedSite(server);
    await logPending(server.platform(), { id: randomUUID(), at: server.clock.now(), point, means: "app" });
    await server.clock.advance(8 * SECOND - 1);
    expect(await log()).toEqual([]);
    await server.clock.advance(1);
    expect(await resultsIn(log)).toEqual(["timeout"]);
  });

  it("is paged, loses a deleted account's name, and is kept for a year", async () => {
    const { manager, resident, site, point, log } = await gatedSite(server);
    const socket = await resident.connect();
    for (let count = 0; count < 51; count += 1) await press(socket, point);
    await resident.delete("/me");

    const first = await manager.get(`/sites/${site.id}/access-events`);
    const second = await manager.get(`/sites/${site.id}/access-events?cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
    expect(second).toMatchObject({ items: [{ actorName: null }], nextCursor: null });

    const pruneIn = (days) =>
      pruneAccessLog({ ...server.platform(), clock: manualClock(server.clock.now().getTime() + days * DAY) });
    await pruneIn(364);
    expect(await log()).toHaveLength(50);
    await pruneIn(366);
    expect(await log()).toEqual([]);
  });
});
