import { and, eq, inArray, or } from "drizzle-orm";
import type { Topic } from "@shared/socket/events";
import { memberships } from "../people/tables";
import type { Platform } from "../platform/platform";

/**
 * A site's managers always hear; so do the members of the units named, the users named, or else everyone. Someone who
 * has only asked to join hears nothing unless named: the timing alone would tell them when a unit is called.
 */
export interface Audience {
  siteId: string;
  unitIds?: string[];
  userIds?: string[];
  everyone?: boolean;
}

/** Tells open apps which of their lists to fetch again. Call it once the change is committed. */
export function announceChange({ db, sockets, tasks }: Platform, audience: Audience, ...topics: Topic[]) {
  const { siteId, unitIds = [], userIds = [], everyone } = audience;
  void tasks.run(async () => {
    const concerned = everyone ? undefined : or(eq(memberships.role, "manager"), inArray(memberships.unitId, unitIds));
    const members = await db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.siteId, siteId), eq(memberships.active, true), concerned));
    sockets.tellUsers([...userIds, ...members.map(({ userId }) => userId)], { type: "changed", topics });
  });
}
