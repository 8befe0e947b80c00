import { createHash, randomBytes, randomInt, timingSafeEqual } from "node:crypto";

/** 192 random bits as 32 characters that are safe in a URL. */
export const newToken = () => randomBytes(24).toString("base64url");

// Crockford's base 32 leaves out the letters that people mistake for digits.
const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** A code for people to type: five random bits a character. */
export const newCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join("");

export const hashToken = (token: string) => createHash("sha256").update(token).digest("base64url");

/** Whether an Authorization header bears this token. It takes the same time however near a guess is. */
export const bearsToken = (authorization: string | undefined, token: string) =>
  timingSafeEqual(Buffer.from(hashToken(authorization ?? "")), Buffer.from(hashToken(`Bearer ${token}`)));
