import { loadPeople } from "../people";
import type { Db } from "../platform/database/types";
import { grantsOfMembers } from "./grants";

/** A page of the site's people, with their own permissions. Guests are not among them: their stay says what they open. */
export async function readMatrix(db: Db, siteId: string, query: { q?: string; cursor?: string }) {
  const { items, nextCursor } = await loadPeople(db, siteId, query);
  const grants = await grantsOfMembers(
    db,
    items.map(({ id }) => id),
  );
  return {
    nextCursor,
    items: items.map(({ id, displayName, role, unit }) => ({
      membershipId: id,
      displayName,
      role,
      unitLabel: unit?.label ?? null,
      permissions: grants.filter(({ membershipId }) => membershipId === id),
    })),
  };
}
