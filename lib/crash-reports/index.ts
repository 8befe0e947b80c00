import { loadReporter } from "./reporter";

const reporter = loadReporter();

/** Records a fault that the app survived. */
export function reportError(fault: unknown) {
  const error = fault instanceof Error ? fault : new Error(String(fault));
  if (reporter) reporter.record(error);
  else console.error(error);
}

/** The id is all that a report says about the person. */
export const setReportedUser = (userId: string | undefined) => reporter?.identify(userId ?? "");
