const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The app shows recent and coming dates only, so it leaves out a century of time zone history.
const slimmerBuilds = { "moment-timezone": "moment-timezone/builds/moment-timezone-with-data-10-year-range.js" };

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, slimmerBuilds[name] ?? name, platform);

module.exports = withNativeWind(config, {
  input: "./global.css",
  configPath: "./tailwind.config.cjs",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
