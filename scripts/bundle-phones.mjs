// Builds the iOS and Android bundles, which catches imports that only the web accepts. It needs no phone SDK.
import { quietExpo, run } from "./run.mjs";

const hermesRunsHere = process.arch === "x64" || process.platform === "darwin";
const args = ["export", "--platform", "ios", "--platform", "android", "--output-dir", ".cache/phones"];

run("node_modules/.bin/expo", hermesRunsHere ? args : [...args, "--no-bytecode"], quietExpo);
