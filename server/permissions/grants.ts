import { and, eq, inArray, isNull } from "drizzle-orm";
import type { Permission } from "@shared/permissions/api";
import { lockSite } from "../access";
import { demandPointsOfSite } from "../gates";
import type { Db } from "../platform/database/types";
import { fieldRefusal } from "../platform/errors";
import { permissions } from "./tables";

/** One membership, or with a null id all of the site's residents. */
interface Holder {
  siteId: string;
  membershipId: string | null;
}

const heldBy = ({ siteId, membershipId }: Holder) =>
  and(
    eq(permissions.siteId, siteId),
    membershipId ? eq(permissions.membershipId, membershipId) : isNull(permissions.membershipId),
  );

export const grantsOf = (db: Db, holder: Holder) => db.select().from(permissions).where(heldBy(holder));

export const grantsOfMembers = (db: Db, membershipIds: string[]) =>
  db.select().from(permissions).where(inArray(permissions.membershipId, membershipIds));

export async function replaceGrants(db: Db, holder: Holder, wanted: Permission[], isManager = false) {
  if (!isManager && wanted.some(({ feature }) => feature === "manage")) {
    throw fieldRefusal("permissions", "manage goes with the manager role, and cannot be granted here");
  }
  const rows = wanted.flatMap(({ feature, accessPointId }) =>
    feature === "manage" ? [] : { ...holder, feature, accessPointId },
  );
  const accessPointIds = rows.flatMap(({ accessPointId }) => accessPointId ?? []);

  return db.transaction(async (tx) => {
    // Without the lock, two sets saved at once would be merged, and grant what neither manager chose.
    await lockSite(tx, holder.siteId);
    await demandPointsOfSite(tx, holder.siteId, accessPointIds, "permissions");
    await tx.delete(permissions).where(heldBy(holder));
    return rows.length > 0 ? tx.insert(permissions).values(rows).onConflictDoNothing().returning() : [];
  });
}
