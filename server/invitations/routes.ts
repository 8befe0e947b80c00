import { and, eq, gte, inArray, or } from "drizzle-orm";
import { can, isManager } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import { invitationsApi } from "@shared/invitations/api";
import { siteDate } from "@shared/invitations/window";
import { announceChange, authorize, authorizeInUnit } from "../access";
import { reviewLiveCalls } from "../calls";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import { fieldRefusal, found } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { newToken } from "../platform/tokens";
import { dismissLinks } from "../visits";
import { revokeWhere, selectInvitations, stateOf, type InvitationRecord } from "./records";
import { invitations } from "./tables";

function visibleTo(standing: DecodedStanding) {
  if (isManager(standing)) return eq(invitations.siteId, standing.site.id);
  const ownPlaces = standing.places.map(({ membershipId }) => membershipId);
  const managedUnits = standing.places.flatMap(({ unit }) =>
    unit && can(standing, "unit.manage", { unit }) ? unit.id : [],
  );
  return or(inArray(invitations.membershipId, ownPlaces), inArray(invitations.unitId, managedUnits));
}

export function invitationRoutes(platform: Platform) {
  const { db, clock, publicUrl } = platform;

  async function load(id: string) {
    const [record] = await selectInvitations(db, eq(invitations.id, id));
    return found(record, "invitation");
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

  return [
    route(invitationsApi.create, async ({ actor, params, body }) => {
      const { unit, standing } = await authorizeInUnit(platform, actor.userId, "invitation.create", params.id);
      if (!body.accessPointIds.every((accessPointId) => can(standing, "gate.open", { accessPointId }))) {
        throw fieldRefusal("accessPointIds", "Choose among the access points that you may open yourself");
      }
      const { membershipId } = onlyRow([
        ...standing.places.filter((place) => place.unit?.id === unit.id && place.role !== "guest"),
        ...standing.places.filter((place) => place.role === "manager"),
      ]);
      const inserted = await db
        .insert(invitations)
        .values({
          ...body,
          weekdays: [...new Set(body.weekdays)].sort(),
          accessPointIds: [...new Set(body.accessPointIds)],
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
      const active = query.state && and(eq(invitations.revoked, false), gte(invitations.endDate, today));
      const page = newestFirst(invitations.createdAt, invitations.id, query.cursor);
      const records = await selectInvitations(db, and(visibleTo(standing), active, page.where))
        .orderBy(...page.orderBy)
        .limit(PAGE_QUERY_LIMIT);
      return pageOf(
        records.map((record) => shownTo(actor.userId, record)),
        ({ createdAt, id }) => [createdAt, id],
      );
    }),

    route(invitationsApi.revoke, async ({ actor, params }) => {
      const record = await load(params.id);
      const { site, unit, creator, invitation } = record;
      if (creator.id !== actor.userId) await authorize(platform, actor.userId, "unit.manage", site.id, { unit });
      dismissLinks(platform, await revokeWhere(db, eq(invitations.id, invitation.id)));
      // A visitor who is talking may have no socket left to close.
      reviewLiveCalls(platform, site.id);
      announce(record);
      return shownTo(actor.userId, { ...record, invitation: { ...invitation, revoked: true } });
    }),
  ];
}
