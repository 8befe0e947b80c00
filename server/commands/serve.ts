import { Command } from "commander";
import { readSettings } from "../platform/settings";
import { startServer } from "../start-server";

export const serveCommand = new Command("serve")
  .description("run the server, with the web app and the visitor page")
  .action(async () => {
    const { platform, port, stop } = await startServer(readSettings(process.env));
    platform.log.info({ port, url: platform.publicUrl }, `Ready at ${platform.publicUrl}`);
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void stop());
  });
