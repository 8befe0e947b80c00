import { and, sql } from "drizzle-orm";
import { z } from "zod";
import { alertsApi } from "@shared/alerts/api";
import { id, storedText } from "@shared/api/fields";
import { nameHolds, users } from "../accounts/tables";
import { PAGE_QUERY_LIMIT, pageOf, readCursor } from "../platform/database/paging";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { authorizeScope, inAudience } from "./audience";
import { sendAlert } from "./send";

const nameAndId = z.tuple([storedText, id]);

export function sendRoutes(platform: Platform) {
  const { db, clock } = platform;
  const sends = platform.limiter({
    name: "alerts",
    times: 30,
    seconds: 600,
    message: "Too many alerts: the limit is 30 in 10 minutes",
  });

  return [
    route(alertsApi.send, async ({ actor, params, body }) => {
      await sends.take(actor.userId);
      return sendAlert(platform, params.id, actor.userId, body);
    }),

    route(alertsApi.audience, async ({ actor, params, query: { unitId, q, cursor } }) => {
      const scope = { siteId: params.id, unitId, senderId: actor.userId };
      await authorizeScope(platform, scope);
      const after = cursor ? readCursor(nameAndId, cursor) : undefined;
      const rows = await db
        .select({ userId: users.id, displayName: users.displayName })
        .from(users)
        .where(
          and(
            inAudience(db, scope, clock.now()),
            q ? nameHolds(q) : undefined,
            after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(users.displayName, users.id)
        .limit(PAGE_QUERY_LIMIT);
      return pageOf(rows, ({ displayName, userId }) => [displayName, userId]);
    }),
  ];
}
