import { and, eq, gt, gte, inArray, lt, type SQL } from "drizzle-orm";
import type { UnitKind } from "@shared/sites/types";
import { searchKeyOf } from "@shared/units/labels";
import { holds } from "../platform/database/search";
import type { Db } from "../platform/database/types";
import { rankOfKind } from "./keys";
import { unitIsListed, units } from "./tables";

interface DirectoryQuery {
  siteId: string;
  kinds: readonly UnitKind[];
  /** A label matches when it holds every word of this, whatever the case and accents. */
  search?: string;
  /** The sort key of the last unit of the page before. */
  after?: string;
  /** A further filter. */
  only?: SQL;
  limit: number;
}

const holdsWord = (word: string) => holds(units.searchKey, word);

/** A site's units: service units first, then in natural order. */
export async function findUnits(db: Db, { siteId, kinds, search = "", after, only, limit }: DirectoryQuery) {
  if (kinds.length === 0) return [];
  const ranks = kinds.map((kind) => rankOfKind[kind]);
  return db
    .select()
    .from(units)
    .where(
      and(
        eq(units.siteId, siteId),
        after ? gt(units.sortKey, after) : gte(units.sortKey, String(Math.min(...ranks))),
        lt(units.sortKey, String(Math.max(...ranks) + 1)),
        inArray(units.kind, kinds),
        ...searchKeyOf(search).split(" ").filter(Boolean).map(holdsWord),
        unitIsListed,
        only,
      ),
    )
    .orderBy(units.sortKey)
    .limit(limit);
}
