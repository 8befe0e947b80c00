import type { Screens } from "../navigation/types";
import { Account } from "./account";
import { ForgotPassword } from "./forgot-password";
import { Register } from "./register";
import { ResetPassword } from "./reset-password";
import { SignIn } from "./sign-in";

type ResetRoute = { ResetPassword: { token: string } };

export type AccountRoutes = ResetRoute & { Account: undefined };

export type SignedOutRoutes = ResetRoute & {
  SignIn: undefined;
  /** `claim` keeps a claim link's code in the address, so that a reload does not lose it. */
  Register: { claim?: string } | undefined;
  ForgotPassword: undefined;
};

const reset: Screens<ResetRoute> = { ResetPassword: { path: "r/:token", component: ResetPassword, siteless: true } };

export const accountScreens: Screens<AccountRoutes> = {
  Account: { path: "account", component: Account, siteless: true },
  ...reset,
};

export const signedOutScreens: Screens<SignedOutRoutes> = {
  SignIn: { path: "sign-in", component: SignIn },
  Register: { path: "register", component: Register },
  ForgotPassword: { path: "forgot-password", component: ForgotPassword },
  ...reset,
};
