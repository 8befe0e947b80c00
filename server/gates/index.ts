import type { FeatureFactory } from "../platform/feature";
import { pruneAccessLog, timeOutPending } from "./access-log";
import { serveCommands } from "./commands";
import { DEVICE_PATH, startDevices } from "./devices";
import { openerOf } from "./opener";
import { memberPresses } from "./presses";
import { accessPointRoutes } from "./routes";

export { disconnectOrphanedDevices } from "./devices";
export { demandPointsOfSite, pointsOfSite, statusOf } from "./points";
export { simulateDevice, simulatedBehaviours } from "./simulator";
export { openerOf };

export const gatesFeature: FeatureFactory = async (platform) => {
  // With no other server, whatever is pending died with the last run.
  if (!platform.settings.redisUrl) await timeOutPending(platform);
  const devices = await startDevices(platform);
  const commands = serveCommands(platform, devices.links);
  const { frames, testRoute } = memberPresses(platform);

  return {
    routes: [...accessPointRoutes(platform), testRoute],
    frames,
    upgrades: { [DEVICE_PATH]: devices.upgrade },
    prune: () => pruneAccessLog(platform),
    async stop() {
      openerOf(platform).stop();
      commands.stop();
      await devices.stop();
    },
  };
};
