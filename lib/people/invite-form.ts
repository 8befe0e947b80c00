import { z } from "zod";
import type { Standing } from "@shared/access/standing";
import { isManager } from "@shared/access/authority";
import { email, id } from "@shared/api/fields";
import { peopleApi, unitRole, type Person } from "@shared/people/api";
import { recipientsApi } from "@shared/recipients/api";
import { request } from "../api/request";

export const inviteForm = z.discriminatedUnion("role", [
  z.object({ role: z.literal("manager"), email, unitId: z.string() }),
  z.object({ role: unitRole, email, unitId: id }),
]);

type InviteForm = z.input<typeof inviteForm>;

/** The roles that this person may offer, the likeliest first: in one unit, or else anywhere in the site. */
export function offerableRoles(standing: Standing, unit: Person["unit"] | undefined): InviteForm["role"][] {
  const hasResidents = standing.site.type !== "hotel";
  if (!unit) return hasResidents ? ["resident", "recipient", "manager"] : ["recipient", "manager"];
  if (!isManager(standing) || unit.kind !== "residence") return ["recipient"];
  return standing.site.type === "home" ? ["recipient", "resident"] : ["resident", "recipient"];
}

export const sendInvite = (siteId: string, { role, unitId, ...body }: InviteForm) =>
  role === "manager"
    ? request(peopleApi.inviteManager, { params: { id: siteId }, body })
    : request(recipientsApi.invite, { params: { id: unitId }, body: { ...body, role } });
