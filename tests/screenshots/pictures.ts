import { readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { packagePath } from "@/server/platform/package-root";
import { launchChromium } from "../support/chromium";

const GAP = 24;

/** Writes the picture that Chromium's fake camera will show. A single JPEG is a whole MJPEG film. */
export async function filmDoorstep(path) {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 480, height: 640 } });
  const drawing = readFileSync(fileURLToPath(new URL("doorstep.svg", import.meta.url)), "utf8");
  await page.setContent(`<body style="margin:0">${drawing}</body>`);
  writeFileSync(path, await page.screenshot({ type: "jpeg", quality: 95 }));
  await browser.close();
}

export const snap = async (page) => ({
  ...page.viewportSize(),
  png: await page.screenshot({ animations: "disabled" }),
});

/** Lays the snaps side by side, each in a frame, on a clear ground that suits a light or a dark page. */
export async function saveStrip(browser, name, snaps) {
  const frame = `border:6px solid #1c2230; border-radius:24px; outline:1px solid #8886`;
  const images = snaps.map(
    ({ png, width }) => `<img style="${frame}" width="${width}" src="data:image/png;base64,${png.toString("base64")}">`,
  );
  const page = await browser.newPage({ viewport: { width: 2000, height: 1000 }, isMobile: false });
  await page.setContent(`<main style="display:inline-flex; gap:${GAP}px; padding:2px">${images.join("")}</main>`);
  await page.locator("main").screenshot({ path: packagePath("docs", "images", `${name}.png`), omitBackground: true });
}
