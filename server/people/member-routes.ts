import { and, eq, ne } from "drizzle-orm";
import { peopleApi, type UnitRole } from "@shared/people/api";
import { roleIn } from "@shared/people/residence";
import { authorize } from "../access";
import { revokeInvitationsMadeBy } from "../invitations";
import { onlyRow } from "../platform/database/rows";
import { fieldRefusal, found, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { appendRecipient, unitIsFull } from "../recipients";
import { unitIsListed, units } from "../units/tables";
import { makeManager, presentMembership, type MembershipRow } from "./arrivals";
import {
  dropWhatLapsed,
  endMembership,
  hasOtherManager,
  lastManagerRefusal,
  leaveSite,
  listedUnitsOf,
  settleDeparture,
} from "./departures";
import { loadPeople } from "./directory";
import { changeSite, type SiteChange } from "./site-change";
import { managersOf, memberships } from "./tables";

const updateMembership = async ({ db }: SiteChange, id: string, values: Partial<MembershipRow>) =>
  onlyRow(await db.update(memberships).set(values).where(eq(memberships.id, id)).returning());

/** The membership itself moves, so its permissions go along. The new unit's earlier calls stay hidden from it. */
async function move(change: SiteChange, membership: MembershipRow, unitId: string, askedRole?: UnitRole) {
  const { db, site, clock } = change;
  const { id, userId } = membership;
  const [unit] = await db
    .select()
    .from(units)
    .where(and(eq(units.id, unitId), eq(units.siteId, site.id), unitIsListed));
  if (!unit) throw fieldRefusal("unitId", "Choose a unit of this site");
  const role = askedRole ?? (membership.role === "resident" ? roleIn(unit.kind) : membership.role);
  const placeThere = and(eq(memberships.userId, userId), eq(memberships.unitId, unitId));
  await db.delete(memberships).where(and(placeThere, eq(memberships.active, false)));
  if ((await db.$count(memberships, placeThere)) > 0) {
    throw fieldRefusal("unitId", "They already belong to that unit", "conflict");
  }
  if (!(await appendRecipient(db, unitId, userId))) throw unitIsFull();
  change.unitIds.add(unitId);
  change.revokedLinkIds.push(...(await revokeInvitationsMadeBy(db, [id])));
  const moved = await updateMembership(change, id, { unitId, role, since: clock.now() });
  await settleDeparture(change, membership);
  return moved;
}

async function changeRole(change: SiteChange, { id, userId }: MembershipRow, unitId: string, role: UnitRole) {
  const changed = await updateMembership(change, id, { role });
  change.unitIds.add(unitId);
  await dropWhatLapsed(change, userId);
  return changed;
}

async function appoint(change: SiteChange, userId: string) {
  const isMember = and(
    eq(memberships.siteId, change.site.id),
    eq(memberships.userId, userId),
    eq(memberships.active, true),
    ne(memberships.role, "guest"),
  );
  if ((await change.db.$count(memberships, isMember)) === 0) throw new Refusal("not_found", "They are not a member");
  await makeManager(change, userId);
}

/** Someone who stops managing goes on answering where they did, as an ordinary member. */
async function stepDown(change: SiteChange, membership: MembershipRow) {
  const { db, site } = change;
  const { userId, since } = membership;
  if (!(await hasOtherManager(change, userId))) throw lastManagerRefusal(change);
  for (const unit of await listedUnitsOf(change, userId)) {
    const role = site.type === "home" && unit.kind === "residence" ? "resident" : "recipient";
    await db
      .insert(memberships)
      .values({ userId, siteId: site.id, unitId: unit.id, role, active: true, since })
      .onConflictDoUpdate({ target: [memberships.userId, memberships.unitId], set: { active: true } });
    change.unitIds.add(unit.id);
  }
  await endMembership(change, membership);
}

export function memberRoutes(platform: Platform) {
  async function changeMember<Result>(id: string, work: (change: SiteChange, row: MembershipRow) => Promise<Result>) {
    const read = async ({ db }: Pick<Platform, "db">) =>
      found((await db.select().from(memberships).where(eq(memberships.id, id)))[0], "membership");
    return changeSite(platform, (await read(platform)).siteId, async (change) => work(change, await read(change)));
  }

  return [
    route(peopleApi.list, async ({ actor, params, query }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      return loadPeople(platform.db, params.id, query);
    }),

    route(peopleApi.changeMembership, ({ actor, params, body: { role, unitId } }) =>
      changeMember(params.id, async (change, membership) => {
        await authorize(change, actor.userId, "site.manage", membership.siteId);
        if (!membership.unitId || !membership.active) {
          throw new Refusal("conflict", "Only a unit's residents and recipients can be moved or given another role");
        }
        if (unitId && unitId !== membership.unitId) {
          return presentMembership(change, await move(change, membership, unitId, role));
        }
        const changed = role ? await changeRole(change, membership, membership.unitId, role) : membership;
        return presentMembership(change, changed);
      }),
    ),

    route(peopleApi.endMembership, ({ actor, params }) =>
      changeMember(params.id, async (change, membership) => {
        if (membership.userId !== actor.userId) await authorize(change, actor.userId, "site.manage", membership.siteId);
        if (membership.role === "manager" && !(await hasOtherManager(change, membership.userId))) {
          throw lastManagerRefusal(change);
        }
        await endMembership(change, membership);
      }),
    ),

    route(peopleApi.appointManager, ({ actor, params }) =>
      changeSite(platform, params.id, async (change) => {
        await authorize(change, actor.userId, "site.manage", params.id);
        await appoint(change, params.userId);
      }),
    ),

    route(peopleApi.handOver, ({ actor, params, body }) =>
      changeSite(platform, params.id, async (change) => {
        await authorize(change, actor.userId, "site.manage", params.id);
        if (body.userId === actor.userId) throw fieldRefusal("userId", "Choose someone other than yourself");
        await appoint(change, body.userId);
        const own = await change.db
          .select()
          .from(memberships)
          .where(and(managersOf(params.id), eq(memberships.userId, actor.userId)));
        await stepDown(change, onlyRow(own));
      }),
    ),

    route(peopleApi.leave, ({ actor, params }) =>
      changeSite(platform, params.id, async (change) => {
        if (!(await leaveSite(change, actor.userId)))
          throw new Refusal("forbidden", "You are not a member of this site");
      }),
    ),
  ];
}
