import { sql } from "drizzle-orm";
import { SECOND } from "@shared/durations";
import { operationsApi } from "@shared/operations/api";
import { databaseOutage } from "../platform/database/errors";
import { Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";

const DEADLINE_MS = 5 * SECOND;

const databaseAnswers = ({ db, networkTasks }: Platform) =>
  new Promise<boolean>((resolve) => {
    const cancel = networkTasks.after(DEADLINE_MS, () => resolve(false));
    db.execute(sql`select 1`)
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(cancel);
  });

export const healthRoute = (platform: Platform) =>
  route(operationsApi.health, async () => {
    if (!(await databaseAnswers(platform))) throw new Refusal(databaseOutage.code, databaseOutage.message);
    if (platform.diskIsFull()) throw new Refusal("unavailable", "The server's disk is full, so it cannot take a call");
    return { status: "ok" as const };
  });
