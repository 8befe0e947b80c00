import type { Cancel } from "@shared/timers";

export interface OtherTabs {
  /** Lets them know, until cancelled, that this one has the call. */
  announce(key: string): Cancel;
  mayHave(key: string): Promise<boolean>;
}

/** A browser's tabs share one sign-in. A phone runs the app once. */
export const otherTabs: OtherTabs = { announce: () => () => {}, mayHave: async () => false };
