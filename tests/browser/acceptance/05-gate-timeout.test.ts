import { expect, it, onTestFinished } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { SECOND } from "@shared/durations";
import { button, goTo, openApp, press, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { gatedSite, relayUrl } from "../../support/gates";
import { launchCli } from "../../support/server-process";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

it("5. A gate that does not reply says so after 8 s, and a timeout is logged", async () => {
  const { manager, point, log } = await gatedSite(server);
  const device = launchCli(["gate", relayUrl(server, point), "--mode", "silent"]);
  onTestFinished(() => device.end());
  await device.printed(/^Connected/);
  const page = await openApp(await browser.newPage(), server, manager);
  await see(page, "Tap to open");

  const pressedAt = Date.now();
  await press(page, "Open Front gate");
  await see(page, "Opening…");
  expect(await button(page, "Open Front gate").isDisabled()).toBe(true);
  await see(page, "Gate did not respond");
  expect(Date.now() - pressedAt).toBeGreaterThanOrEqual(8 * SECOND);

  await goTo(page, "access-log");
  await see(page, "Timed out");
  expect(await log()).toMatchObject([{ accessPointId: point.id, result: "timeout" }]);
  expect(device.output().match(/Asked to open/g)).toHaveLength(1);
});
