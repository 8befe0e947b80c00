import { expect, test } from "vitest";
import { createResetLink } from "@/server/accounts/passwords";
import { HOUR, MINUTE } from "@shared/durations";
import {
  button,
  expectAccessible,
  field,
  fillIn,
  openApp,
  openTab,
  press,
  see,
  seeBriefly,
  shown,
  socketReady,
} from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { DESKTOP } from "../support/chromium";
import { PASSWORD } from "../support/rest-client";
import { createSite, homeOf } from "../support/scenes";
import { sharedServer } from "../support/test-server";

const server = sharedServer();
const browser = sharedBrowser();

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const cached = (page, text) => expect.poll(() => stored(page)).toContain(text);
const confirmWith = (page, name) => button(page.getByRole("dialog").last(), name).click();

async function signIn(page, email, password = PASSWORD) {
  await fillIn(page, { Email: email, Password: password });
  await press(page, "Sign in");
}

/** An open app would notice the hour pass, and renew its token before the test is ready. */
async function closeForAnHour(page) {
  await cached(page, "Test home");
  await page.goto(`${server.url}/health`);
  await server.clock.advance(HOUR);
}

async function managerInApp(path?) {
  const { people, site } = await homeOf(server, "Ana");
  return { ana: people[0], site, page: await openApp(await browser.newPage(), server, people[0], path) };
}

test("requests that get a 401 together share one refresh, whose lost reply signs nobody out", async () => {
  const { page } = await managerInApp();
  await closeForAnHour(page);
  // Long enough for the stored lists to be stale, and too short for the app to doubt its token.
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE);

  let refusals = 0;
  let refreshes = 0;
  page.on("response", (response) => (refusals += Number(response.status() === 401)));
  const manyRefusals = () => expect.poll(() => refusals).toBeGreaterThanOrEqual(5);
  // Once its socket is refused the app is offline, and makes no more requests.
  await page.routeWebSocket(/\/ws$/, (socket) => manyRefusals().then(() => socket.connectToServer()));
  await page.route("**/auth/refresh", async (route) => {
    if (++refreshes > 1) return route.continue();
    await manyRefusals();
    expect(refreshes).toBe(1);
    await route.fetch();
    await route.abort();
  });
  const loaded = page.waitForResponse((response) => response.url().endsWith("/me") && response.ok());
  await page.goto(`${server.url}/app/`);

  await loaded;
  await see(page, "Test home");
  expect(refreshes).toBe(2);
});

test("with the server down at a cold start and a refresh, lists stay readable and nobody is signed out", async () => {
  const { page } = await managerInApp();
  await closeForAnHour(page);
  await page.clock.setSystemTime(Date.now() + HOUR);
  // A phone holds the app's own files; here they alone still arrive.
  await page.route(/^http:\/\/[^/]+\/(?!app)/, (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await page.goto(`${server.url}/app/`);

  await see(page, "You're offline");
  await see(page, "Test home");
  await expectAccessible(page);

  await Promise.all([socketReady(page), page.unrouteAll()]);
  await shown(page, "You're offline").waitFor({ state: "hidden" });
  await see(page, "Test home");
});

test("another person on the same phone gets nothing of the first, in any tab", async () => {
  const { page, ana } = await managerInApp("account");
  const ben = await server.register("Ben");
  const otherTab = await openApp(await page.context().newPage(), server);
  await see(otherTab, "Test home");
  await cached(page, "Test home");

  await press(page, "Sign out");
  await confirmWith(page, "Sign out");
  await field(otherTab, "Password").waitFor();
  await signIn(page, ben.email, "a wrong password");
  await see(page, "The email or the password is wrong");
  await expectAccessible(page);
  await signIn(page, ` ${ben.email.toUpperCase()} `);

  await see(page, "Welcome, Ben");
  await see(otherTab, "Welcome, Ben");
  await cached(page, ben.email);
  expect(await stored(page)).not.toMatch(new RegExp(`Test home|${ana.id}`));
});

test("a password changed elsewhere leads to Sign in, and a reset link leads back in", async () => {
  const { page, ana } = await managerInApp();
  await ana.put("/me/password", { currentPassword: PASSWORD, newPassword: "another password" });
  await see(page, "This device was signed out");
  await page.goto(`${server.url}/r/spent`);
  await fillIn(page, { "New password": "a third password" });
  await press(page, "Save and sign in");
  await press(page, "Ask for a new link");
  await fillIn(page, { Email: ana.email });
  await press(page, "Send the link");
  await see(page, "This server sends no mail");

  await page.goto(server.url + new URL(await createResetLink(server.platform(), ana.id)).pathname);
  await fillIn(page, { "New password": "a third password" });
  await press(page, "Save and sign in");
  await see(page, "Test home");
});

test("the account is renamed, given a new password and deleted", async () => {
  const { page, ana } = await managerInApp("settings");
  await see(page, "Site settings");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Account" }).click();

  await press(page, "Change name");
  await fillIn(page, { "Your name": "Ana Sousa" });
  await press(page, "Close");
  await press(page, "Keep editing");
  await press(page, "Save");
  await see(page, "Ana Sousa");

  await press(page, "Change password");
  await fillIn(page, { "Current password": "not this one", "New password": "another password" });
  await press(page, "Save");
  await see(page, "This is not your current password");
  await expectAccessible(page);
  await fillIn(page, { "Current password": PASSWORD });
  await seeBriefly(page, "Password changed", () => press(page, "Save"));

  await press(page, "Delete account");
  await seeBriefly(page, "Your account has been deleted", () => press(page, "Delete for good"));
  const login = await server.request("POST", "/auth/login", { email: ana.email, password: "another password" });
  expect(login.status).toBe(401);
});

test("a claim link leads through registering, and a reload on the way, to the place", async () => {
  const { people, unit } = await homeOf(server, "Ana");
  const invite = { email: "ben@example.com", role: "recipient" };
  const { claimUrl } = await people[0].post(`/units/${unit.id}/recipients`, invite);
  const page = await openApp(await browser.newPage(), server, undefined, `..${new URL(claimUrl).pathname}`);
  await page.waitForURL(/register/);
  await page.reload();

  await see(page, "You have been invited");
  await fillIn(page, { "Your name": "Ben", Email: invite.email, Password: PASSWORD });
  await press(page, "Create account");
  await press(page, "Accept");
  await see(page, "Home · Call recipient, House");
});

test("the tabs follow the site, outlast a reload, and stay beside a desktop's form, which asks before it is left", async () => {
  const { page, ana } = await managerInApp();
  await see(page, "Test home");
  await createSite(ana, "hotel");
  await press(page, "Test home, switch site");
  await page.getByRole("radio", { name: "Test hotel" }).click();
  await openTab(page, "Rooms");
  await page.waitForURL(/rooms$/);
  await cached(page, "Test hotel");
  await page.reload();
  await page.getByRole("tab", { name: "Rooms", selected: true }).waitFor();

  await page.setViewportSize(DESKTOP.viewport);
  await press(page, "New reservation");
  await fillIn(page, { "Guest email": "gil@example.com" });
  const asked = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await openTab(page, "Calls");
  await press(page, "Discard");
  await page.waitForURL(/calls$/);
  await page.getByRole("tab", { name: "Calls", selected: true }).waitFor();
});
