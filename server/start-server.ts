import { HOUR } from "@shared/durations";
import { authenticate } from "./accounts";
import { createDoorkeeper } from "./doorkeeper";
import { featureFactories } from "./features";
import type { Feature, UpgradeHandler } from "./platform/feature";
import { createHttpApp } from "./platform/http/app";
import { createFloodGuard, type FloodGuard } from "./platform/http/flood";
import { openListener } from "./platform/http/listener";
import { openPlatform, type PlatformParts } from "./platform/platform";
import { publicUrlOf, type Settings } from "./platform/settings";
import { createSocketHub } from "./platform/sockets/hub";

const UNTRUSTED_PROXY =
  "PUBLIC_URL is HTTPS, so a proxy stands in front, but TRUST_PROXY is 0. Until it is set, all visitors count as one " +
  "address: they share its rate limits, and Decline for everyone keeps them all out";

const routeUpgrades =
  (handlers: Map<string, UpgradeHandler>, guard: FloodGuard): UpgradeHandler =>
  (request, stream, head) => {
    const handler = handlers.get(request.url?.split("?")[0] ?? "");
    const refuse = (status: string) => stream.end(`HTTP/1.1 ${status}\r\n\r\n`, () => stream.destroy());
    // Node leaves an upgraded connection with no listener for errors, and one that nobody hears ends the process.
    stream.on("error", destroy);
    if (!handler) return refuse("404 Not Found");
    guard(request).then(
      () => handler(request, stream, head),
      () => refuse("429 Too Many Requests"),
    );
  };

function destroy(this: { destroy(): void }) {
  this.destroy();
}

export async function startServer(settings: Settings, parts?: PlatformParts) {
  const listener = await openListener(settings);
  const platform = await openPlatform(settings, publicUrlOf(settings, listener.port), parts).catch(
    async (error: unknown) => {
      await listener.drain();
      throw error;
    },
  );

  if (platform.publicUrl.startsWith("https:") && settings.trustProxy === 0) platform.log.warn(UNTRUSTED_PROXY);

  const features: Feature[] = [];
  for (const createFeature of featureFactories) features.push(await createFeature(platform));
  const hub = createSocketHub(platform, features, createDoorkeeper(platform));
  const upgrades = new Map<string, UpgradeHandler>([
    ["/ws", hub.upgrade],
    ...features.flatMap((feature) => Object.entries(feature.upgrades ?? {})),
  ]);
  const guard = createFloodGuard(settings);
  listener.serve(
    createHttpApp(platform, features, (token) => authenticate(platform, token), guard),
    routeUpgrades(upgrades, guard),
  );

  platform.tasks.every(HOUR, async () => {
    for (const feature of features) await platform.tasks.run(() => feature.prune?.());
  });

  /** Connected calls go on: their sound does not pass through here, and their sockets dial again. */
  async function stop() {
    await listener.drain();
    for (const feature of features) await platform.tasks.run(() => feature.stop?.());
    await hub.close();
    await platform.close();
  }

  return { port: listener.port, platform, stop };
}
