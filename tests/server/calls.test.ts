import { describe } from "vitest";
import { sharedServer } from "../support/test-server";
import { deviceTests } from "./calls/devices";
import { memberTests } from "./calls/members";
import { recoveryTests } from "./calls/recovery";
import { routingTests } from "./calls/routing";
import { settingsTests } from "./calls/settings";
import { signalTests } from "./calls/signals";

// The groups share one database, since starting one costs more than most of them.
const server = sharedServer({ env: { TRUST_PROXY: "1" } });

describe("routing", () => routingTests(server));
describe("devices and connections", () => deviceTests(server));
describe("signals", () => signalTests(server));
describe("members' calls, history and revocation", () => memberTests(server));
describe("recovery", () => recoveryTests(server));
describe("settings", () => settingsTests(server));
