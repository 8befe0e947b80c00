import type { ErrorCode, Problem } from "@shared/api/errors";
import { i18n, translateMessage } from "../i18n";

/** A refusal by the server, or `offline` when it could not be asked. Its texts are ready to show. */
export class RequestError extends Error {
  readonly code: ErrorCode | "offline";
  readonly fields: Record<string, string>;

  constructor(problem?: Problem) {
    super(problem ? translateMessage(problem.message) : i18n.t("unreachable"));
    this.code = problem?.code ?? "offline";
    this.fields = problem?.fields ?? {};
  }
}

export const failedWith = (error: unknown, code: RequestError["code"]) =>
  error instanceof RequestError && error.code === code;

/** The server says that what was asked for is gone, or no longer ours. */
export const isWithdrawn = (error: unknown) => failedWith(error, "forbidden") || failedWith(error, "not_found");

export const messageOf = (error: unknown) => (error instanceof RequestError ? error.message : i18n.t("unexpected"));
