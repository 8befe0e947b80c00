import { once } from "node:events";
import { Command, Option } from "commander";
import { simulateDevice, simulatedBehaviours } from "../gates";
import { OperatorError } from "../platform/errors";

type Behaviour = (typeof simulatedBehaviours)[number];

const reports: Record<Behaviour, string> = {
  reply: "The gate opens",
  fail: "Asked to open: replying with an error",
  late: "Asked to open: replying in 10 seconds",
  silent: "Asked to open: not replying",
};

const say = (line: string) => process.stdout.write(`${line}\n`);

export const gateCommand = new Command("gate")
  .description("run a simulated gate device, to try an access point with no hardware")
  .argument("<deviceUrl>", "the address shown when the access point was added")
  .addOption(new Option("--mode <mode>", "how it answers a command").choices(simulatedBehaviours).default("reply"))
  .action(async (deviceUrl: string, { mode }: { mode: Behaviour }) => {
    if (!/^wss?:\/\/[^#]+$/.test(deviceUrl) || !URL.canParse(deviceUrl)) {
      throw new OperatorError("Give the access point's device address, which starts with ws:// or wss://");
    }
    const device = simulateDevice(deviceUrl, { behaviour: mode })
      .on("connected", () => say("Connected, and waiting for a command"))
      .on("disconnected", (reason) => say(`Not connected (${reason}); trying again`))
      .on("command", () => say(reports[mode]));
    await once(device, "rejected");
    throw new OperatorError("The server does not know this device address. Make a new one under Access points");
  });
