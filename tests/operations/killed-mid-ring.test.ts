import { expect, onTestFinished, test } from "vitest";
import { dial, doorstepOf, pickUp, storyOf } from "../support/calls";
import { startServerProcess } from "../support/server-process";

test("killed during the second turn, the server comes back with the same call, and nobody stays busy", async () => {
  const server = await startServerProcess({ env: { RING_SECONDS: "120" } });
  onTestFinished(() => server.stop());
  const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana", "Ben");
  const { callId, start } = await dial(visitor, unit);
  phones[0].send({ type: "call.decline", callId });
  await phones[1].next("call.ring");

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
});
