import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

export type Log = Logger;

// Drizzle's message lists the query's parameters, and a driver's `detail` repeats the row: both can hold secrets.
function describeError(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { message: cause.message, code: "code" in cause ? cause.code : undefined, stack: cause.stack };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino(
    { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
