import type { Role } from "@shared/sites/types";
import { inBatches } from "../platform/batches";
import type { Platform } from "../platform/platform";
import { describeClaim, type NewClaim } from "./claims";
import { takeMailAllowance } from "./mail-allowance";

const MAILS_AT_ONCE = 10;

const purposes: Record<Role, (place: string) => string> = {
  manager: (place) => `to manage the intercom of ${place}`,
  resident: (place) => `to the intercom of ${place}, as a resident`,
  recipient: (place) => `to answer the intercom of ${place}`,
  guest: (place) => `to use the intercom during your stay at ${place}`,
};

async function send({ db, mail }: Platform, to: string, { role, claimCode, claimUrl }: NewClaim) {
  const offer = await describeClaim(db, claimCode);
  if (!offer) return;
  const { site, unit, invitedBy } = offer;
  const paragraphs = [
    `${invitedBy} invites you ${purposes[role](unit ? `${site.name} (${unit.label})` : site.name)}.`,
    `Open this link to accept:\n${claimUrl}`,
    `Or type this code in the Residential Intercom app:\n${claimCode}`,
    `It works once, ${role === "guest" ? "until check-out" : "within 7 days"}. Do not pass it on.`,
  ];
  mail.send({ to, subject: `Your invitation to ${site.name}`, text: paragraphs.join("\n\n") });
}

/** Call it once the claim is committed. Gives it back, marked with whether a mail is on its way. */
export async function mailClaim<Claim extends NewClaim>(platform: Platform, claim: Claim) {
  const { email, makerId } = claim;
  const mailed = platform.mail.enabled && !!email && (await takeMailAllowance(platform, makerId, email));
  // As a task, whose failure is only logged: the inviter must get the code whatever happens to the mail.
  if (mailed) await platform.tasks.run(() => send(platform, email, claim));
  return { ...claim, mailed };
}

export async function mailClaims<Claim extends NewClaim>(platform: Platform, claims: Claim[]) {
  const marked = [];
  for await (const batch of inBatches(claims, MAILS_AT_ONCE)) {
    marked.push(...(await Promise.all(batch.map((claim) => mailClaim(platform, claim)))));
  }
  return marked;
}
