import { expect, test } from "vitest";
import { button, expectAccessible, openApp, see, shown } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { gatedSite, grant, plugIn } from "../../support/gates";
import { sharedServer } from "../../support/test-server";

const server = sharedServer();
const browser = sharedBrowser();

test("12. In airplane mode, Home shows the offline banner and the gate buttons are disabled", async () => {
  const { manager, resident, membership, point, log } = await gatedSite(server);
  await plugIn(server, point);
  await grant(manager, membership, point);
  const page = await openApp(await browser.newPage(), server, resident);
  const gate = button(page, "Open Front gate");
  await expect.poll(() => gate.isEnabled()).toBe(true);
  await see(page, "No activity yet");

  await page.context().setOffline(true);
  await see(page, "You're offline");
  expect(await gate.isDisabled()).toBe(true);
  await gate.click({ force: true });
  await expectAccessible(page);

  await page.context().setOffline(false);
  await shown(page, "You're offline").waitFor({ state: "hidden" });
  await expect.poll(() => gate.isEnabled()).toBe(true);
  expect(await log()).toEqual([]);
});
