import type { Screens } from "../navigation/types";
import { SignIn } from "./sign-in";

export type SignedOutRoutes = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token: string };
};

export const signedOutScreens: Screens<SignedOutRoutes> = { SignIn: { path: "sign-in", component: SignIn } };
