import { DrizzleQueryError } from "drizzle-orm";
import type { Problem } from "@shared/api/errors";

function driverField(error: unknown, field: "code" | "constraint"): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? Reflect.get(cause, field) : undefined;
}

export const violates = (error: unknown, constraint: string) => driverField(error, "constraint") === constraint;

// PostgreSQL's codes for a connection that failed, a server that stops or starts, and too many connections.
const CONNECTION_CODES = /^(08...|57P0.|53300|25P03)$/;

function isOutage(error: unknown, code: string) {
  if (!(error instanceof DrizzleQueryError)) return false;
  // The driver's own failures have no code, or the system's.
  if (code === "undefined") return /connect|timeout/i.test(String(error.cause?.message));
  return CONNECTION_CODES.test(code) || /^E[A-Z_]+$/.test(code);
}

export const databaseOutage: Problem = {
  code: "unavailable",
  message: "The server cannot reach its database just now. Please try again",
};

export function problemOfDatabaseError(error: unknown): Problem | undefined {
  const code = String(driverField(error, "code"));
  if (["23503", "23505", "40P01"].includes(code)) {
    return { code: "conflict", message: "Someone changed this at the same moment. Please try again" };
  }
  if (["22003", "22008", "22021", "22P05"].includes(code)) {
    return { code: "invalid", message: "That holds a character, a number or a date that cannot be stored" };
  }
  // The second is a write while the database is read-only, which is how it meets a disk that is nearly full.
  if (["53100", "25006"].includes(code)) {
    return { code: "storage_full", message: "The server's disk is full, so nothing was saved" };
  }
  return isOutage(error, code) ? databaseOutage : undefined;
}
