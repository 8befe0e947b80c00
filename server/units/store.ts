import { randomUUID } from "node:crypto";
import { and, count, eq, inArray, sql } from "drizzle-orm";
import { limits } from "@shared/limits";
import type { SiteType, UnitKind } from "@shared/sites/types";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { fieldRefusal, Refusal } from "../platform/errors";
import { recipientOrders } from "../recipients/tables";
import { labelColumns } from "./keys";
import { units } from "./tables";

interface NewUnit {
  id?: string;
  label: string;
  kind: UnitKind;
}

interface Origin {
  site: { id: string; type: SiteType };
  makerId: string;
  createdAt: Date;
  importId?: string;
}

export async function loadUnitsOfSite(db: Db, siteId: string, unitIds: string[]) {
  const rows = await db
    .select()
    .from(units)
    .where(and(eq(units.siteId, siteId), inArray(units.id, unitIds)))
    .orderBy(units.sortKey);
  if (rows.length < new Set(unitIds).size) throw fieldRefusal("unitIds", "One of these units is not in this site");
  return rows;
}

export const siteIsFull = () =>
  new Refusal("limit_reached", `A site can have at most ${limits.unitsPerSite.toLocaleString("en")} units`);

export async function demandSpaceFor(tx: Db, siteId: string, added: number) {
  const { present } = onlyRow(await tx.select({ present: count() }).from(units).where(eq(units.siteId, siteId)));
  if (present + added > limits.unitsPerSite) throw siteIsFull();
}

/** In a home and in a service unit the maker is the first recipient. Elsewhere a manager only stands in. */
export async function insertUnits(tx: Db, { site, makerId, createdAt, importId }: Origin, added: NewUnit[]) {
  const rows = added.map(({ id = randomUUID(), label, kind }) => ({ ...labelColumns(label, kind), id, kind }));
  // One JSON parameter costs an import far less than one for each column of each row.
  await tx.execute(sql`
    insert into ${units} (id, kind, label, label_key, search_key, sort_key, site_id, import_id, created_at)
    select *, ${site.id}::uuid, ${importId ?? null}::uuid, ${createdAt.toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as (id uuid, kind text, label text, "labelKey" text, "searchKey" text, "sortKey" text)`);
  const answered = rows.filter(({ kind }) => site.type === "home" || kind === "serviceUnit");
  if (answered.length > 0) {
    await tx.insert(recipientOrders).values(answered.map(({ id }) => ({ unitId: id, userId: makerId, position: 1 })));
  }
  return rows;
}
