import type { Standing } from "@shared/access/standing";
import { id } from "@shared/api/fields";
import { WEEKDAYS } from "@shared/api/week-fields";
import { invitationForm, type Invitation, type InvitationForm } from "@shared/invitations/api";
import { siteDate } from "@shared/invitations/window";

/** The server takes an invitation that is already over, but from a form that can only be a slip. */
export const draftSchema = (zone: string) =>
  invitationForm.safeExtend({ unitId: id }).refine(({ endDate }) => endDate >= siteDate(zone, new Date()), {
    path: ["endDate"],
    error: "That day has passed",
  });

/** A new one is for all of today. One that is edited drops the points that its creator no longer holds. */
export function draftOf(invitation: Invitation | undefined, { site, accessPointIds: held }: Standing): InvitationForm {
  const today = siteDate(site.timezone, new Date());
  return {
    guestName: invitation?.guestName ?? "",
    kind: invitation?.kind ?? "visitor",
    startDate: invitation?.startDate ?? today,
    endDate: invitation?.endDate ?? today,
    weekdays: invitation?.weekdays ?? WEEKDAYS,
    timeFrom: invitation?.timeFrom ?? "00:00",
    timeTo: invitation?.timeTo ?? "24:00",
    accessPointIds:
      invitation?.accessPointIds.filter((point) => held.includes(point)) ?? (held.length === 1 ? held : []),
  };
}
