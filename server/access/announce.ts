import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { Topic } from "@shared/socket/events";
import { memberships } from "../people/tables";
import { anyId, prepared, slot } from "../platform/database/prepared";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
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

/** As one row, since twenty thousand would hold up calls while they were read. */
const selectMembers = (db: Db, which?: SQL) =>
  db
    .select({ userIds: sql<string[]>`coalesce(json_agg(${memberships.userId}), '[]')` })
    .from(memberships)
    .where(and(eq(memberships.siteId, slot("siteId", "uuid")), sql`${memberships.active}`, which));

const allMembers = prepared((db) => selectMembers(db).prepare("announce_to_site"));

const managersAndMembersOfUnits = prepared((db) =>
  selectMembers(db, or(sql`${memberships.role} = 'manager'`, eq(memberships.unitId, anyId("unitIds")))).prepare(
    "announce_to_units",
  ),
);

/** Tells open apps which of their lists to fetch again. Call it once the change is committed. */
export function announceChange({ db, sockets, tasks }: Platform, audience: Audience, ...topics: Topic[]) {
  const { siteId, unitIds = [], userIds = [], everyone } = audience;
  void tasks.run(async () => {
    const members = await (everyone ? allMembers : managersAndMembersOfUnits)(db).execute({ siteId, unitIds });
    sockets.tellUsers([...userIds, ...onlyRow(members).userIds], { type: "changed", topics });
  });
}
