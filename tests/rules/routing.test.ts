import fc from "fast-check";
import { expect, test } from "vitest";
import { endReasons } from "@shared/calls/api";
import { MINUTE } from "@shared/durations";
import { iceSettingsFor, turnCredentials } from "@/server/calls/ice";
import { readSettings } from "@/server/platform/settings";
import { createObserver } from "./routing/invariants";
import { moves } from "./routing/moves";
import { createWorld } from "./routing/world";

const weightedNames = Object.entries(moves).flatMap(([name, [weight]]) => Array(weight).fill(name));
const number = fc.noBias(fc.nat(1023));
const move = fc.tuple(fc.noBias(fc.constantFrom(...weightedNames)), number, number);

test("in over 10,000 random calls no ring is lost, doubled or stuck", () => {
  const endings = [];
  fc.assert(
    fc.property(fc.array(move, { maxLength: 300, size: "max" }), (script) => {
      const observer = createObserver();
      const world = createWorld(observer);
      for (const [name, x, y] of script) moves[name][1](world, x, y);
      world.passTime(30 * MINUTE);
      observer.atTheEnd(world.calls.values());
      endings.push(...[...world.calls.values()].map(({ endReason }) => endReason));
    }),
    { seed: 2027, numRuns: 450 },
  );
  expect(endings.length).toBeGreaterThan(10_000);
  // The two left out are decided before routing begins.
  expect(endReasons.filter((reason) => !endings.includes(reason))).toEqual(["blocked", "qrCallsPaused"]);
});

test("TURN credentials are those that coturn computes", () => {
  expect(turnCredentials("test-secret", 1_800_000_000_000, "call42")).toEqual({
    username: "1800000000:call42",
    credential: "jiWAgc8yRHtMahD46O4b6Uf6NXk=",
  });
});

test("with no TURN server set, no ICE server is named", () => {
  const settings = iceSettingsFor(readSettings({}), { id: "call42", startedAt: 0 });
  expect(settings).toEqual({ iceServers: [], iceTransportPolicy: "all" });
});
