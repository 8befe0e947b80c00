#!/usr/bin/env node
import { Command } from "commander";
import packageJson from "../package.json";
import { serveCommand } from "./commands/serve";
import { OperatorError } from "./platform/errors";

const program = new Command(packageJson.name)
  .description(packageJson.description)
  .version(packageJson.version)
  .addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
