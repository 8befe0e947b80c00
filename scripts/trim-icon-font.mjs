import { createHash } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import subsetFont from "subset-font";

const glyphs = createRequire(import.meta.url)(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json",
);

/** Cuts the web build's font of two thousand icons down to those whose names stand in quotes in the sources. */
export async function trimIconFont(builtFiles, sourceFiles) {
  const sources = sourceFiles.map((file) => readFileSync(file, "utf8")).join("\n");
  const used = Object.keys(glyphs).filter((name) => sources.includes(`"${name}"`));
  const whole = builtFiles.find((file) => /MaterialIcons\.\w+\.ttf$/.test(file));
  const characters = String.fromCodePoint(...used.map((name) => glyphs[name]));
  const trimmed = await subsetFont(readFileSync(whole), characters, { noLayoutClosure: true });

  // Browsers keep these files for good, so the name must follow the content.
  const name = `MaterialIcons.${createHash("sha256").update(trimmed).digest("hex").slice(0, 32)}.ttf`;
  writeFileSync(join(dirname(whole), name), trimmed);
  rmSync(whole);
  for (const script of builtFiles.filter((file) => file.endsWith(".js"))) {
    writeFileSync(script, readFileSync(script, "utf8").replaceAll(basename(whole), name));
  }
}
