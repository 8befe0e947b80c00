import type { Reporter } from "./types";

/** Crashlytics has no web version. */
export const loadReporter = (): Reporter | undefined => undefined;
