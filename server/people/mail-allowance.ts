import { DAY, SECOND } from "@shared/durations";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";

const MAILS_TO_ONE_ADDRESS = 5;

/** Anyone can register again, so the server as a whole mails no more than this many accounts could. */
const ACCOUNTS_WORTH = 2;

function createLimits({ limiter, settings: { inviteMailsPerDay } }: Platform) {
  const daily = (name: string, times: number) =>
    limiter({ name, times, seconds: DAY / SECOND, message: `The limit is ${times} invites by mail a day` });
  return {
    byAccount: daily("invite-mails-by-account", inviteMailsPerDay),
    inAll: daily("invite-mails-in-all", ACCOUNTS_WORTH * inviteMailsPerDay),
    toAddress: daily("invite-mails-to-address", MAILS_TO_ONE_ADDRESS),
  };
}

const limitsByServer = new WeakMap<Platform["mail"], ReturnType<typeof createLimits>>();

/** Counts one invite mail, and says whether it may go. Without this, any stranger could send bulk mail through us. */
export async function takeMailAllowance(platform: Platform, makerId: string, address: string) {
  const limits = limitsByServer.get(platform.mail) ?? createLimits(platform);
  limitsByServer.set(platform.mail, limits);
  try {
    // In this order, an account that is past its limit uses up nothing that is shared.
    await limits.byAccount.take(makerId);
    await limits.inAll.take("all");
    await limits.toAddress.take(address);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
