import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "@/server/platform/settings";
import { removeFolder, temporaryFolder } from "../support/processes";

const SECRET = "long enough to be a secret";
const cluster = { REDIS_URL: "redis://cache", DATABASE_URL: "postgres://db/intercom", JWT_SECRET: SECRET };

test.each([
  [{ PORT: "70000" }, "PORT must be a number from 0 to 65535"],
  [{ PUBLIC_URL: "door.example.com" }, "PUBLIC_URL must be a URL that starts with https://"],
  [{ PUBLIC_URL: "https://example.com/door" }, "PUBLIC_URL must have no path"],
  [{ DATABASE_URL: "mysql://db/intercom" }, "DATABASE_URL must be a URL that starts with postgres://"],
  [{ JWT_SECRET: "short" }, "JWT_SECRET must be at least 16 characters"],
  [{ JWT_SECRET_FILE: "no-such-file" }, "JWT_SECRET_FILE cannot be read"],
  [{ TURN_URLS: "turn.example.com", TURN_SECRET: SECRET }, "TURN_URLS must be a list of addresses"],
  [{ TURN_URLS: "turn:turn.example.com" }, "TURN_URLS needs TURN_SECRET"],
  [{ ...cluster, DATABASE_URL: "" }, "REDIS_URL needs DATABASE_URL"],
  [{ ...cluster, JWT_SECRET: "" }, "REDIS_URL needs JWT_SECRET"],
  [{ ...cluster, PUSH_GATEWAY_URL: "https://push.example.com" }, "needs PUSH_GATEWAY_SECRET"],
  [{ CORS_ORIGINS: "*" }, "CORS_ORIGINS must be a URL"],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL must be one of"],
])("%j is refused", (environment, words) => {
  expect(() => readSettings(environment)).toThrow(words);
});

test("an empty setting is unset, and a value may come from a file", () => {
  const folder = temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  writeFileSync(join(folder, "secret"), `${SECRET}\n`);
  const environment = { PORT: "", JWT_SECRET_FILE: join(folder, "secret"), PUBLIC_URL: "https://Door.example.com/" };
  expect(readSettings(environment)).toMatchObject({
    port: 8080,
    jwtSecret: SECRET,
    publicUrl: "https://door.example.com",
  });
});
