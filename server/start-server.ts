import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { HOUR } from "@shared/durations";
import { authenticate } from "./accounts";
import { createDoorkeeper } from "./doorkeeper";
import { featureFactories } from "./features";
import { OperatorError } from "./platform/errors";
import type { Feature, UpgradeHandler } from "./platform/feature";
import { createHttpApp } from "./platform/http/app";
import { openPlatform, type PlatformParts } from "./platform/platform";
import type { Settings } from "./platform/settings";
import { createSocketHub } from "./platform/sockets/hub";

async function listen(http: Server, { port, host }: Settings) {
  try {
    await once(http.listen(port, host), "listening");
    return (http.address() as AddressInfo).port;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === "EADDRINUSE" ? "the port is in use" : code;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to another`);
  }
}

export async function startServer(settings: Settings, parts?: PlatformParts) {
  // Listening comes first, since links are made from the port; until the features are up, connections are turned away.
  const http = createServer().on("connection", turnAway);
  const port = await listen(http, settings);
  const platform = await openPlatform(settings, settings.publicUrl ?? `http://localhost:${port}`, parts).catch(
    (error: unknown) => {
      http.close();
      throw error;
    },
  );

  const features: Feature[] = [];
  for (const createFeature of featureFactories) features.push(await createFeature(platform));
  const hub = createSocketHub(platform, features, createDoorkeeper(platform));
  const upgrades = new Map<string, UpgradeHandler>([
    ["/ws", hub.upgrade],
    ...features.flatMap((feature) => Object.entries(feature.upgrades ?? {})),
  ]);

  http
    .off("connection", turnAway)
    .on(
      "request",
      createHttpApp(platform, features, (token) => authenticate(platform, token)),
    )
    .on("upgrade", (request, stream, head) => {
      const upgrade = upgrades.get(request.url?.split("?")[0] ?? "");
      if (upgrade) upgrade(request, stream, head);
      else stream.destroy();
    });

  platform.tasks.every(HOUR, async () => {
    for (const feature of features) await feature.prune?.();
  });

  async function stop() {
    const closed = new Promise((resolve) => http.close(resolve));
    for (const feature of features) await feature.stop?.();
    await hub.close();
    http.closeAllConnections();
    await closed;
    await platform.close();
  }

  return { port, platform, stop };
}

function turnAway(connection: { destroy(): void }) {
  connection.destroy();
}
