import { webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import { MINUTE } from "@shared/durations";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Actor } from "../platform/sockets/client";

const LIFETIME_MS = 15 * MINUTE;

const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid() });

// Importing the key costs more than using it.
const keys = new WeakMap<Platform, Promise<CryptoKey>>();

function keyOf(platform: Platform) {
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  const key =
    keys.get(platform) ??
    webcrypto.subtle.importKey("raw", Buffer.from(platform.signingSecret), algorithm, false, ["sign", "verify"]);
  keys.set(platform, key);
  return key;
}

export async function signAccessToken(platform: Platform, { userId, sessionId }: Actor) {
  const now = platform.clock.now();
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + LIFETIME_MS))
    .sign(await keyOf(platform));
}

export async function readAccessToken(platform: Platform, token: string): Promise<Actor> {
  try {
    const options = { algorithms: ["HS256"], currentDate: platform.clock.now() };
    const { payload } = await jwtVerify(token, await keyOf(platform), options);
    const { sub, sid } = claimsSchema.parse(payload);
    return { userId: sub, sessionId: sid };
  } catch {
    throw new Refusal("unauthenticated", "The access token has expired or is not valid");
  }
}
