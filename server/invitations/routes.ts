import { and, eq, inArray, not, or } from "drizzle-orm";
import { can, isManager } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import { invitationsApi, type InvitationForm } from "@shared/invitations/api";
import { siteDate } from "@shared/invitations/window";
import { announceChange, authorize, authorizeInUnit } from "../access";
import { reviewLiveCalls } from "../calls";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import { fieldRefusal, found, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { newToken } from "../platform/tokens";
import { dismissLinks } from "../visits";
import { activeOn, revokeWhere, selectInvitations, stateOf, type InvitationRecord } from "./records";
import { invitations } from "./tables";

function visibleTo(standing: DecodedStanding) {
  if (isManager(standing)) return eq(invitations.siteId, standing.site.id);
  const ownPlaces = standing.places.map(({ membershipId }) => membershipId);
  const managedUnits = standing.places.flatMap(({ unit }) =>
    unit && can(standing, "unit.manage", { unit }) ? unit.id : [],
  );
  return or(inArray(invitations.membershipId, ownPlaces), inArray(invitations.unitId, managedUnits));
}

function demandOwnPoints(standing: DecodedStanding, { accessPointIds }: InvitationForm) {
  if (accessPointIds.every((accessPointId) => can(standing, "gate.open", { accessPointId }))) return;
  throw fieldRefusal("accessPointIds", "Choose among the access points that you may open yourself");
}

export function invitationRoutes(platform: Platform) {
  const { db, clock, sockets, publicUrl } = platform;

  async function load(id: string) {
    const [record] = await selectInvitations(db, eq(invitations.id, id));
    return found(record, "invitation");
  }

  /** For its creator, the unit's residents and the managers. */
  async function loadFor(userId: string, id: string) {
    const record = await load(id);
    const { site, unit, creator } = record;
    if (creator.id !== userId) await authorize(platform, userId, "unit.manage", site.id, { unit });
    return record;
  }

  function shownTo(userId: string, record: InvitationRecord) {
    const { invitation, unit, creator } = record;
    const token = creator.id === userId ? invitation.token : null;
    return {
      ...invitation,
      unitLabel: unit.label,
      createdBy: creator.id,
      createdByName: creator.displayName,
      token,
      url: token && `${publicUrl}/i/${token}`,
      state: stateOf(record, clock.now()),
    } as const;
  }

  const announce = ({ site, unit }: InvitationRecord) =>
    announceChange(platform, { siteId: site.id, unitIds: [unit.id] }, "invitations");

  function endLink({ invitation, site }: InvitationRecord) {
    dismissLinks(platform, [invitation.id]);
    // A visitor who is talking may have no socket left to close.
    reviewLiveCalls(platform, site.id);
  }

  return [
    route(invitationsApi.create, async ({ actor, params, body }) => {
      const { unit, standing } = await authorizeInUnit(platform, actor.userId, "invitation.create", params.id);
      demandOwnPoints(standing, body);
      const { membershipId } = onlyRow([
        ...standing.places.filter((place) => place.unit?.id === unit.id && place.role !== "guest"),
        ...standing.places.filter((place) => place.role === "manager"),
      ]);
      const inserted = await db
        .insert(invitations)
        .values({
          ...body,
          siteId: unit.siteId,
          unitId: unit.id,
          membershipId,
          token: newToken(),
          createdAt: clock.now(),
        })
        .returning({ id: invitations.id });
      const record = await load(onlyRow(inserted).id);
      announce(record);
      return shownTo(actor.userId, record);
    }),

    route(invitationsApi.list, async ({ actor, params, query }) => {
      const standing = await authorize(platform, actor.userId, "site.view", params.id);
      const today = siteDate(standing.site.timezone, clock.now());
      const active = query.state && activeOn(today);
      const page = newestFirst(invitations.createdAt, invitations.id, query.cursor);
      const records = await selectInvitations(db, and(visibleTo(standing), active, page.where))
        .orderBy(...page.orderBy)
        .limit(PAGE_QUERY_LIMIT);
      return pageOf(
        records.map((record) => shownTo(actor.userId, record)),
        ({ createdAt, id }) => [createdAt, id],
      );
    }),

    route(invitationsApi.read, async ({ actor, params }) =>
      shownTo(actor.userId, await loadFor(actor.userId, params.id)),
    ),

    route(invitationsApi.edit, async ({ actor, params, body }) => {
      const before = await load(params.id);
      const { site, unit, creator } = before;
      if (creator.id !== actor.userId) throw new Refusal("forbidden", "Only whoever made an invitation can edit it");
      demandOwnPoints(await authorize(platform, actor.userId, "invitation.create", site.id, { unit }), body);
      // A link that has died stays dead, for nobody knows who has been given it since.
      if (stateOf(before, clock.now()) !== "active") {
        throw new Refusal("conflict", "This invitation has ended. Make a new one");
      }

      await db
        .update(invitations)
        .set(body)
        .where(and(eq(invitations.id, params.id), not(invitations.revoked)));
      const after = await load(params.id);
      if (stateOf(after, clock.now()) !== "active") endLink(after);
      else sockets.tellLink(params.id, { type: "changed", topics: ["invitations"] });
      announce(after);
      return shownTo(actor.userId, after);
    }),

    route(invitationsApi.revoke, async ({ actor, params }) => {
      const record = await loadFor(actor.userId, params.id);
      await revokeWhere(db, eq(invitations.id, params.id));
      endLink(record);
      announce(record);
      return shownTo(actor.userId, { ...record, invitation: { ...record.invitation, revoked: true } });
    }),
  ];
}
