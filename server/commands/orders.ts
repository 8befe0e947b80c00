import { Argument, Command } from "commander";
import { plans, type Plan } from "@shared/subscriptions/plans";
import { obey, type Order } from "../operations";
import { askRunningServer } from "../platform/control";
import { openPlatform } from "../platform/platform";
import { publicUrlOf, readSettings } from "../platform/settings";
import { demandStoredData, ifServerRuns, quietLog } from "./stored-data";

async function give(order: Order) {
  const settings = readSettings(process.env);
  demandStoredData(settings);
  const answer = await openPlatform(settings, publicUrlOf(settings, settings.port), { log: quietLog() }).then(
    (platform) => obey(platform, order).finally(platform.close),
    ifServerRuns(() => askRunningServer(settings.dataDir, order)),
  );
  console.log(answer);
}

export const resetLinkCommand = new Command("reset-link")
  .description("print a link with which someone can choose a new password, once, within an hour")
  .argument("<email>", "the account's email")
  .action((email: string) => give({ kind: "reset-link", email }));

export const planCommand = new Command("plan")
  .description("set a site's plan and renewal date")
  .argument("<site>", "the site's id, or its exact name")
  .addArgument(new Argument("<plan>").choices(plans))
  .argument("<renewal-date>", "as YYYY-MM-DD, in the site's time zone")
  .action((site: string, plan: Plan, renewalDate: string) => give({ kind: "plan", site, plan, renewalDate }));
