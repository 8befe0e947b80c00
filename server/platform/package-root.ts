import { join } from "node:path";
import { fileURLToPath } from "node:url";

// The bundle, dist/cli.js, lies one folder nearer to the root than this source file does.
const root = fileURLToPath(new URL(import.meta.url.endsWith(".ts") ? "../.." : "..", import.meta.url));

/** A file that ships with the package, such as the migrations or the built web app. */
export const packagePath = (...segments: string[]) => join(root, ...segments);
