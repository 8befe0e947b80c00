import { expect, onTestFinished, test } from "vitest";
import { MINUTE } from "@shared/durations";
import { addUnit, createSite } from "../support/scenes";
import { startServerProcess } from "../support/server-process";
import { allLabels } from "../support/units";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);
const WRITERS = [1, 2, 3, 4];

test(`${ROUNDS} rounds of kill -9 under writes lose nothing acknowledged`, { timeout: ROUNDS * MINUTE }, async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.stop());
  const manager = await server.register();
  const site = await createSite(manager, "condominium");
  const acknowledged = [];

  for (let round = 0; round < ROUNDS; round += 1) {
    // Each round dies after a different number of writes, while the other writers are in the middle of theirs.
    const enough = acknowledged.length + 5 + ((round * 17) % 60);
    let killed;
    async function write(writer) {
      for (let count = 0; !killed; count += 1) {
        const { label } = await addUnit(manager, site, `${round}-${writer}-${count}`);
        if (acknowledged.push(label) >= enough) killed ??= server.kill();
      }
    }
    await Promise.all(WRITERS.map((writer) => write(writer).catch((error) => killed ?? Promise.reject(error))));
    await killed;
    await server.start();
    const stored = new Set(await allLabels(manager, site));
    expect(acknowledged.filter((label) => !stored.has(label))).toEqual([]);
  }
});
