import { accountsApi } from "@shared/accounts/api";
import { addressKey } from "../platform/addresses";
import { fieldRefusal } from "../platform/errors";
import { createGuessGuard } from "../platform/guesses";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { createResetLink, hashPassword, passwordMatches, redeemResetToken, replacePassword } from "./passwords";
import { endSession, refreshSession, startSession } from "./sessions";
import { users } from "./tables";
import { findUserByEmail, loadUser, wrongCredentials } from "./users";

export function signInRoutes(platform: Platform) {
  const { db, clock, mail, limiter, tasks } = platform;
  const registrations = limiter({
    name: "registrations",
    times: 100,
    seconds: 3600,
    message: "Too many new accounts from this address: the limit is 100 an hour",
  });
  const resetRequests = limiter({
    name: "password-resets",
    times: 10,
    seconds: 3600,
    message: "Too many password reset mails: the limit is 10 an hour",
  });

  const guard = createGuessGuard(platform, "passwords");
  const guessing = <Result>(address: string, account: string, attempt: () => Promise<Result>) =>
    guard(`${addressKey(address)} ${account}`, address, attempt);

  return [
    route(accountsApi.register, async ({ body: { password, ...profile }, address }) => {
      await registrations.take(addressKey(address));
      const [user] = await db
        .insert(users)
        .values({ ...profile, passwordHash: await hashPassword(password), createdAt: clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!user) throw fieldRefusal("email", "An account with this email already exists", "conflict");
      return startSession(platform, user);
    }),

    route(accountsApi.login, async ({ body, address }) => {
      const account = await guessing(address, body.email, async () => {
        const user = await findUserByEmail(db, body.email);
        const matches = await passwordMatches(user?.passwordHash, body.password);
        if (!user || !matches) throw wrongCredentials();
        return user;
      });
      return startSession(platform, account, body.replaceDevice);
    }),

    route(accountsApi.refresh, ({ body }) => refreshSession(platform, body.refreshToken)),

    route(accountsApi.logout, ({ actor }) => endSession(platform, actor)),

    route(accountsApi.changePassword, async ({ actor, body, address }) => {
      const user = await loadUser(db, actor.userId);
      await guessing(address, user.email, async () => {
        if (await passwordMatches(user.passwordHash, body.currentPassword)) return;
        throw fieldRefusal("currentPassword", "This is not your current password");
      });
      await replacePassword(platform, user, body.newPassword, actor.sessionId);
    }),

    route(accountsApi.requestPasswordReset, async ({ body, address }) => {
      await resetRequests.take(addressKey(address));
      // In the background, so that the time taken does not tell whether the account exists.
      void tasks.run(async () => {
        const user = mail.enabled && (await findUserByEmail(db, body.email));
        if (!user) return;
        const link = await createResetLink(platform, user.id);
        const text = `Open this link within an hour to choose a new password:\n\n${link}\n\nIf you did not ask for it, ignore this mail.`;
        mail.send({ to: user.email, subject: "Reset your intercom password", text });
      });
      return { mailed: mail.enabled };
    }),

    route(accountsApi.resetPassword, async ({ body }) => {
      const user = await loadUser(db, await redeemResetToken(platform, body.token));
      return startSession(platform, await replacePassword(platform, user, body.password));
    }),
  ];
}
