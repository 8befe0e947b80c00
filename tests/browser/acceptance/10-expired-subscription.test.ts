import { expect, it } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { setSubscription } from "@/server/subscriptions";
import { DAY } from "@shared/durations";
import { button, expectAccessible, fillIn, openApp, openTab, press, see, seeBriefly } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { homeOf } from "../../support/scenes";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

it("10. With the subscription expired, the alerts tab shows an upgrade prompt, and a call still rings", async () => {
  const { site, unit, qrCode, people } = await homeOf(server, "Ana", "Ben");
  const [ana, ben] = people;
  await setSubscription(server.platform(), site.id, { plan: "plus", renewsAt: new Date(Date.now() - 8 * DAY) });
  const page = await openApp(await browser.newPage(), server, ana);
  await see(page, "Subscription expired");
  await openTab(page, "Alerts");
  await see(page, "Upgrade to use this");
  expect(await button(page, "New alert").count()).toBe(0);

  const visitor = await server.visit(qrCode.token);
  visitor.send({ type: "call.start", unitId: unit.id, requestId: crypto.randomUUID() });
  await button(page, "Answer").waitFor();
  await press(page, "Decline");

  await press(page, "See plans");
  await page.getByRole("radio", { name: "Fails" }).click();
  await seeBriefly(page, "The purchase failed", () => press(page, "Buy Plus"));
  await page.getByRole("radio", { name: "Succeeds" }).click();
  await press(page, "Buy Plus");
  await see(page, "Current plan");
  await expectAccessible(page);

  const bensPage = await openApp(await browser.newPage(), server, ben);
  await press(page, "Back");
  await press(page, "New alert");
  await fillIn(page, { Title: "Parcel", Message: "It is by the gate." });
  await press(page, "Send alert");
  await openTab(bensPage, "Alerts, 1 new");
  await see(bensPage, "It is by the gate.");
  await expectAccessible(bensPage);
  await expect.poll(() => ben.get("/alerts/unread")).toEqual({ count: 0 });
});
