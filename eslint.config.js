import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

/** Each folder, and the others that it may import. */
const mayImport = {
  shared: [],
  server: ["shared"],
  visitor: ["shared"],
  constants: ["lib", "shared"],
  lib: ["shared"],
  hooks: ["components", "constants", "lib", "shared"],
  components: ["hooks", "constants", "lib", "shared"],
  app: ["components", "hooks", "constants", "lib", "shared"],
};

const folderZones = Object.entries(mayImport).map(([folder, allowed]) => ({
  target: folder,
  from: [...Object.keys(mayImport), "tests", "bench", "scripts"].filter((name) => ![folder, ...allowed].includes(name)),
  message: `${folder}/ may import ${allowed.join(", ") || "no other folder"}.`,
}));

const features = readdirSync(new URL("server", import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !["platform", "commands"].includes(entry.name))
  .map(({ name }) => name);

const serverZones = [
  { target: "server/platform", from: "server", except: ["./platform"], message: "The platform knows no feature." },
  ...features.map((feature) => ({
    target: ["server/*.ts", `server/!(${feature})/**`],
    from: `server/${feature}`,
    except: ["./index.ts", "./tables.ts"],
    message: "Import a feature through its index.ts or tables.ts.",
  })),
];

const heavyLibraries = ["zod", "moment", "moment-timezone", "i18next", "axios", "react", "react-native"];

export default defineConfig(
  globalIgnores(["dist", "data", "ios", "android", ".cache", ".expo", "*.d.cts"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...folderZones, ...serverZones] }],
      // The compiler checks these, and the plugin would parse every library to do so again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    // These run in Node, where nothing is bundled, and jest can mock a module only through `require`.
    files: ["*.config.*", "{bench,scripts,server,tests}/**"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: {
      "expo/no-env-var-destructuring": "off",
      "expo/no-dynamic-env-var": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["visitor/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: heavyLibraries.map((name) => ({ name, allowTypeImports: true, message: "The page must stay small." })),
        },
      ],
      // Preact takes the DOM's own attribute names.
      "react/no-unknown-property": "off",
    },
  },
);
