import { expect, it } from "vitest";
import { SECOND } from "@shared/durations";
import { systemClock } from "@/server/platform/clock";
import {
  button,
  expectAccessible,
  field,
  fillIn,
  openApp,
  press,
  see,
  seeBriefly,
  shown,
} from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { gatedSite, grant, plugIn } from "../../support/gates";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

it("6. An invitation that ends before it starts is blocked with a field error", async () => {
  const { manager, resident, membership, site, point } = await gatedSite(server);
  await Promise.all([grant(manager, membership, point, "invitations"), plugIn(server, point)]);
  const app = await openApp(await browser.newPage(), server, resident);
  // The sections above the button push it down as they load.
  await Promise.all([see(app, "Tap to open"), see(app, "You ring for 1A"), see(app, "No activity yet")]);
  await press(app, "New invitation");
  await fillIn(app, { "Guest's name": "Paula", "Start date": "2020-06-10", "End date": "2020-06-09" });
  await press(app, "Save");
  await see(app, "The end date cannot be before the start date");
  expect(await field(app, "End date").getAttribute("aria-invalid")).toBe("true");
  expect((await resident.get(`/sites/${site.id}/invitations`)).items).toEqual([]);
  await expectAccessible(app);

  await fillIn(app, { "End date": "2099-06-09" });
  await press(app, "Save");
  const { pathname } = new URL(await app.getByTestId("link").innerText());
  await button(app, "Copy link").waitFor();
  const visitor = await browser.newPage();
  await visitor.goto(server.url + pathname);
  await seeBriefly(visitor, "Opened", () => press(visitor, "Open Front gate"));

  await press(app, "Done");
  await app.getByRole("button", { name: "Paula" }).click();
  await press(app, "Edit");
  await fillIn(app, { "Guest's name": "Paula Dias", "Start date": "2099-06-01" });
  await press(app, "Save");
  // Sooner than the page would ask again by itself.
  await shown(visitor, "Paula Dias").waitFor({ timeout: 10 * SECOND });
  expect(await button(visitor, "Open Front gate").isDisabled()).toBe(true);

  await app.getByRole("button", { name: "Paula Dias" }).click();
  await press(app, "Revoke");
  await press(app, "Revoke invitation");
  await see(visitor, "This link is no longer valid");
});
