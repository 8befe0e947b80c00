import type { OtherTabs } from "./other-tabs";

// A browser takes its locks from a tab that closes or crashes. A page that is not on HTTPS has none.
const locks = navigator.locks as LockManager | undefined;

export const otherTabs: OtherTabs = {
  announce(key) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    void locks?.request(key, { mode: "shared" }, () => released);
    return release;
  },
  mayHave: async (key) => (await locks?.query())?.held?.some(({ name }) => name === key) ?? true,
};
