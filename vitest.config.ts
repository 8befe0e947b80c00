import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig, type TestUserConfig } from "vitest/config";

const root = fileURLToPath(new URL(".", import.meta.url));
const resolve = { alias: { "@shared": `${root}shared`, "@": root } };

/** The files of a folder of tests/, as one project. */
export const project = (name: string, folder: string, options: TestUserConfig = {}) => ({
  resolve,
  test: {
    name,
    include: [`tests/${folder}/**/*.test.ts`],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Each file makes its own server, so a worker need not load the libraries again for the next.
    isolate: false,
    // Optimising PGlite's WebAssembly costs more than a database that lives for seconds gains by it.
    execArgv: ["--liftoff-only"],
    ...options,
  },
});

export default defineConfig({
  test: {
    // Vitest would leave a core idle, which on two cores is half of them.
    maxWorkers: Math.min(availableParallelism(), 8),
    projects: [
      project("rules", "rules"),
      project("server", "server"),
      project("postgres", "server", {
        env: { TEST_DATABASE: "postgres" },
        globalSetup: "tests/support/postgres-for-all.ts",
      }),
      project("operations", "operations"),
      project("browser", "browser", { testTimeout: 120_000 }),
    ],
  },
});
