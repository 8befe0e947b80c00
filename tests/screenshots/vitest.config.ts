import { defineConfig } from "vitest/config";
import base from "../../vitest.config.ts";

// Redraws docs/images from the running product, with the tests' own server, people and browser.
export default defineConfig({
  resolve: base.resolve,
  test: { include: ["tests/screenshots/take.ts"], testTimeout: 180_000, hookTimeout: 180_000 },
});
