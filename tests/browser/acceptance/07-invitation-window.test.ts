import { expect, it } from "vitest";
import { button, failOnPageErrors, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { gatedSite, invitationTo, plugIn } from "../../support/gates";
import { manualClock } from "../../support/manual-clock";
import { sharedServer } from "../../support/test-server";

// Saturday at 10:00 in Tokyo, and still Friday within the window on the visitor's phone.
const server = sharedServer({ clock: manualClock("2027-03-06T10:00+09:00") });
const browser = sharedBrowser();

it("7. A Monday to Friday invitation shows its open buttons as unavailable on Saturday", async () => {
  const { manager, unit, point } = await gatedSite(server, "Asia/Tokyo");
  const device = await plugIn(server, point);
  const officeHours = { weekdays: [1, 2, 3, 4, 5], timeFrom: "09:00", timeTo: "17:00" };
  const { token } = await manager.post(`/units/${unit.id}/invitations`, invitationTo(point, officeHours));

  const page = await browser.newPage({ timezoneId: "Pacific/Honolulu", locale: "en-GB" });
  failOnPageErrors(page);
  await page.goto(`${server.url}/i/${token}`);
  await see(page, /Unavailable now.*Monday.*9:00/);
  expect(await button(page, "Open Front gate").isDisabled()).toBe(true);
  expect(await button(page, "Call").isEnabled()).toBe(true);
  expect(device.commands).toBe(0);
});
