import { readdirSync, readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { packagePath } from "@/server/platform/package-root";
import { expectAccessible, openApp } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { DESKTOP } from "../support/chromium";
import { sharedServer } from "../support/test-server";
import { buildTown, townClock } from "../support/town";

const server = sharedServer({ clock: townClock() });
const browser = sharedBrowser();

let town;
beforeAll(async () => void (town = await buildTown(server)));

/** Read from the source, which only Metro can load, so that a new screen is opened here without being listed. */
const paths = readdirSync(packagePath("app"), { recursive: true })
  .filter((file) => /(screens\.ts|tabs\.tsx)$/.test(file))
  .flatMap((file) => [...readFileSync(packagePath("app", file), "utf8").matchAll(/path: "(.*?)"/g)])
  .map(([, path]) => path);

/** As the browser's Back and Forward do, which is far quicker than loading the app again. */
async function show(page, path) {
  await page.evaluate(async (address) => {
    history.pushState({}, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, `/app/${path}`);
  await page.waitForFunction(
    () => ![...document.querySelectorAll("[role=progressbar]")].some((spinner) => spinner.checkVisibility()),
  );
}

/** The web build trims the icon font. Each icon in it is as wide as it is tall, which no stand-in for a lost one is. */
const lostIcons = (page) =>
  page.evaluate(async () => {
    const pen = document.createElement("canvas").getContext("2d");
    pen.font = "100px material, monospace";
    await document.fonts.load(pen.font);
    const icons = document.body.innerText.match(/\p{Private_Use}/gu) ?? [];
    return icons.filter((icon) => Math.round(pen.measureText(icon).width) !== 100);
  });

const hotelsOnly = /^(rooms|reservation)/;
const notForManagers = /^(sign-in|register|forgot-password|services)$/;

test.each([
  { type: "home", device: {}, foreignWords: /\brooms?\b/i },
  { type: "condominium", device: { colorScheme: "dark" }, foreignWords: /\brooms?\b/i },
  { type: "hotel", device: DESKTOP, foreignWords: /\bcamera\b/i },
])("every screen of a $type opens for its manager, accessible and in its own words", async (visit) => {
  const { manager, unit, callId } = town[visit.type];
  const page = await openApp(await browser.newPage(visit.device), server, manager);
  const ids = { unitId: unit.id, callId };
  expect(paths.length).toBeGreaterThan(25);

  for (const path of paths) {
    if (notForManagers.test(path) || (hotelsOnly.test(path) && visit.type !== "hotel")) continue;
    await show(
      page,
      path.replace(/:(\w+)/, (_, name) => ids[name] ?? "0000-0000-0000"),
    );
    const words = await page.locator("body").innerText();
    expect(words, path).not.toMatch(/Something went wrong|could not be loaded|not open to you|{{|undefined/);
    // Creating a site offers all three types.
    if (path !== "new-site") expect(words, path).not.toMatch(visit.foreignWords);
    expect(await lostIcons(page), path).toEqual([]);
    await expectAccessible(page);
  }
});
