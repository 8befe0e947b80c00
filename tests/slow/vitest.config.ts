import { project } from "../../vitest.config.ts";

// Tests that take minutes, or need more of the machine than `npm test` may assume.
export default project("slow", "slow", { testTimeout: 1_200_000 });
