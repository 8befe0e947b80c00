import { and, eq, inArray } from "drizzle-orm";
import { announceChange, type Audience } from "../access";
import { memberships } from "../people/tables";
import type { Platform } from "../platform/platform";
import { recipientOrders } from "../recipients/tables";
import { linesOf, type Call } from "./routing/call";

const GATHER_MS = 200;

/** Tells open apps that calls or people's lines have changed. Changes are gathered, so a rush costs few queries. */
export function createAnnouncer(platform: Platform) {
  const { db, sockets, networkTasks } = platform;
  let callAudiences = new Map<string, Required<Omit<Audience, "everyone">>>();
  let changedLines = new Set<string>();
  let scheduled = false;

  /** Whoever can see these users on a Recipients screen. */
  async function watchersOf(userIds: string[]) {
    const watcher = { userId: memberships.userId };
    const theirSites = db
      .select({ id: memberships.siteId })
      .from(memberships)
      .where(inArray(memberships.userId, userIds));
    const theirUnits = db
      .select({ id: recipientOrders.unitId })
      .from(recipientOrders)
      .where(inArray(recipientOrders.userId, userIds));
    const rows = await db
      .select(watcher)
      .from(memberships)
      .where(and(inArray(memberships.siteId, theirSites), eq(memberships.role, "manager")))
      .union(
        db
          .select(watcher)
          .from(memberships)
          .where(and(inArray(memberships.unitId, theirUnits), eq(memberships.active, true))),
      );
    return rows.map(({ userId }) => userId);
  }

  async function flush() {
    const [audiences, userIds] = [callAudiences, [...changedLines]];
    [callAudiences, changedLines, scheduled] = [new Map(), new Set(), false];
    for (const audience of audiences.values()) announceChange(platform, audience, "calls");
    if (userIds.length > 0) sockets.tellUsers(await watchersOf(userIds), { type: "changed", topics: ["recipients"] });
  }

  function schedule() {
    if (!scheduled) networkTasks.after(GATHER_MS, flush);
    scheduled = true;
  }

  function linesChanged(userIds: string[]) {
    for (const userId of userIds) changedLines.add(userId);
    if (userIds.length > 0) schedule();
  }

  function callChanged(before: Call, call: Call) {
    if (before.state === call.state && before.turn?.userId === call.turn?.userId && before.version > 0) return;
    const audience = callAudiences.get(call.site.id) ?? { siteId: call.site.id, unitIds: [], userIds: [] };
    const lines = [...linesOf(before), ...linesOf(call)];
    audience.unitIds.push(call.unit.id);
    audience.userIds.push(...call.recipientIds, ...lines);
    callAudiences.set(call.site.id, audience);
    linesChanged(lines);
    schedule();
  }

  return { linesChanged, callChanged };
}

export type Announcer = ReturnType<typeof createAnnouncer>;
