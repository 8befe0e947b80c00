import { expect, it } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, expectAccessible, fillIn, openApp, press, see, seeBriefly } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { gatedSite, grant, plugIn } from "../../support/gates";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

it("4. A resident who lacks permission for Garage is not shown its button", async () => {
  const { manager, resident, membership, point } = await gatedSite(server);
  await grant(manager, membership, point);
  const desk = await openApp(await browser.newPage(), server, manager, "access-points");
  await press(desk, "Add access point");
  await fillIn(desk, { Name: "Garage", "Device ID": "shelly1-abc" });
  await press(desk, "Save");
  const garage = await plugIn(server, { deviceUrl: await desk.getByTestId("device-address").innerText() });
  await press(desk, "Done");
  await seeBriefly(desk, "Garage: Opened", () => press(desk, "Test Garage"));
  await expectAccessible(desk);

  const home = await openApp(await browser.newPage(), server, resident);
  expect(await button(home, "Open Front gate").isDisabled()).toBe(true);
  expect(await home.getByText("Garage").count()).toBe(0);

  await see(desk, "Only you can open Garage");
  await press(desk, "Choose who else");
  const toggle = desk.getByRole("switch", { name: "Garage for Rui" });
  await toggle.click();
  await seeBriefly(home, "Opened", () => press(home, "Open Garage"));
  expect(garage.commands).toBe(2);
  await Promise.all([expectAccessible(desk), expectAccessible(home)]);

  await toggle.click();
  await button(home, "Open Garage").waitFor({ state: "detached" });
});
