// Babel takes a minute over the libraries, and would do so once for each platform. Outside a release build its output
// differs between iOS and Android only where it fills in EXPO_OS, so every other file is compiled once for both.
const babelJest = require("babel-jest");

const compiled = new Map();

exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    ...babel,
    process(source, path, options) {
      if (source.includes("EXPO_OS")) return babel.process(source, path, options);
      const key = [path, options.instrument, source].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, options));
      return { ...compiled.get(key) };
    },
  };
};
