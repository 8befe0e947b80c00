import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { DAY } from "@shared/durations";
import { systemClock } from "@/server/platform/clock";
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
} from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { expectPicture, expectSound, recordMedia } from "../support/media-stats";
import { PASSWORD } from "../support/rest-client";
import { sharedServer } from "../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

const pressRow = (page, name) => page.getByRole("button", { name }).click();
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const paperOf = (page) => page.frameLocator("iframe[name=print]");

async function device(options?) {
  const page = await browser.newPage(options);
  await recordMedia(page);
  return page;
}

async function createSite(page, name, type) {
  await pressRow(page, "Create a site");
  await fillIn(page, { "Site name": name });
  await choose(page, type);
  await expectAccessible(page);
  await press(page, "Create site");
}

async function makeSiteCode(page) {
  await press(page, "Make QR code");
  await see(page, "Other phones cannot use this code");
  return page.getByTestId("link").innerText();
}

async function answer(recipient, caller) {
  await press(recipient, "Answer");
  await Promise.all([expectSound(recipient, caller), expectPicture(recipient, caller)]);
  await press(recipient, "End call");
}

test("a family goes from registering to a printed sign, and answers its first visitor", async () => {
  const ana = await openApp(await device({ timezoneId: "America/Sao_Paulo" }), server);
  await press(ana, "Create an account");
  await fillIn(ana, { "Your name": "Ana", Email: "ana@example.com", Password: PASSWORD });
  await press(ana, "Create account");
  await createSite(ana, "Ana & <b>Ben</b>", "Home");
  await see(ana, "Home · America/Sao Paulo");
  await expectAccessible(ana);

  await pressRow(ana, "Add your first unit");
  expect(await field(ana, "Name").inputValue()).toBe("House");
  await press(ana, "Add");
  const url = await makeSiteCode(ana);
  await expectAccessible(ana);
  await press(ana, "Print sign");
  expect(await paperOf(ana).locator("h1").textContent()).toBe("Ana & <b>Ben</b>");
  const [download] = await Promise.all([ana.waitForEvent("download"), press(ana, "Save image")]);
  expect(readFileSync(await download.path()).toString("latin1", 1, 4)).toBe("PNG");

  await press(ana, "Back");
  await press(ana, "Back");
  await openTab(ana, "Settings");
  await pressRow(ana, /^QR code/);
  await see(ana, url);

  const visitor = await device();
  await visitor.goto(url);
  await press(visitor, "Call");
  await answer(ana, visitor);
});

test("a condominium is set up in bulk; a resident moves in by slip, answers a visitor and calls the concierge", async () => {
  const manager = await openApp(await device(), server, await server.register("Mara"));
  await createSite(manager, "Oak Court", "Condominium");
  await pressRow(manager, "Add your first unit");
  await choose(manager, "By range");
  await fillIn(manager, { "To floor": "12", "From door": "A", "To door": "F" });
  await see(manager, "1A, 1B, 1C, …, 12F");
  await press(manager, "Add them all");
  await see(manager, "72 added");
  await press(manager, "Done");

  await pressRow(manager, "Add, import and rename");
  await press(manager, "Add units");
  await choose(manager, "From a file");
  async function chooseFile(text) {
    const [chooser] = await Promise.all([manager.waitForEvent("filechooser"), press(manager, "Choose a file")]);
    await chooser.setFiles({ name: "units.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  }
  await chooseFile("Label;Kind\n1A;\nConcierge;desk");
  await see(manager, "line 3");
  await chooseFile("Label;Kind\n1A;\nConcierge;service");
  await see(manager, "1 new, 1 already here");
  await press(manager, "Import");

  await press(manager, "Print sheets");
  await choose(manager, "Claim slips");
  await press(manager, "Prepare sheets");
  await see(manager, "72 are ready to print");
  await expectAccessible(manager);
  await press(manager, "Print");
  const slip = paperOf(manager).locator("article", { hasText: /^10C/ });
  const code = await slip.locator("code").textContent();

  const resident = await openApp(await device(), server, await server.register("Rui"), `c/${code}`);
  await seeBriefly(resident, "Welcome to Oak Court", () => press(resident, "Accept"));

  await press(manager, "Back");
  await manager.getByRole("searchbox").fill("10c");
  await manager.getByRole("button", { name: "10C", exact: true }).waitFor();
  await expectAccessible(manager);
  await press(manager, "Back");
  await pressRow(manager, "Print your QR code");

  const visitor = await device();
  await visitor.goto(await makeSiteCode(manager));
  await field(visitor, "Search").fill("10c");
  await press(visitor, "10C");
  await press(visitor, "Call");
  await answer(resident, visitor);

  await openTab(resident, "Units");
  await press(resident, "Call Concierge");
  await answer(manager, resident);
});

test("a hotel sets up its rooms and desk; a guest claims a stay, calls the desk and is checked out", async () => {
  const desk = await openApp(await device(), server, await server.register("Marta"));
  await createSite(desk, "Harbour Hotel", "Hotel");
  await pressRow(desk, "Add your first unit");
  await choose(desk, "By range");
  await fillIn(desk, { "To floor": "2", "From door": "1", "To door": "3" });
  await press(desk, "Add them all");
  await press(desk, "Done");
  await pressRow(desk, "Add the front desk");
  await fillIn(desk, { Name: "Front desk" });
  await seeBriefly(desk, "Front desk was added", () => press(desk, "Add"));
  await press(desk, "Back");
  await press(desk, "Back");

  const dayFromNow = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
  await openTab(desk, "Rooms");
  await press(desk, "New reservation");
  await pressRow(desk, /^Room: /);
  await pressRow(desk.getByRole("dialog"), /^202/);
  await fillIn(desk, {
    "Guest email": "gil@example.com",
    "Check-in date": dayFromNow(-2),
    "Check-out date": dayFromNow(2),
  });
  await press(desk, "Save reservation");

  const guest = await device();
  await guest.goto(await desk.getByTestId("link").innerText());
  await fillIn(guest, { "Your name": "Gil", Email: "gil@example.com", Password: PASSWORD });
  await press(guest, "Create account");
  await press(guest, "Accept");
  await press(guest, "Call a service");
  await press(guest, "Call Front desk");
  await desk.getByRole("dialog", { name: /202.*Gil/ }).waitFor();
  await press(desk, "Answer");
  await expectSound(desk, guest);
  await press(desk, "End call");

  await button(desk.getByRole("dialog", { name: "Give this to the guest" }), "Close").click();
  await pressRow(desk, /^202/);
  await press(desk, "Check out now");
  await button(desk.getByRole("dialog").last(), "Check out").click();
  await guest.getByRole("tab", { name: "Services", includeHidden: true }).waitFor({ state: "detached" });
});
