import { expect, it } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { expectAccessible, fillIn, openApp, press, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { hotelOf } from "../../support/hotel";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

it("9. With a stay from the 1st to the 5th, booking the 4th to the 6th fails with an overlap error", async () => {
  const { manager, site, rooms, book } = await hotelOf(server, "Asia/Tokyo");
  await book({ checkIn: "2040-05-01T15:00:00+09:00", checkOut: "2040-05-05T11:00:00+09:00" });
  const page = await openApp(await browser.newPage(), server, manager, `reservation?roomUnitId=${rooms[0].id}`);

  await fillIn(page, {
    "Guest email": "second@example.com",
    "Check-in date": "2040-05-04",
    "Check-in time": "11:00",
    "Check-out date": "2040-05-06",
  });
  await press(page, "Save reservation");
  await see(page, "This overlaps the stay of guest@example.com in 101, from 1 May 15:00 to 5 May 11:00");
  await expectAccessible(page);
  expect((await manager.get(`/sites/${site.id}/reservations`)).items).toHaveLength(1);

  await fillIn(page, { "Check-in date": "2040-05-05" });
  await press(page, "Save reservation");
  await see(page, "Give this to the guest");
  const [second] = (await manager.get(`/sites/${site.id}/reservations`)).items;
  expect(second.checkIn).toBe("2040-05-05T02:00:00.000Z");
});
