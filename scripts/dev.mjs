// The server, the visitor page and Expo's development server, each reloaded when its sources change.
import { concurrently } from "concurrently";
import { root } from "./run.mjs";

const watch = "tsx watch --clear-screen=false";
const { PORT = 8080, PUBLIC_URL = `http://localhost:${PORT}`, CORS_ORIGINS = "http://localhost:8081" } = process.env;
const serverEnv = { CORS_ORIGINS };
const appEnv = { EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_SERVER_URL: PUBLIC_URL };

const { result } = concurrently(
  [
    { name: "server", command: `${watch} --include "dist/visitor/*" server/cli.ts serve`, env: serverEnv },
    { name: "visitor", command: `${watch} --include "{visitor,shared}/**/*" scripts/build-visitor.ts` },
    { name: "app", command: "expo start", env: appEnv, raw: true },
  ],
  { cwd: root, killOthersOn: ["failure"] },
);
await result.catch(() => (process.exitCode = 1));
