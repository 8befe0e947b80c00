import { z } from "zod";
import { membershipSchema, standingSchema } from "../access/standing";
import { endpoint } from "../api/endpoint";
import { email, id, instant, line } from "../api/fields";

const typedPassword = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(200, "Use at most 200 characters");
const newPassword = typedPassword.min(8, "Use at least 8 characters");
const secret = z.string("This is required").min(1, "This is required").max(200, "This is too long");

const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  /** The newest of the user's devices' tokens. */
  pushToken: z.string().nullable(),
  createdAt: instant,
});

const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });

export type SignedIn = z.input<typeof signedIn>;

export const accountsApi = {
  register: endpoint({
    method: "POST",
    path: "/auth/register",
    summary: "Create an account and sign in",
    public: true,
    body: z.object({ email, password: newPassword, displayName: line(60) }),
    response: signedIn,
    status: 201,
  }),
  login: endpoint({
    method: "POST",
    path: "/auth/login",
    summary: "Sign in; at the limit of devices, `replaceDevice` signs out the one that is used least",
    public: true,
    body: z.object({ email, password: typedPassword, replaceDevice: z.boolean().optional() }),
    response: signedIn,
  }),
  refresh: endpoint({
    method: "POST",
    path: "/auth/refresh",
    summary: "Trade a refresh token for new tokens; it works until its successor is used",
    public: true,
    body: z.object({ refreshToken: secret }),
    response: signedIn,
  }),
  logout: endpoint({ method: "POST", path: "/auth/logout", summary: "Sign this device out" }),
  requestPasswordReset: endpoint({
    method: "POST",
    path: "/auth/forgot-password",
    summary: "Mail a password reset link; `mailed` says only whether this server can send mail",
    public: true,
    body: z.object({ email }),
    response: z.object({ mailed: z.boolean() }),
  }),
  resetPassword: endpoint({
    method: "POST",
    path: "/auth/reset-password",
    summary: "Set a new password with a reset link's token, signing every other device out",
    public: true,
    body: z.object({ token: secret, password: newPassword }),
    response: signedIn,
  }),
  me: endpoint({
    method: "GET",
    path: "/me",
    summary: "The account, its memberships, and its standing in each site where it holds a place",
    response: z.object({
      user: userSchema,
      memberships: z.array(membershipSchema),
      standings: z.array(standingSchema),
      server: z.object({ pushGateway: z.boolean(), mail: z.boolean(), billing: z.enum(["local", "manual"]) }),
    }),
  }),
  rename: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change the display name",
    body: z.object({ displayName: line(60) }),
    response: userSchema,
  }),
  changePassword: endpoint({
    method: "PUT",
    path: "/me/password",
    summary: "Change the password, signing every other device out",
    body: z.object({ currentPassword: typedPassword, newPassword }),
  }),
  setPushToken: endpoint({
    method: "PUT",
    path: "/me/push-token",
    summary: "Store or clear this device's push token",
    body: z.object({
      token: line(1000)
        .regex(/^[ -~]*$/, "A push token is plain ASCII")
        .nullable(),
    }),
  }),
  deleteAccount: endpoint({ method: "DELETE", path: "/me", summary: "Delete the account" }),
};
