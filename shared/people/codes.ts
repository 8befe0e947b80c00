import { z } from "zod";

export const JOIN_CODE_LENGTH = 8;

/** Five random bits a character, so 60 in all. */
export const CLAIM_CODE_LENGTH = 12;

/** A code as it was made, whatever the case, spacing and look-alike letters with which it was typed. */
export const canonicalCode = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");

/** In groups of four, which are easier to read out and to type. */
export const groupedCode = (code: string) => code.replace(/(.{4})(?=.)/g, "$1-");

export const typedCode = z
  .string("Enter the code")
  .max(100, "This is too long for a code")
  .overwrite(canonicalCode)
  .min(1, "Enter the code")
  .regex(/^\w*$/, "A code has only letters and digits");
