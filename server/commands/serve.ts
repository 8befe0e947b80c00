import { Command } from "commander";
import { obey } from "../operations";
import { openControl } from "../platform/control";
import { readSettings } from "../platform/settings";
import { startServer } from "../start-server";

export const serveCommand = new Command("serve")
  .description("run the server, with the web app and the visitor page")
  .action(async () => {
    const settings = readSettings(process.env);
    const { platform, port, stop } = await startServer(settings);
    const closeControl = settings.databaseUrl
      ? undefined
      : await openControl(settings.dataDir, (order) => obey(platform, order));
    // The listeners stay: Ctrl+C under npm arrives twice, and the second must not cut the drain short.
    const signalled = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
    platform.log.info({ port, url: platform.publicUrl }, `Ready at ${platform.publicUrl}`);

    await signalled;
    platform.log.info("Stopping: requests under way will finish");
    closeControl?.();
    await stop();
  });
