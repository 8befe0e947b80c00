const { palette } = require("./theme.config.cjs");

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const mapTokens = (entry) => Object.fromEntries(Object.keys(palette).map(entry));
const variables = (scheme) => mapTokens((token) => [`--${token}`, channels(palette[token][scheme])]);

module.exports = {
  content: ["./{app,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // Each would give its class a CSS variable, and on a phone a view that gains one is mounted anew.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    colors: { transparent: "transparent", ...mapTokens((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ":root": variables("light"), "@media (prefers-color-scheme: dark)": { ":root": variables("dark") } }),
  ],
};
