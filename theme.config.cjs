// Every colour of the app and the visitor page. The `-text` tokens are the readable (4.5:1) forms of their colour,
// the `-solid` ones carry white text, and the `call-` ones are for the call screens, which are always dark.
const palette = {
  primary: { light: "#0057FF", dark: "#3D7FFF" },
  "primary-text": { light: "#0050EB", dark: "#6B9FFF" },
  "primary-solid": { light: "#0057FF", dark: "#1F66F5" },
  success: { light: "#00C896", dark: "#00E5A8" },
  "success-text": { light: "#00735A", dark: "#00E5A8" },
  warning: { light: "#FF9500", dark: "#FFB340" },
  "warning-text": { light: "#8F5000", dark: "#FFB340" },
  danger: { light: "#FF3B30", dark: "#FF453A" },
  "danger-text": { light: "#C41E14", dark: "#FF6B62" },
  "danger-solid": { light: "#D92D22", dark: "#D92D22" },
  "on-solid": { light: "#FFFFFF", dark: "#FFFFFF" },
  background: { light: "#F8FAFF", dark: "#0D0F14" },
  surface: { light: "#FFFFFF", dark: "#161A24" },
  foreground: { light: "#0D0F14", dark: "#F0F4FF" },
  muted: { light: "#6B7280", dark: "#8B95A8" },
  border: { light: "#E2E8F0", dark: "#1E2535" },
  "call-ground": { light: "#0D0F14", dark: "#0D0F14" },
  "call-top": { light: "#0D1F3C", dark: "#0D1F3C" },
  "call-text": { light: "#FFFFFF", dark: "#FFFFFF" },
  "call-muted": { light: "#B4BDCF", dark: "#B4BDCF" },
  "call-answer": { light: "#00A67D", dark: "#00A67D" },
};

module.exports = { palette };
