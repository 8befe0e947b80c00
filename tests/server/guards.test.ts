import { describe } from "vitest";
import { sharedServer } from "../support/test-server";
import { malformedFrameTests } from "./guards/malformed-frames";
import { malformedRequestTests } from "./guards/malformed-requests";
import { seamTests } from "./guards/seams";

const server = sharedServer();

describe("malformed requests", () => malformedRequestTests(server));
describe("malformed frames", () => malformedFrameTests(server));
describe("between features", () => seamTests(server));
