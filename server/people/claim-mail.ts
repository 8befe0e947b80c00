import type { Role } from "@shared/sites/types";
import { inBatches } from "../platform/batches";
import { onlyRow } from "../platform/database/rows";
import type { Platform } from "../platform/platform";
import { describeClaims, type NewClaim } from "./claims";
import { takeMailAllowance } from "./mail-allowance";

const purposes: Record<Role, (place: string) => string> = {
  manager: (place) => `to manage the intercom of ${place}`,
  resident: (place) => `to the intercom of ${place}, as a resident`,
  recipient: (place) => `to answer the intercom of ${place}`,
  guest: (place) => `to use the intercom during your stay at ${place}`,
};

async function send({ db, mail }: Platform, claims: NewClaim[]) {
  const offers = await describeClaims(
    db,
    claims.map(({ claimCode }) => claimCode),
  );
  for (const [index, { email, role, claimCode, claimUrl }] of claims.entries()) {
    const offer = offers[index];
    if (!offer || !email) continue;
    const { site, unit, invitedBy } = offer;
    const paragraphs = [
      `${invitedBy} invites you ${purposes[role](unit ? `${site.name} (${unit.label})` : site.name)}.`,
      `Open this link to accept:\n${claimUrl}`,
      `Or type this code in the Residential Intercom app:\n${claimCode}`,
      `It works once, ${role === "guest" ? "until check-out" : "within 7 days"}. Do not pass it on.`,
    ];
    mail.send({ to: email, subject: `Your invitation to ${site.name}`, text: paragraphs.join("\n\n") });
  }
}

const mayMail = async (platform: Platform, { email, makerId }: NewClaim) =>
  platform.mail.enabled && !!email && takeMailAllowance(platform, makerId, email);

/** Call it once the claims are committed. Gives them back, each marked with whether a mail is on its way. */
export async function mailClaims<Claim extends NewClaim>(platform: Platform, claims: Claim[]) {
  const marked: (Claim & { mailed: boolean })[] = [];
  for await (const batch of inBatches(claims)) {
    const decided = await Promise.all(
      batch.map(async (claim) => ({ ...claim, mailed: await mayMail(platform, claim) })),
    );
    const allowed = decided.filter(({ mailed }) => mailed);
    // As a task, whose failure is only logged: the inviter must get the codes whatever happens to the mails.
    if (allowed.length > 0) await platform.tasks.run(() => send(platform, allowed));
    marked.push(...decided);
  }
  return marked;
}

export const mailClaim = async <Claim extends NewClaim>(platform: Platform, claim: Claim) =>
  onlyRow(await mailClaims(platform, [claim]));
