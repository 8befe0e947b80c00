import { DrizzleQueryError } from "drizzle-orm";
import type { Problem } from "@shared/api/errors";

function driverField(error: unknown, field: "code" | "constraint"): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? Reflect.get(cause, field) : undefined;
}

export const violates = (error: unknown, constraint: string) => driverField(error, "constraint") === constraint;

export function problemOfDatabaseError(error: unknown): Problem | undefined {
  const code = String(driverField(error, "code"));
  if (["23503", "23505", "40P01"].includes(code)) {
    return { code: "conflict", message: "Someone changed this at the same moment. Please try again" };
  }
  if (code === "53100") return { code: "storage_full", message: "The server's disk is full, so nothing was saved" };
  return undefined;
}
