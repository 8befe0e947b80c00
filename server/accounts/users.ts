import { and, desc, eq, isNotNull } from "drizzle-orm";
import { prepared, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import { found, Refusal } from "../platform/errors";
import { sessions, users } from "./tables";

const userWithToken = prepared((db) =>
  db
    .select({ user: users, pushToken: sessions.pushToken })
    .from(users)
    .leftJoin(sessions, and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken)))
    .where(eq(users.id, slot("userId", "uuid")))
    .orderBy(desc(sessions.pushTokenSetAt))
    .limit(1)
    .prepare("user_with_token"),
);

export async function loadUser(db: Db, userId: string) {
  const [row] = await userWithToken(db).execute({ userId });
  const { user, pushToken } = found(row, "account");
  return { ...user, pushToken };
}

export async function findUserByEmail(db: Db, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** An account, with the password that it had when it was read. */
export type Credentials = Pick<typeof users.$inferSelect, "id" | "passwordHash">;

export const wrongCredentials = () => new Refusal("wrong_credentials", "The email or the password is wrong");

/** Locks the account until the transaction ends. It refuses if the password has changed since it was checked. */
export async function holdAccount(tx: Db, { id, passwordHash }: Credentials) {
  const [held] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
    .for("no key update");
  if (!held) throw wrongCredentials();
}
