import type { ErrorRequestHandler } from "express";
import { z } from "zod";
import { errorStatuses } from "@shared/api/errors";
import { problemOf, Refusal } from "../errors";
import type { Log } from "../log";

// Express and its body parsers mark what the client got wrong with a 4xx status.
const clientFault = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });

const sizeOf = (bytes: number) => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`);

function asRefusal(error: unknown) {
  const { data: fault } = clientFault.safeParse(error);
  if (!fault) return error;
  if (fault.limit) return new Refusal("too_large", `The body may be at most ${sizeOf(fault.limit)}`);
  if (fault.status === 404) return new Refusal("not_found", "There is nothing at this address");
  return new Refusal("invalid", "The request could not be read: check its address, and that its body is JSON");
}

export const answerFailures =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const problem = problemOf(asRefusal(error), log);
    response.status(errorStatuses[problem.code]).json({ error: problem });
  };
