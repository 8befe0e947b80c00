import type { OtherTabs } from "./other-tabs";

// A browser takes its locks from a tab that closes or crashes. A page that is not on HTTPS has none.
const locks = navigator.locks as LockManager | undefined;

export const otherTabs: OtherTabs = {
  announce(callId) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    void locks?.request(callId, { mode: "shared" }, () => released);
    return release;
  },
  mayHave: async (callId) => (await locks?.query())?.held?.some(({ name }) => name === callId) ?? true,
};
