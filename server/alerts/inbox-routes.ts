import { and, eq, getTableColumns, lte } from "drizzle-orm";
import { alertsApi } from "@shared/alerts/api";
import { users } from "../accounts/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { sites } from "../sites/tables";
import { alertReceipts, alerts } from "./tables";

const unreadBy = (userId: string) => and(eq(alertReceipts.userId, userId), eq(alertReceipts.unread, true));

export const inboxRoutes = ({ db, sockets }: Platform) => [
  route(alertsApi.inbox, async ({ actor, query }) => {
    const page = newestFirst(alertReceipts.sentAt, alertReceipts.alertId, query.cursor);
    const rows = await db
      .select({
        ...getTableColumns(alerts),
        unread: alertReceipts.unread,
        siteName: sites.name,
        timezone: sites.timezone,
        senderName: users.displayName,
      })
      .from(alertReceipts)
      .innerJoin(alerts, eq(alerts.id, alertReceipts.alertId))
      .innerJoin(sites, eq(sites.id, alerts.siteId))
      .leftJoin(users, eq(users.id, alerts.senderId))
      .where(and(eq(alertReceipts.userId, actor.userId), page.where))
      .orderBy(...page.orderBy)
      .limit(PAGE_QUERY_LIMIT);
    return pageOf(rows, ({ sentAt, id }) => [sentAt, id]);
  }),

  route(alertsApi.unreadCount, async ({ actor }) => ({
    count: await db.$count(alertReceipts, unreadBy(actor.userId)),
  })),

  route(alertsApi.markRead, async ({ actor, body }) => {
    await db
      .update(alertReceipts)
      .set({ unread: false })
      .where(and(unreadBy(actor.userId), lte(alertReceipts.sentAt, body.upTo)));
    sockets.tellUsers([actor.userId], { type: "changed", topics: ["alerts"] });
  }),
];
