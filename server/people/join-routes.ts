import { and, eq, inArray, ne } from "drizzle-orm";
import { peopleApi } from "@shared/people/api";
import { roleIn } from "@shared/people/residence";
import { labelKeyOf } from "@shared/units/labels";
import { authorize } from "../access";
import type { Db } from "../platform/database/types";
import { fieldRefusal, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { appendRecipient } from "../recipients";
import { sites } from "../sites/tables";
import { unitIsListed, units } from "../units/tables";
import { presentMembership } from "./arrivals";
import type { CodeGuard } from "./code-guard";
import { loadRequests, requestsIn } from "./directory";
import { changeSite } from "./site-change";
import { memberships } from "./tables";

type Site = typeof sites.$inferSelect;

async function siteOfCode(db: Db, code: string) {
  const [site] = await db.select().from(sites).where(eq(sites.joinCode, code));
  if (!site) throw new Refusal("link_invalid", "This code is wrong, or no longer valid");
  return site;
}

async function soleUnitOfHome(db: Db, site: Site) {
  if (site.type !== "home") return undefined;
  const [first, second] = await db.select().from(units).where(eq(units.siteId, site.id)).limit(2);
  return second ? undefined : first;
}

/** Rooms are reached through a stay alone, so here they do not exist. */
async function namedUnit(db: Db, site: Site, label: string | undefined) {
  const sole = await soleUnitOfHome(db, site);
  if (sole) return sole;
  if (!label) throw fieldRefusal("unitLabel", "This is required");
  const [unit] = await db
    .select()
    .from(units)
    .where(and(eq(units.siteId, site.id), eq(units.labelKey, labelKeyOf(label)), ne(units.kind, "room"), unitIsListed));
  if (!unit) throw fieldRefusal("unitLabel", "There is no unit of that name. Ask the manager how it is written");
  return unit;
}

export function joinRoutes(platform: Platform, guarded: CodeGuard) {
  const { db } = platform;
  return [
    route(peopleApi.previewJoin, async (request) => {
      const site = await guarded(request, () => siteOfCode(db, request.body.code));
      return { siteName: site.name, asksForUnit: !(await soleUnitOfHome(db, site)) };
    }),

    route(peopleApi.requestToJoin, async (request) => {
      const { userId } = request.actor;
      const site = await guarded(request, () => siteOfCode(db, request.body.code));
      return changeSite(platform, site.id, async (change) => {
        const unit = await namedUnit(change.db, site, request.body.unitLabel);
        // A new request corrects the earlier one, so one person cannot flood the managers' list.
        await change.db.delete(memberships).where(and(requestsIn(site.id), eq(memberships.userId, userId)));
        const role = roleIn(unit.kind);
        const [requested] = await change.db
          .insert(memberships)
          .values({ userId, siteId: site.id, unitId: unit.id, role, active: false, since: change.clock.now() })
          .onConflictDoNothing()
          .returning();
        if (!requested) throw new Refusal("conflict", `You already belong to ${unit.label}`);
        change.userIds.add(userId);
        return presentMembership(change, requested);
      });
    }),

    route(peopleApi.joinRequests, async ({ actor, params, query }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      return loadRequests(db, params.id, query.cursor);
    }),

    route(peopleApi.approve, ({ actor, params, body }) =>
      changeSite(platform, params.id, async (change) => {
        await authorize(change, actor.userId, "site.manage", params.id);
        const requests = await change.db
          .select({ id: memberships.id, userId: memberships.userId, unit: { id: units.id, label: units.label } })
          .from(memberships)
          .innerJoin(units, eq(units.id, memberships.unitId))
          .where(and(requestsIn(params.id), inArray(memberships.id, body.membershipIds)))
          .orderBy(memberships.seniority);

        const approvedIds: string[] = [];
        const fullUnits = new Set<string>();
        for (const { id, userId, unit } of requests) {
          if (await appendRecipient(change.db, unit.id, userId)) {
            approvedIds.push(id);
            change.userIds.add(userId);
            change.unitIds.add(unit.id);
          } else {
            fullUnits.add(unit.label);
          }
        }
        await change.db
          .update(memberships)
          .set({ active: true, since: change.clock.now() })
          .where(inArray(memberships.id, approvedIds));
        return { approved: approvedIds.length, fullUnits: [...fullUnits] };
      }),
    ),
  ];
}
