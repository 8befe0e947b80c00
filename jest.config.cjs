const SOURCES = "\\.[jt]sx?$";

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCES];
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/tests/native"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@shared/(.*)": "<rootDir>/shared/$1", "^@/(.*)": "<rootDir>/$1", ...preset.moduleNameMapper },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/native/support/native-modules.ts"],
    transform: { ...preset.transform, [SOURCES]: ["<rootDir>/tests/native/support/transform.cjs", babelOptions] },
    transformIgnorePatterns: [
      "/node_modules/(?!.*(react-native|expo|@react-navigation|flash-list|standard-navigation))",
      // Babel cannot transform its own presets and plugins while it loads them.
      "/node_modules/.*(babel|/plugin/)",
    ],
  };
}

// One process, so that both platforms share what it has compiled.
module.exports = { projects: ["ios", "android"].map(projectFor), maxWorkers: 1, testTimeout: 120_000 };
