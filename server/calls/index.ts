import type { FeatureFactory } from "../platform/feature";
import { createAdmission } from "./admission";
import { gateOpened, rosterChanged, signedOut } from "./channels";
import { leaveCalls, tellPresentCall, unlessRevoked } from "./connections";
import { createEngine, REVIEW } from "./engine";
import { callFrames } from "./frames";
import { createPresence } from "./presence";
import { pruneCalls } from "./prune";
import { callRoutes } from "./routes";
import { createSweep, SWEEP_MS } from "./sweep";
import { watchServers } from "./takeover";

export { reviewCallOf, reviewLiveCalls, tellCallerGateOpened } from "./channels";
export { loadLineStates } from "./lines";
export { skipReasonOf } from "./routing/situation";

export const callsFeature: FeatureFactory = async (platform) => {
  const { bus, sockets, tasks } = platform;
  const engine = createEngine(platform);
  const admission = createAdmission(platform);
  const presence = createPresence(platform, engine.announcer);
  const retire = await watchServers(platform, engine, presence);
  const sweep = createSweep(platform, engine, presence);
  // Sockets that close because the server stops are left as they are: whoever takes over starts their clocks.
  let stopping = false;

  tasks.every(SWEEP_MS, () => stopping || sweep());

  bus.subscribe(rosterChanged, async ({ siteId }) => {
    for (const { id } of await engine.store.inSite(siteId)) {
      await tasks.run(() => engine.advance(id, unlessRevoked(platform, REVIEW)));
    }
  });

  bus.subscribe(signedOut, async ({ userId }) => {
    const call = await engine.store.loadFor(userId);
    if (call) await engine.advance(call.id, unlessRevoked(platform, REVIEW));
  });

  bus.subscribe(gateOpened, async ({ siteId, userId }) => {
    const call = await engine.store.loadFor(userId);
    if (call?.answeredBy !== userId || call.site.id !== siteId) return;
    sockets.tellSocket(call.callerEnd.socketId, { type: "call.gateOpened", callId: call.id });
  });

  return {
    routes: callRoutes(platform),
    frames: callFrames(platform, engine, admission),
    onAuthenticated: presence.opened,
    onReady: (client) => tellPresentCall(platform, engine, client),
    async onClosed(client) {
      if (stopping) return;
      await presence.closed(client);
      await leaveCalls(platform, engine, client);
    },
    prune: () => pruneCalls(platform),
    stop() {
      stopping = true;
      return tasks.run(retire);
    },
  };
};
