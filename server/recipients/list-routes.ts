import { and, eq } from "drizzle-orm";
import { limits } from "@shared/limits";
import { recipientsApi } from "@shared/recipients/api";
import { authorizeInUnit, demand } from "../access";
import { changeUnit, endMembership, issueClaims, loadUnitInvites, mailClaim, type UnitChange } from "../people";
import { managersOf, memberships } from "../people/tables";
import { onlyRow } from "../platform/database/rows";
import { found, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import type { Actor } from "../platform/sockets/client";
import { loadCircle, loadRecipientList } from "./list";
import { appendRecipient, dropRecipient, listedUserIds, rowOf, setOrder, unitIsFull } from "./order";
import { loadRoster } from "./roster";
import { recipientOrders } from "./tables";

const rosterOf = ({ db, unit, clock }: UnitChange) => loadRoster(db, unit.id, clock.now());

async function entryOf(change: UnitChange, userId: string) {
  const entry = (await rosterOf(change)).find((candidate) => candidate.userId === userId);
  return found(entry, "recipient");
}

const sameSet = (first: string[], second: string[]) => first.toSorted().join() === second.toSorted().join();

export function listRoutes(platform: Platform) {
  const { clock } = platform;

  const managing = <Result>({ userId }: Actor, unitId: string, work: (change: UnitChange) => Promise<Result>) =>
    changeUnit(platform, { userId, action: "unit.manage", unitId }, work);

  async function editAndList(actor: Actor, unitId: string, edit: (change: UnitChange) => Promise<void>) {
    const view = await managing(actor, unitId, async (change) => {
      await edit(change);
      return { unit: change.unit, standing: change.standing };
    });
    return loadRecipientList(platform, view);
  }

  return [
    route(recipientsApi.list, async ({ actor, params }) =>
      loadRecipientList(platform, await authorizeInUnit(platform, actor.userId, "unit.view", params.id)),
    ),

    route(recipientsApi.invite, async ({ actor, params, body }) => {
      const issued = await managing(actor, params.id, async (change) => {
        const { db, unit, standing } = change;
        if (body.role === "resident") demand(standing, "site.manage");
        const invites = await loadUnitInvites(db, clock.now(), unit.id);
        const replaced = invites.find(({ email }) => email === body.email);
        if (replaced?.role === "resident") demand(standing, "site.manage");
        const taken = (await listedUserIds(db, unit.id)).length + invites.length - (replaced ? 1 : 0);
        if (taken >= limits.recipientsPerUnit) throw unitIsFull();
        return issueClaims(change, { siteId: unit.siteId, makerId: actor.userId }, [{ ...body, unitId: unit.id }]);
      });
      return mailClaim(platform, onlyRow(issued));
    }),

    route(recipientsApi.reorder, ({ actor, params, body: { userIds } }) =>
      editAndList(actor, params.id, async (change) => {
        const shown = (await rosterOf(change)).map(({ userId }) => userId);
        if (!sameSet(shown, userIds)) throw new Refusal("conflict", "The list has changed. Look at it and try again");
        const listed = await listedUserIds(change.db, params.id);
        const ownInOrder = userIds.filter((userId) => listed.includes(userId));
        await setOrder(change.db, params.id, ownInOrder);
      }),
    ),

    route(recipientsApi.enlist, ({ actor, params }) =>
      editAndList(actor, params.id, async (change) => {
        const { enlistable } = await loadCircle(change.db, change);
        found(enlistable.get(params.userId), "member of this unit");
        if (!(await appendRecipient(change.db, params.id, params.userId))) throw unitIsFull();
        change.userIds.add(params.userId);
      }),
    ),

    route(recipientsApi.update, async ({ actor, params: { id: unitId, userId }, body }) => {
      const action = userId === actor.userId ? "unit.view" : "unit.manage";
      const view = await changeUnit(platform, { userId: actor.userId, action, unitId }, async (change) => {
        const { db, unit, standing } = change;
        const { source } = await entryOf(change, userId);
        if (source === "own") {
          await db.update(recipientOrders).set(body).where(rowOf(unitId, userId));
        } else if (source === "standIn" && !body.quietHours) {
          demand(standing, "site.manage");
          await db
            .update(memberships)
            .set({ standsIn: body.available })
            .where(and(managersOf(unit.siteId), eq(memberships.userId, userId)));
        } else {
          throw new Refusal("conflict", "Only the unit's own recipients have that setting");
        }
        return { unit, standing };
      });
      const { items } = await loadRecipientList(platform, view);
      const updated = items.find((item) => item.userId === userId);
      return found(updated, "recipient");
    }),

    route(recipientsApi.remove, ({ actor, params: { id: unitId, userId } }) => {
      const action = userId === actor.userId ? "unit.view" : "unit.manage";
      return changeUnit(platform, { userId: actor.userId, action, unitId }, async (change) => {
        const { db } = change;
        const { source } = await entryOf(change, userId);
        if (source === "guest") throw new Refusal("conflict", "A guest rings until their stay ends");
        if ((await listedUserIds(db, unitId)).length <= 1) {
          throw new Refusal("conflict", "A unit cannot lose its last recipient. Add someone else first");
        }
        const circle = await loadCircle(db, change);
        const place = circle.placeOf(userId);
        if (place && !circle.isLastResident(userId)) await endMembership(change, place);
        else await dropRecipient(db, unitId, userId);
      });
    }),
  ];
}
