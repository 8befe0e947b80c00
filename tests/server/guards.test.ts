import { describe } from "vitest";
import { sharedServer } from "../support/test-server";
import { malformedFrameTests } from "./guards/malformed-frames";
import { malformedRequestTests } from "./guards/malformed-requests";
import { seamTests } from "./guards/seams";

const server = sharedServer();

const { TEST_DATABASE, FUZZ_FACTOR } = process.env;

// Both databases are given the same SQL, so only a long search spends time on the second.
if (TEST_DATABASE !== "postgres" || FUZZ_FACTOR) {
  describe("malformed requests", () => malformedRequestTests(server));
  describe("malformed frames", () => malformedFrameTests(server));
}
describe("between features", () => seamTests(server));
