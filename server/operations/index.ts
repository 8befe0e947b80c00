import { sql } from "drizzle-orm";
import { operationsApi } from "@shared/operations/api";
import { Refusal } from "../platform/errors";
import type { FeatureFactory } from "../platform/feature";
import { route } from "../platform/http/route";

export const operationsFeature: FeatureFactory = ({ db, log }) => ({
  routes: [
    route(operationsApi.health, async () => {
      await db.execute(sql`select 1`).catch((error: unknown) => {
        log.warn({ err: error }, "health check failed");
        throw new Refusal("unavailable", "The server cannot reach its database");
      });
      return { status: "ok" as const };
    }),
  ],
});
