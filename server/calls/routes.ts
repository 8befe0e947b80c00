import { and, eq, isNotNull, sql } from "drizzle-orm";
import { callsApi } from "@shared/calls/api";
import { authorize } from "../access";
import { found } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { describeCall, listCalls, loadCallRow } from "./history";
import { liveCalls, unseenMissedCalls } from "./tables";

/** A badge has no room for more. */
const MOST_UNSEEN_COUNTED = 100;

const unseenBy = (userId: string, siteId: string) =>
  and(eq(unseenMissedCalls.userId, userId), eq(unseenMissedCalls.siteId, siteId));

export function callRoutes(platform: Platform) {
  const { db, sockets } = platform;
  const readerIn = async (siteId: string, userId: string) => ({
    userId,
    standing: await authorize(platform, userId, "site.view", siteId),
  });

  return [
    route(callsApi.list, async ({ actor, params, query }) =>
      listCalls(db, await readerIn(params.id, actor.userId), query.filter ?? "all", query.cursor),
    ),

    route(callsApi.read, async ({ actor, params }) => {
      const row = found(await loadCallRow(db, params.id), "call");
      return describeCall(db, await readerIn(row.call.siteId, actor.userId), row);
    }),

    route(callsApi.summary, async ({ actor: { userId }, params: { id: siteId } }) => {
      await readerIn(siteId, userId);
      const unseen = db.select().from(unseenMissedCalls).where(unseenBy(userId, siteId)).limit(MOST_UNSEEN_COUNTED);
      const holdsForTheirUnit = and(
        eq(liveCalls.siteId, siteId),
        isNotNull(liveCalls.holdsFor),
        sql`${liveCalls.call} -> 'recipientIds' ? ${userId}`,
      );
      return {
        unseenMissed: await db.$count(unseen.as("unseen")),
        holding: await db.$count(liveCalls, holdsForTheirUnit),
      };
    }),

    route(callsApi.markSeen, async ({ actor: { userId }, params: { id: siteId } }) => {
      await readerIn(siteId, userId);
      const seen = await db.delete(unseenMissedCalls).where(unseenBy(userId, siteId)).returning();
      if (seen.length > 0) sockets.tellUsers([userId], { type: "changed", topics: ["calls"] });
    }),
  ];
}
