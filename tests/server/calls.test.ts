import { describe } from "vitest";
import { sharedServer } from "../support/test-server";
import { routingTests } from "./calls/routing";

// The groups share one database, since starting one costs more than most of them.
const server = sharedServer({ env: { TRUST_PROXY: "1" } });

describe("routing", () => routingTests(server));
