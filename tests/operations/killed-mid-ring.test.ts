import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { dial, doorstepOf, pickUp, storyOf } from "../support/calls";
import { addPoint, plugIn } from "../support/gates";
import { startServerProcess } from "../support/server-process";

test("killed during a turn and a gate command, the server keeps the call and the attempt, and nobody stays busy", async () => {
  const server = await startServerProcess({ env: { RING_SECONDS: "120" } });
  onTestFinished(() => server.stop());
  const { site, unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
  const { callId, start } = await dial(visitor, unit);
  phones[0].send({ type: "call.decline", callId });
  await phones[1].next("call.ring");
  const point = await addPoint(people[0], site);
  const device = await plugIn(server, point, "silent");
  phones[0].send({ type: "gate.open", accessPointId: point.id });
  await once(device, "command");

  await server.restart("SIGKILL");
  const caller = await anotherVisitor();
  expect(await dial(caller, unit, start)).toMatchObject({ callId, state: "ringing", progress: "next" });
  const [ana, ben] = [await people[0].connect(), await people[1].connect()];
  const { legId, remainingMs } = await pickUp(ben);
  expect(remainingMs).toBeLessThan(120_000);
  await caller.next("call.state", { state: "answered", legId });
  expect(await storyOf(people[0], callId)).toEqual(["Ana declined", "Ben answered"]);
  expect(ana.all("call.ring")).toEqual([]);

  ben.send({ type: "call.end", callId });
  await caller.next("call.state", { state: "ended" });
  const next = await dial(caller, unit);
  ana.send({ type: "call.decline", callId: next.callId });
  await ben.next("call.ring", { callId: next.callId });

  const { items } = await people[0].get(`/sites/${site.id}/access-events`);
  expect(items).toMatchObject([{ actorName: "Ana", result: "timeout" }]);
  expect(device.commands).toBe(1);
});
