import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const root = fileURLToPath(new URL(".", import.meta.url));

export default defineConfig({
  resolve: { alias: { "@shared": `${root}shared`, "@": root } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    include: ["tests/{rules,server,browser,operations}/**/*.test.ts"],
  },
});
