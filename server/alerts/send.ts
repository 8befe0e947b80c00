import { sql } from "drizzle-orm";
import { z } from "zod";
import { alertSchema, type alertsApi } from "@shared/alerts/api";
import type { Decoded } from "@shared/api/endpoint";
import { DAY } from "@shared/durations";
import { loadUser, pushToUsers } from "../accounts";
import { users } from "../accounts/tables";
import { onlyRow } from "../platform/database/rows";
import { fieldRefusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { authorizeScope, inAudience, type Scope } from "./audience";
import { alertReceipts, alerts } from "./tables";

type Draft = Decoded<typeof alertsApi.send, "body">;

async function recipientsOf({ db, clock }: Platform, scope: Scope, chosen: string[] | undefined) {
  const people = await db
    .select({ id: users.id })
    .from(users)
    .where(inAudience(db, scope, clock.now()));
  const audience = new Set(people.map(({ id }) => id));
  if (chosen?.some((userId) => !audience.has(userId))) {
    throw fieldRefusal("recipientIds", "One of these people cannot be sent this alert");
  }
  return [...(chosen ? new Set(chosen) : audience)];
}

export async function sendAlert(
  platform: Platform,
  siteId: string,
  senderId: string,
  { recipientIds, ...draft }: Draft,
) {
  const { db, clock, sockets } = platform;
  const scope = { siteId, senderId, unitId: draft.unitId };
  const { site } = await authorizeScope(platform, scope);
  const userIds = await recipientsOf(platform, scope, recipientIds);
  const sender = await loadUser(db, senderId);
  const sentAt = clock.now();

  const stored = await db.transaction(async (tx) => {
    const row = onlyRow(
      await tx
        .insert(alerts)
        .values({ ...draft, siteId, senderId, sentAt })
        .returning(),
    );
    await tx
      .insert(alertReceipts)
      .select(
        sql`select ${row.id}::uuid, unnest(${sql.param(userIds)}::uuid[]), ${sentAt.toISOString()}::timestamptz, true`,
      );
    return row;
  });

  const alert = { ...stored, siteName: site.name, timezone: site.timezone, senderName: sender.displayName };
  sockets.tellUsers(userIds, { type: "alert", alert: z.encode(alertSchema, alert) });
  sockets.tellUsers(userIds, { type: "changed", topics: ["alerts"] });
  const expiresAt = new Date(sentAt.getTime() + DAY).toISOString();
  pushToUsers(platform, userIds, { kind: "alert", id: alert.id, title: alert.title, body: alert.body, expiresAt });
  return { ...alert, recipientCount: userIds.length };
}
