// Writes dist/visitor: a page with its styles inside, and one script that can be cached for ever.
import { mkdirSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { build } from "esbuild";
import { packagePath } from "../server/platform/package-root";
import { PAGE_DATA_ID, SCRIPT_FOLDER } from "../shared/visits/page";
import { palette } from "../theme.config.cjs";
import { texts } from "../visitor/texts";

const folder = packagePath("dist", "visitor");

async function bundle(entry: string) {
  const { outputFiles } = await build({
    entryPoints: [packagePath("visitor", entry)],
    outdir: folder,
    entryNames: "page-[hash]",
    bundle: true,
    minify: true,
    format: "esm",
    charset: "utf8",
    jsx: "automatic",
    target: ["es2020", "safari15"],
    write: false,
  });
  const [file] = outputFiles;
  if (!file) throw new Error(`${entry} gave no output`);
  return file;
}

const [script, styles] = await Promise.all([bundle("main.tsx"), bundle("styles/index.css")]);
const scriptName = basename(script.path);

const colours = (scheme: "light" | "dark") =>
  Object.entries(palette)
    .filter(
      ([token, { light, dark }]) => styles.text.includes(`(--${token})`) && (scheme === "light" || dark !== light),
    )
    .map(([token, values]) => `--${token}:${values[scheme]}`)
    .join(";");

const page = [
  `<!doctype html><html lang="${texts.language}"><meta charset="utf-8"><title>${texts.title}</title>`,
  '<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover,interactive-widget=resizes-content">',
  '<link rel="icon" href="data:,">',
  `<script type="module" src="${SCRIPT_FOLDER}/${scriptName}"></script>`,
  `<style>:root{${colours("light")}}@media(prefers-color-scheme:dark){:root{${colours("dark")}}}${styles.text}</style>`,
  `<script type="application/json" id="${PAGE_DATA_ID}"></script>`,
  `<body><noscript>${texts.needsScripts}</noscript>`,
].join("");

mkdirSync(join(folder, "scripts"), { recursive: true });
const scriptPath = join(folder, "scripts", scriptName);
writeFileSync(scriptPath, script.contents);
writeFileSync(`${scriptPath}.gz`, gzipSync(script.contents, { level: 9 }));
writeFileSync(`${scriptPath}.br`, brotliCompressSync(script.contents));
writeFileSync(join(folder, "index.html"), page);
