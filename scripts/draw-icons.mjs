// Draws the app's icons into assets/images. Run it again after changing the drawing or the primary colour.
import { chromium } from "playwright-core";
import { palette } from "../theme.config.cjs";
import { findProgram } from "./find-program.mjs";

/** A door panel with its speaker and bell button, between two waves of sound, on a grid of 100. */
const panel = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round">
    <rect x="34" y="21" width="32" height="58" rx="10"/>
    <path d="M44 34h12M44 43h12M24 39a22 22 0 0 0 0 22M76 39a22 22 0 0 1 0 22"/>
    <circle cx="50" cy="62" r="7" fill="#fff" stroke="none"/>
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${palette.primary.light}"/>`;

const icons = {
  icon: { size: 1024, drawing: ground(0) + panel(1) },
  "adaptive-icon": { size: 1024, drawing: panel(0.72) },
  "notification-icon": { size: 96, drawing: panel(1.45) },
  mark: { size: 192, drawing: ground(24) + panel(1.05) },
};

const browser = await chromium.launch({ executablePath: findProgram("chromium") });
for (const [name, { size, drawing }] of Object.entries(icons)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg></body>`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
