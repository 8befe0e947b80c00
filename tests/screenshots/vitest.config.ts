import { project } from "../../vitest.config.ts";

// Redraws docs/images from the running product, with the tests' own server, people and browser.
export default project("screenshots", "screenshots", { include: ["tests/screenshots/take.ts"], testTimeout: 180_000 });
