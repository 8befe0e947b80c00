import { and, desc, eq, isNotNull } from "drizzle-orm";
import type { Db } from "../platform/database/types";
import { found } from "../platform/errors";
import { sessions, users } from "./tables";

export async function loadUser(db: Db, userId: string) {
  const [row] = await db
    .select({ user: users, pushToken: sessions.pushToken })
    .from(users)
    .leftJoin(sessions, and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken)))
    .where(eq(users.id, userId))
    .orderBy(desc(sessions.pushTokenSetAt))
    .limit(1);
  const { user, pushToken } = found(row, "account");
  return { ...user, pushToken };
}

export async function findUserByEmail(db: Db, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}
