import type { z } from "zod";
import type { ErrorCode, Problem } from "@shared/api/errors";
import { problemOfDatabaseError } from "./database/errors";
import type { Log } from "./log";

/** A request or frame turned down, in words for the person who sent it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Something the operator must put right. The command line prints its message as one line. */
export class OperatorError extends Error {}

/** Why a library or the system failed, in one line and without a query's parameters. */
export function reasonOf(error: unknown): string {
  // A host with several addresses fails once for each, under an error that has no message of its own.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (error instanceof Error && error.cause) return reasonOf(error.cause);
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, " ");
}

export const fieldRefusal = (field: string, message: string, code: ErrorCode = "invalid") =>
  new Refusal(code, message, { [field]: message });

export const deadLink = () => new Refusal("link_invalid", "This link is no longer valid");

/** The record, or a 404 that names what is missing. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw new Refusal("not_found", `That ${what} does not exist`);
  return row;
}

export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) if (path[0] !== undefined) fields[String(path[0])] ??= message;
  const [first] = result.error.issues;
  throw new Refusal("invalid", [first?.path[0], first?.message].filter(Boolean).join(": "), fields);
}

export function problemOf(error: unknown, log: Log): Problem {
  if (error instanceof Refusal) return { code: error.code, message: error.message, fields: error.fields };
  const problem = problemOfDatabaseError(error);
  log[problem ? "warn" : "error"]({ err: error }, "request failed");
  return problem ?? { code: "internal", message: "Something went wrong on the server" };
}
