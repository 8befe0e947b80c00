import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, openApp, press } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { listPath } from "../../support/people";
import { homeOf } from "../../support/scenes";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

test("11. Remove the primary recipient, and the former position 2 becomes Primary", async () => {
  const { unit, people } = await homeOf(server, "Ana", "Ben", "Caio");
  const [ana, ben, caio] = people;
  await ana.put(`${listPath(unit)}/order`, { userIds: [ben.id, caio.id, ana.id] });
  const page = await openApp(await browser.newPage(), server, ana, `units/${unit.id}/recipients`);

  // The plain rows are replaced once the code for dragging has come.
  await page.getByTestId("drag-handle").last().click({ trial: true });
  await press(page, /^Ben Primary/);
  await press(page, "Remove from the list");
  await press(page, "Remove");

  await button(page, /^Caio Primary/).waitFor();
  expect(await page.getByTestId("recipient").count()).toBe(2);
  expect((await ana.get(listPath(unit))).items).toMatchObject([
    { userId: caio.id, position: 1 },
    { userId: ana.id, position: 2 },
  ]);
});
