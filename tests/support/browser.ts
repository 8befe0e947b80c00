import { afterAll, afterEach, beforeAll } from "vitest";
import { launchChromium, PHONE } from "./chromium";

// With no graphics card, emulating one and encoding every frame would take most of the tests' time.
const THRIFTY = ["--disable-gpu", "--use-fake-device-for-media-stream=fps=10"];

/** One Chromium for the tests of a file. Each `newPage` is a device of its own, closed when its test ends. */
export function sharedBrowser(extraArgs = []) {
  let browser;
  beforeAll(async () => void (browser = await launchChromium([...THRIFTY, ...extraArgs])));
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());
  return {
    async newPage(options = {}) {
      const permissions = ["camera", "microphone", "notifications"];
      const context = await browser.newContext({ ...PHONE, permissions, ...options });
      return context.newPage();
    },
  };
}
