import { eq } from "drizzle-orm";
import type { Db } from "../platform/database/types";
import { sites } from "../sites/tables";

/** Makes the site's other changes wait for this transaction. Unlike "update", this lock lets its calls go on. */
export async function lockSite(tx: Db, siteId: string) {
  const [site] = await tx.select().from(sites).where(eq(sites.id, siteId)).for("no key update");
  return site;
}
