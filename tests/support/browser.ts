import { afterAll, afterEach, beforeAll, test } from "vitest";
import { launchChromium, PHONE } from "./chromium";

// With no graphics card, emulating one and encoding every frame would take most of the tests' time.
const THRIFTY = ["--disable-gpu", "--use-fake-device-for-media-stream=fps=10"];

// eslint-disable-next-line no-empty-pattern -- Vitest reads what a fixture needs from this pattern.
const inWorker = test.extend("chromium", { scope: "worker" }, async ({}, { onCleanup }) => {
  const browser = await launchChromium(THRIFTY);
  onCleanup(() => browser.close());
  return browser;
});

/**
 * A Chromium for the tests of a file: the worker's, or with `extraArgs` one of its own. Each `newPage` is a device that
 * shares nothing with the others, closed when its test ends.
 */
export function sharedBrowser(extraArgs?) {
  let browser;
  if (extraArgs) {
    beforeAll(async () => void (browser = await launchChromium([...THRIFTY, ...extraArgs])));
    afterAll(() => browser.close());
  } else {
    inWorker.beforeAll(({ chromium }) => void (browser = chromium));
  }
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  return {
    async newPage(options = {}) {
      const permissions = ["camera", "microphone", "notifications"];
      const context = await browser.newContext({ ...PHONE, permissions, ...options });
      return context.newPage();
    },
  };
}
