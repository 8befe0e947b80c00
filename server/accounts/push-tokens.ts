import { and, eq, isNotNull } from "drizzle-orm";
import type { PushMessage } from "@shared/push/message";
import { batchesOf } from "../platform/batches";
import { anyId, prepared } from "../platform/database/prepared";
import type { Platform } from "../platform/platform";
import { sessions } from "./tables";

const TOKENS_PER_MESSAGE = 500;

/** A token names a device, so whoever used that device before loses it. */
export const setPushToken = ({ db, clock }: Platform, sessionId: string, pushToken: string | null) =>
  db.transaction(async (tx) => {
    if (pushToken) await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
    await tx.update(sessions).set({ pushToken, pushTokenSetAt: clock.now() }).where(eq(sessions.id, sessionId));
  });

const tokensOfUsers = prepared((db) =>
  db
    .select({ token: sessions.pushToken })
    .from(sessions)
    .where(and(eq(sessions.userId, anyId("userIds")), isNotNull(sessions.pushToken)))
    .prepare("push_tokens"),
);

/** Sends in the background: a slow gateway delays nothing, and one failed request stops no other. */
export function pushToUsers({ db, push, tasks }: Platform, userIds: string[], message: PushMessage) {
  void tasks.run(async () => {
    const devices = await tokensOfUsers(db).execute({ userIds });
    const tokens = devices.flatMap(({ token }) => token ?? []);
    for (const batch of batchesOf(tokens, TOKENS_PER_MESSAGE)) await tasks.run(() => push.send(batch, message));
  });
}
