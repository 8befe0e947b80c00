import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, openApp, press, see, seeBriefly } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { homeOf } from "../../support/scenes";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

test("8. After a QR code is regenerated, the old one says that the link is no longer valid", async () => {
  const { unit, qrCode, people } = await homeOf(server, "Ana");
  const app = await openApp(await browser.newPage(), server, people[0], `qr-code?unitId=${unit.id}`);
  await see(app, qrCode.url);

  await press(app, "Regenerate");
  await seeBriefly(app, "This is the new code", () => press(app, "Replace code"));

  const visitor = await browser.newPage();
  await visitor.goto(qrCode.url);
  await see(visitor, "This link is no longer valid");
  expect(await button(visitor, "Call").count()).toBe(0);

  await visitor.goto(await app.getByTestId("link").innerText());
  await button(visitor, "Call").waitFor();
});
