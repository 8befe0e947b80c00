import { join } from "node:path";
import { eq } from "drizzle-orm";
import moment from "moment-timezone";
import { z } from "zod";
import { calendarDate, email, id } from "@shared/api/fields";
import { plans } from "@shared/subscriptions/plans";
import { createResetLink, findUserByEmail } from "../accounts";
import { checked, OperatorError } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { sites } from "../sites/tables";
import { setSubscription } from "../subscriptions";

const orderSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("reset-link"), email }),
  z.object({ kind: z.literal("plan"), site: z.string(), plan: z.enum(plans), renewalDate: calendarDate }),
  z.object({ kind: z.literal("snapshot") }),
]);

/** What an operator may ask from the command line. */
export type Order = z.input<typeof orderSchema>;

export const snapshotFolderOf = (dataDir: string) => join(dataDir, "snapshot", "database");

async function findSite({ db }: Platform, idOrName: string) {
  const matches = await db
    .select()
    .from(sites)
    .where(eq(id.safeParse(idOrName).success ? sites.id : sites.name, idOrName));
  const [site, ...namesakes] = matches;
  if (!site) throw new OperatorError(`No site has the id or name ${idOrName}`);
  if (namesakes.length === 0) return site;
  throw new OperatorError(
    `Several sites have that name. Give one's id: ${matches.map((match) => match.id).join(", ")}`,
  );
}

/** Gives what to tell the operator. */
export async function obey(platform: Platform, given: unknown) {
  const order = checked(orderSchema, given);
  switch (order.kind) {
    case "reset-link": {
      const user = await findUserByEmail(platform.db, order.email);
      if (!user) throw new OperatorError(`No account has the email ${order.email}`);
      return createResetLink(platform, user.id);
    }
    case "plan": {
      const site = await findSite(platform, order.site);
      const renewsAt = moment.tz(order.renewalDate, site.timezone).toDate();
      await setSubscription(platform, site.id, { plan: order.plan, renewsAt });
      return `${site.name} is on ${order.plan}, to be renewed on ${order.renewalDate}`;
    }
    case "snapshot":
      await platform.copyDatabaseTo?.(snapshotFolderOf(platform.settings.dataDir));
      return "";
  }
}
