import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { build } from "esbuild";
import { quietExpo, root, run } from "./run.mjs";
import { trimIconFont } from "./trim-icon-font.mjs";

const at = (...segments) => join(root, ...segments);

function filesIn(path) {
  if (!existsSync(at(path))) return [];
  return statSync(at(path)).isDirectory() ? readdirSync(at(path)).flatMap((name) => filesIn(join(path, name))) : [path];
}

const pathsIn = (folders) => folders.flatMap(filesIn).map((file) => at(file));

function precompress(folder) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesIn(folder).filter((name) => /\.(js|css|json|svg|ttf)$/.test(name))) {
    const content = readFileSync(at(file));
    writeFileSync(at(`${file}.gz`), gzipSync(content, { level: 9 }));
    writeFileSync(at(`${file}.br`), brotliCompressSync(content, { params }));
  }
}

const APP_SOURCES = ["app", "components", "constants", "hooks", "lib"];

const parts = {
  server: {
    inputs: ["server"],
    output: "dist/cli.js",
    make: (output) =>
      build({
        absWorkingDir: root,
        entryPoints: ["server/cli.ts"],
        outfile: output,
        bundle: true,
        packages: "external",
        platform: "node",
        format: "esm",
        target: "node20",
      }),
  },
  visitor: {
    inputs: ["visitor", "scripts/build-visitor.ts"],
    output: "dist/visitor",
    make: () => run(process.execPath, ["--import", "tsx", "scripts/build-visitor.ts"]),
  },
  app: {
    inputs: [...APP_SOURCES, "assets", "public", "scripts/trim-icon-font.mjs"],
    output: "dist/app",
    async make(output) {
      // The web build talks to whichever server serves it.
      const env = { ...quietExpo, EXPO_PUBLIC_SERVER_URL: undefined };
      run(at("node_modules/.bin/expo"), ["export", "--platform", "web", "--output-dir", output], env);
      await trimIconFont(pathsIn([output]), pathsIn(APP_SOURCES));
      precompress(output);
    },
  },
};

function fingerprint(inputs) {
  const configuration = readdirSync(root).filter((name) => /\.([cm]?[jt]s|css|json|yaml)$/.test(name));
  const hash = createHash("sha256");
  for (const file of [...inputs, ...configuration, "shared", "scripts/build.mjs"].flatMap(filesIn).sort()) {
    hash.update(file).update(readFileSync(at(file)));
  }
  return hash.digest("hex");
}

/** Builds the parts named, or all of them, but for those whose inputs are as they were at the last build. */
export async function buildParts(names) {
  mkdirSync(at(".cache/built"), { recursive: true });
  for (const name of names.length > 0 ? names : Object.keys(parts)) {
    if (!(name in parts)) throw new Error(`The parts are ${Object.keys(parts).join(", ")}; there is no ${name}`);
    const { inputs, output, make } = parts[name];
    const stamp = at(".cache/built", name);
    const present = fingerprint(inputs);
    if (existsSync(at(output)) && existsSync(stamp) && readFileSync(stamp, "utf8") === present) continue;
    console.error(`Building ${output}…`);
    for (const stale of [stamp, at(output)]) rmSync(stale, { recursive: true, force: true });
    await make(output);
    writeFileSync(stamp, present);
  }
}
