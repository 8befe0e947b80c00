import { z } from "zod";
import { membershipSchema } from "../access/standing";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { email, id, instant, optionalLine } from "../api/fields";
import { roles, siteTypes, unitKinds } from "../sites/types";
import { typedCode } from "./codes";

export const MAX_APPROVALS = 200;

export const unitRole = z.enum(["resident", "recipient"], "Choose resident or recipient");
export const unitSummarySchema = z.object({ id, label: z.string(), kind: z.enum(unitKinds) });
export const issuedClaimSchema = z.object({
  claimCode: z.string(),
  claimUrl: z.string(),
  /** False when the server sends no mail, or a limit on invite mails is reached. The code works either way. */
  mailed: z.boolean(),
});

/** A place that has been offered and not yet claimed. */
export const inviteSchema = z.object({
  id,
  /** Null on a printed slip. */
  email: z.string().nullable(),
  role: z.enum(roles),
  unit: unitSummarySchema.nullable(),
  expiresAt: instant,
});

/** A membership, as managers see it. */
const personSchema = z.object({
  id,
  userId: id,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(roles),
  unit: unitSummarySchema.nullable(),
  since: instant,
});

const codeBody = z.object({ code: typedCode });

export type UnitRole = z.infer<typeof unitRole>;
export type IssuedClaim = z.input<typeof issuedClaimSchema>;
export type Invite = z.input<typeof inviteSchema>;
export type Person = z.input<typeof personSchema>;

export const peopleApi = {
  previewClaim: endpoint({
    method: "POST",
    path: "/claims/preview",
    summary: "What a claim code would grant, without using it up",
    body: codeBody,
    response: z.object({
      site: z.object({ name: z.string(), type: z.enum(siteTypes) }),
      unit: unitSummarySchema.nullable(),
      role: z.enum(roles),
      invitedBy: z.string(),
    }),
  }),
  claim: endpoint({
    method: "POST",
    path: "/claims",
    summary: "Take the place that a claim code offers, whatever the account's email",
    body: codeBody,
    response: membershipSchema,
  }),
  invites: endpoint({
    method: "GET",
    path: "/sites/:id/claims",
    summary: "The site's unclaimed invites, newest first, without those of stays",
    query: pageQuery,
    response: listOf(inviteSchema),
  }),
  renewInvite: endpoint({
    method: "POST",
    path: "/claims/:id/renew",
    summary: "Replace an invite with one that has a new code",
    response: issuedClaimSchema,
    status: 201,
  }),
  withdrawInvite: endpoint({ method: "DELETE", path: "/claims/:id", summary: "Withdraw an invite" }),
  previewJoin: endpoint({
    method: "POST",
    path: "/join-requests/preview",
    summary: "The name of the site that a join code belongs to",
    body: codeBody,
    response: z.object({ siteName: z.string(), asksForUnit: z.boolean() }),
  }),
  requestToJoin: endpoint({
    method: "POST",
    path: "/join-requests",
    summary: "Ask to join the unit with this label; a home with one unit needs none",
    body: codeBody.extend({ unitLabel: optionalLine(100).optional() }),
    response: membershipSchema,
    status: 201,
  }),
  joinRequests: endpoint({
    method: "GET",
    path: "/sites/:id/join-requests",
    summary: "The requests that await approval, newest first",
    query: pageQuery,
    response: listOf(personSchema).extend({ total: z.int() }),
  }),
  approve: endpoint({
    method: "POST",
    path: "/sites/:id/join-requests/approve",
    summary: "Approve requests; one for a full unit keeps waiting, and that unit's label is in `fullUnits`",
    body: z.object({
      membershipIds: z
        .array(id, "Choose at least one request")
        .min(1, "Choose at least one request")
        .max(MAX_APPROVALS, `Approve at most ${MAX_APPROVALS} at once`),
    }),
    response: z.object({ approved: z.int(), fullUnits: z.array(z.string()) }),
  }),
  list: endpoint({
    method: "GET",
    path: "/sites/:id/people",
    summary: "The managers, then the members in the order of their units; `q` searches names, emails and labels",
    query: pageQuery.extend({
      q: optionalLine(100).optional(),
      /** Only this unit's members, and so no managers. */
      unitId: id.optional(),
    }),
    response: listOf(personSchema),
  }),
  changeMembership: endpoint({
    method: "PATCH",
    path: "/memberships/:id",
    summary: "Change a member's role in their unit, or move them to another unit",
    body: z.object({ role: unitRole.optional(), unitId: id.optional() }),
    response: membershipSchema,
  }),
  endMembership: endpoint({
    method: "DELETE",
    path: "/memberships/:id",
    summary: "Move someone out, take away the manager role, or turn down a request; anyone may end their own",
  }),
  inviteManager: endpoint({
    method: "POST",
    path: "/sites/:id/managers",
    summary: "Invite another manager",
    body: z.object({ email }),
    response: issuedClaimSchema,
    status: 201,
  }),
  appointManager: endpoint({
    method: "PUT",
    path: "/sites/:id/managers/:userId",
    summary: "Make a member a manager too",
  }),
  handOver: endpoint({
    method: "POST",
    path: "/sites/:id/handover",
    summary: "Make a member a manager, and stop being one",
    body: z.object({ userId: id }),
  }),
  leave: endpoint({
    method: "POST",
    path: "/sites/:id/leave",
    summary: "Give up every place in the site; a manager who is alone takes the site with them",
  }),
};
