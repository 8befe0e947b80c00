// The server, the visitor page and Expo's development server, each reloaded when its sources change.
import { concurrently } from "concurrently";
import { root } from "./run.mjs";

const watch = "tsx watch --clear-screen=false";

const { result } = concurrently(
  [
    { name: "server", command: `${watch} --include "dist/visitor/*" server/cli.ts serve` },
    { name: "visitor", command: `${watch} --include "{visitor,shared}/**/*" scripts/build-visitor.ts` },
    { name: "app", command: "expo start", env: { EXPO_NO_TELEMETRY: "1" }, raw: true },
  ],
  { cwd: root, killOthersOn: ["failure"] },
);
await result.catch(() => (process.exitCode = 1));
