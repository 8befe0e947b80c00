#!/usr/bin/env node
import { Command } from "commander";
import packageJson from "../package.json";
import { backupCommand, moveCommand, restoreCommand } from "./commands/backups";
import { gateCommand } from "./commands/gate";
import { planCommand, resetLinkCommand } from "./commands/orders";
import { serveCommand } from "./commands/serve";
import { OperatorError, Refusal } from "./platform/errors";

const program = new Command(packageJson.name)
  .description(packageJson.description)
  .version(packageJson.version)
  .addHelpText(
    "after",
    "\nSettings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and others.",
  );

const commands = [serveCommand, backupCommand, restoreCommand, moveCommand, resetLinkCommand, planCommand, gateCommand];
for (const command of commands) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  program.error(error.message);
}
