import { createSocket } from "node:dgram";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { MINUTE } from "@shared/durations";
import { turnCredentials } from "@/server/calls/ice";
import { findProgram } from "../../scripts/find-program.mjs";
import { startCoturn } from "../support/coturn";
import { launch } from "../support/processes";

test("the shipped coturn config takes live credentials only, and relays nothing into its own machine", async () => {
  const coturn = await startCoturn({ loopbackPeers: false });
  const peer = createSocket("udp4");
  await once(peer.bind(0, "127.0.0.1"), "listening");
  onTestFinished(() => Promise.all([coturn.stop(), peer.close()]));

  async function relayWith(expiresAt) {
    const { username, credential } = turnCredentials(coturn.env.TURN_SECRET, expiresAt, "call");
    const target = ["-e", "127.0.0.1", "-r", String(peer.address().port), "-p", String(coturn.port), "127.0.0.1"];
    const signIn = ["-u", username, "-w", credential];
    const client = launch(findProgram("turnutils_uclient"), ["-c", "-n", "1", ...signIn, ...target]);
    return (await client.exited).output;
  }

  expect(await relayWith(Date.now() + MINUTE)).toMatch(/channel bind: error 403/);
  expect(await relayWith(Date.now() - MINUTE)).toMatch(/Cannot complete Allocation/);
});
