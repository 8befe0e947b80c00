import { defineConfig } from "vitest/config";
import base from "../../vitest.config.ts";

/** Tests that take minutes, or need more of the machine than `npm test` may assume. */
export default defineConfig({
  resolve: base.resolve,
  test: { include: ["tests/slow/*.test.ts"], testTimeout: 1_200_000, expect: base.test.expect },
});
