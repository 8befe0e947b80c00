import type { IssuedClaim } from "@shared/people/api";
import type { Role } from "@shared/sites/types";
import type { Platform } from "../platform/platform";
import { describeClaim, type Offer } from "./claims";

const purposes: Record<Role, (place: string) => string> = {
  manager: (place) => `to manage the intercom of ${place}`,
  resident: (place) => `to the intercom of ${place}, as a resident`,
  recipient: (place) => `to answer the intercom of ${place}`,
  guest: (place) => `to use the intercom during your stay at ${place}`,
};

/** Call it once the claims are committed. Those without an address are passed over. */
export function mailClaims({ db, mail, tasks }: Platform, issued: (Offer & IssuedClaim)[]) {
  if (!mail.enabled) return;
  void tasks.run(async () => {
    for (const { email, role, claimCode, claimUrl } of issued) {
      const offer = email && (await describeClaim(db, claimCode));
      if (!offer) continue;
      const { site, unit, invitedBy } = offer;
      const paragraphs = [
        `${invitedBy} invites you ${purposes[role](unit ? `${site.name} (${unit.label})` : site.name)}.`,
        `Open this link to accept:\n${claimUrl}`,
        `Or type this code in the Residential Intercom app:\n${claimCode}`,
        `It works once, ${role === "guest" ? "until check-out" : "within 7 days"}. Do not pass it on.`,
      ];
      mail.send({ to: email, subject: `Your invitation to ${site.name}`, text: paragraphs.join("\n\n") });
    }
  });
}
