import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, onTestFinished } from "vitest";
import { recordMedia } from "./media-stats";

const axeSource = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");

/** Fails the test at its end if the page threw. */
export function failOnPageErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  onTestFinished(() => expect(errors).toEqual([]));
}

/**
 * Opens the web build at a screen's path, signed in as another device of a test user, or signed out without one.
 * Its media is recorded. Resolves once the server has accepted its socket, so that it can be rung.
 */
export async function openApp(page, server, person?, path = "") {
  failOnPageErrors(page);
  await recordMedia(page);
  const url = `${server.url}/app/${path}`;
  if (!person) return page.goto(url).then(() => page);

  const { id, tokens } = await person.anotherDevice();
  await page.addInitScript(
    (session) => {
      if (localStorage.getItem("seeded")) return;
      localStorage.setItem("seeded", "yes");
      localStorage.setItem("session", JSON.stringify({ ...session, receivedAt: Date.now() }));
    },
    { userId: id, ...tokens },
  );
  await Promise.all([socketReady(page), page.goto(url)]);
  return page;
}

export const socketReady = (page) =>
  new Promise((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => JSON.parse(payload).type === "ready" && resolve(undefined)),
    ),
  );

/** Loads a screen by its path, as a reload or a bookmark does. */
export const goTo = (page, path) =>
  Promise.all([socketReady(page), page.goto(new URL(`/app/${path}`, page.url()).href)]);

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const press = (page, name) => button(page, name).click();

/** Screens further back in the stack stay in the page, hidden; these two look only at what shows. */
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const see = (page, text) => shown(page, text).waitFor();

/** For words that go away by themselves, as a toast does. The page keeps watch, so a late look cannot miss them. */
export async function seeBriefly(page, text, cause) {
  const watch = await page.evaluateHandle((words) => {
    const state = { seen: false };
    const observer = new MutationObserver(() => {
      state.seen = document.body.textContent.includes(words) && document.body.innerText.includes(words);
      if (state.seen) observer.disconnect();
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    return state;
  }, text);
  await cause();
  await expect.poll(() => watch.evaluate(({ seen }) => seen), { message: text }).toBe(true);
}

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Fails on any fault that axe calls serious or critical. */
export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(async () => {
    const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    return window.axe.run({ resultTypes: ["violations"] });
  });
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
  expect(faults).toEqual([]);
}
