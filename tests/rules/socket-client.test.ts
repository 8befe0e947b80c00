import { expect, test } from "vitest";
import { jitteredBackOff } from "@shared/socket/back-off";
import { scriptedSocket, steppedTimers } from "../support/fake-call-platform";

async function connected(options?) {
  const timers = steppedTimers();
  const { socket, server } = await scriptedSocket(timers, options);
  await server.admit();
  return { socket, server, timers };
}

test("a frame sent while offline is dropped, not queued", async () => {
  const { socket, server } = await connected();
  server.drop();
  expect(socket.status.getState()).toBe("offline");
  expect(socket.send({ type: "gate.open", accessPointId: "gate" })).toBe(false);
  await server.reconnect();
  expect(socket.status.getState()).toBe("online");
  expect(server.frames.map(({ type }) => type)).toEqual(["auth", "auth"]);
});

test("a server that has gone silent is noticed within 15 seconds", async () => {
  const { socket, server, timers } = await connected();
  await timers.pass(60_000);
  expect(server.wires).toHaveLength(1);
  server.answersPings = false;
  await timers.pass(15_000);
  expect(server.wires[0].closed).toBe(true);
  expect(socket.status.getState()).toBe("offline");
});

test("a connection that never opens is given up and tried again", async () => {
  const timers = steppedTimers();
  const { server } = await scriptedSocket(timers);
  await timers.pass(11_000);
  expect(server.wires.map(({ closed }) => closed)).toEqual([true, false]);
});

test("after a refusal it asks for new credentials, and stops when there are none", async () => {
  const tokens = ["old", "new"];
  const credentials = async ({ refused }) => (refused && tokens.shift(), tokens[0] && { token: tokens[0] });
  const { socket, server, timers } = await connected({ credentials });
  await server.tell({ type: "error", code: "unauthenticated" });
  server.drop();
  await server.reconnect();
  expect(server.sent("auth").map(({ token }) => token)).toEqual(["old", "new"]);

  await server.tell({ type: "error", code: "unauthenticated" });
  server.drop();
  await timers.pass(1000);
  expect(socket.status.getState()).toBe("stopped");
});

test("a dead link stops it for good", async () => {
  const { socket, server, timers } = await connected();
  await server.tell({ type: "error", code: "link_invalid" });
  socket.reconnectNow();
  await timers.pass(100);
  expect([socket.status.getState(), server.wires.length, timers.pending.size]).toEqual(["stopped", 1, 0]);
});

test("reconnectNow skips the back-off", async () => {
  const { socket, server, timers } = await connected({ backOff: () => 60_000 });
  server.drop();
  socket.reconnectNow();
  await timers.pass(100);
  expect(server.wires).toHaveLength(2);
});

test("the back-off doubles up to its ceiling, and jitter takes off at most half", () => {
  const waits = (random) => [1, 2, 3, 2000].map(jitteredBackOff({ random: () => random }));
  expect(waits(1)).toEqual([500, 1000, 2000, 10_000]);
  expect(waits(0)).toEqual([250, 500, 1000, 5000]);
});
