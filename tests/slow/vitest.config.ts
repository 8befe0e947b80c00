import { defineConfig } from "vitest/config";
import { MINUTE } from "../../shared/durations";
import base from "../../vitest.config";

/** Tests that take minutes, or need more of the machine than `npm test` may assume. */
export default defineConfig({
  resolve: base.resolve,
  test: { include: ["tests/slow/*.test.ts"], testTimeout: 20 * MINUTE, expect: base.test.expect },
});
