import { expect, test } from "vitest";
import { expectAccessible, fillIn, openApp, press, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { PASSWORD, signIn } from "../../support/rest-client";
import { sharedServer } from "../../support/test-server";

const server = sharedServer();
const browser = sharedBrowser();

test("1. A new user registers and creates a home site: Home shows the empty prompt, and they are its manager", async () => {
  const page = await openApp(await browser.newPage(), server);
  await press(page, "Create an account");
  await fillIn(page, { "Your name": "Ana", Email: "ana@example.com", Password: PASSWORD });
  await expectAccessible(page);
  await press(page, "Create account");

  await page.getByRole("button", { name: "Create a site" }).click();
  await fillIn(page, { "Site name": "14 Elm Street" });
  await page.getByRole("radio", { name: "Home" }).click();
  await press(page, "Create site");
  await see(page, "Site settings");
  await press(page, "Back");

  await see(page, "Home · Manager");
  await see(page, "Add your first unit");
  await expectAccessible(page);
  const { memberships } = await (await signIn(server.url, "ana@example.com")).get("/me");
  expect(memberships).toMatchObject([{ siteName: "14 Elm Street", role: "manager", active: true }]);
});
