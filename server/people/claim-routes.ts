import { and, eq } from "drizzle-orm";
import { peopleApi } from "@shared/people/api";
import { authorize, authorizeInUnit, loadPlaces } from "../access";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import { found, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { listedUserIds } from "../recipients";
import { admitGuest, admitToUnit, makeManager, presentMembership } from "./arrivals";
import { mailClaim } from "./claim-mail";
import { describeClaims, issueClaims, selectInvites } from "./claims";
import type { CodeGuard } from "./code-guard";
import { changeSite, type SiteChange } from "./site-change";
import { claims } from "./tables";

type Claim = typeof claims.$inferSelect;

const deadCode = () => new Refusal("link_invalid", "This code is wrong, already used, or no longer valid");

async function openClaim({ db, clock }: Platform, code: string) {
  const [offer] = await describeClaims(db, [code]);
  if (!offer || offer.stay?.cancelled || (offer.stay?.checkOut ?? offer.claim.expiresAt) <= clock.now()) {
    throw deadCode();
  }
  return offer;
}

/** Undefined when the claim offers nothing that the person lacks. */
async function grant(change: SiteChange, userId: string, { role, unitId, reservationId }: Claim) {
  if (role === "manager") return makeManager(change, userId);
  if (role === "guest") return admitGuest(change, userId, found(reservationId, "stay"));

  const { db, clock, site } = change;
  const offeredUnitId = found(unitId, "unit");
  const places = await loadPlaces(db, clock.now(), userId, site.id);
  const livesThere = places.some(
    (place) => place.active && place.role === "resident" && place.unit?.id === offeredUnitId,
  );
  const isListed = (await listedUserIds(db, offeredUnitId)).includes(userId);
  const ownsHome = site.type === "home" && places.some((place) => place.role === "manager");
  if (isListed && (role === "recipient" || livesThere || ownsHome)) return undefined;
  return admitToUnit(change, userId, offeredUnitId, livesThere ? "resident" : role);
}

export function claimRoutes(platform: Platform, guarded: CodeGuard) {
  const { db, clock } = platform;

  /** Deletes an invite on behalf of someone who could have made it, and goes on in the same transaction. */
  async function replacing<Result>(
    userId: string,
    claimId: string,
    next: (change: SiteChange, claim: Claim) => Promise<Result>,
  ) {
    const [row] = await db.select().from(claims).where(eq(claims.id, claimId));
    const { siteId, unitId, role } = found(row?.reservationId ? undefined : row, "invite");
    return changeSite(platform, siteId, async (change) => {
      if (unitId && role === "recipient") await authorizeInUnit(change, userId, "unit.manage", unitId);
      else await authorize(change, userId, "site.manage", siteId);
      if (unitId) change.unitIds.add(unitId);
      const [claim] = await change.db.delete(claims).where(eq(claims.id, claimId)).returning();
      return next(change, found(claim, "invite"));
    });
  }

  return [
    route(peopleApi.previewClaim, async (request) => {
      const { claim, ...offer } = await guarded(request, () => openClaim(platform, request.body.code));
      return { ...offer, role: claim.role };
    }),

    route(peopleApi.claim, async (request) => {
      const { claim } = await guarded(request, () => openClaim(platform, request.body.code));
      return changeSite(platform, claim.siteId, async (change) => {
        const [unused] = await change.db.delete(claims).where(eq(claims.id, claim.id)).returning();
        if (!unused) throw deadCode();
        const membership = await grant(change, request.actor.userId, claim);
        // Rolling back keeps the code good for the person it was meant for, when an inviter tries their own link.
        if (!membership) throw new Refusal("conflict", "You already have this place. The code is for someone else");
        return presentMembership(change, membership);
      });
    }),

    route(peopleApi.invites, async ({ actor, params, query }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      const { where, orderBy } = newestFirst(claims.expiresAt, claims.id, query.cursor);
      const rows = await selectInvites(db, clock.now(), and(eq(claims.siteId, params.id), where))
        .orderBy(...orderBy)
        .limit(PAGE_QUERY_LIMIT);
      return pageOf(rows, ({ expiresAt, id }) => [expiresAt, id]);
    }),

    route(peopleApi.inviteManager, async ({ actor, params, body: { email } }) => {
      const issued = await changeSite(platform, params.id, async (change) => {
        await authorize(change, actor.userId, "site.manage", params.id);
        await change.db
          .delete(claims)
          .where(and(eq(claims.siteId, params.id), eq(claims.role, "manager"), eq(claims.email, email)));
        return issueClaims(change, { siteId: params.id, makerId: actor.userId }, [{ role: "manager", email }]);
      });
      return mailClaim(platform, onlyRow(issued));
    }),

    route(peopleApi.renewInvite, async ({ actor, params }) => {
      const issued = await replacing(actor.userId, params.id, (change, { siteId, role, unitId, email }) =>
        issueClaims(change, { siteId, makerId: actor.userId }, [{ role, unitId, email }]),
      );
      return mailClaim(platform, onlyRow(issued));
    }),

    route(peopleApi.withdrawInvite, ({ actor, params }) => replacing(actor.userId, params.id, async () => {})),
  ];
}
