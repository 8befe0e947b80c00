import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, expectAccessible, openApp, openTab, press, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { dial } from "../../support/calls";
import { DESKTOP } from "../../support/chromium";
import { addPoint, plugIn } from "../../support/gates";
import { hotelOf } from "../../support/hotel";
import { expectNothingLeft, expectSound, mediaStats } from "../../support/media-stats";
import { sharedServer } from "../../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

const deviceOf = async (person, options?) => openApp(await browser.newPage(options), server, person);

test("3. A hotel guest's call to the front desk is audio only, with no video control", async () => {
  const hotel = await hotelOf(server);
  const { guest } = await hotel.checkIn("Gil");
  const [desk, phone] = await Promise.all([deviceOf(hotel.manager, DESKTOP), deviceOf(guest)]);
  const cameraControls = (page) => page.getByRole("dialog").getByLabel(/camera|video/i);

  await openTab(phone, "Services");
  await press(phone, "Call Front desk");
  await see(phone, "Calling");
  await desk.getByRole("dialog", { name: /101.*Gil/ }).waitFor();
  expect(await cameraControls(desk).count()).toBe(0);

  await press(desk, "Answer");
  await Promise.all([see(desk, "Connected"), see(phone, "Connected"), expectSound(desk, phone)]);
  for (const page of [desk, phone]) {
    expect(await mediaStats(page)).toMatchObject({ askedFor: ["audio"], framesDecoded: 0 });
    expect(await cameraControls(page).count()).toBe(0);
    expect(await page.locator("video").count()).toBe(0);
  }
  await expectAccessible(phone);

  await press(phone, "End call");
  await expectNothingLeft(desk, phone);
});

test("the front desk works by keyboard, sees who holds, and calls a room back", async () => {
  const hotel = await hotelOf(server);
  const [{ guest: gil }, { guest: hana }] = [
    await hotel.checkIn("Gil"),
    await hotel.checkIn("Hana", { roomUnitId: hotel.rooms[1].id }),
  ];
  await plugIn(server, await addPoint(hotel.manager, hotel.site, "Lobby"));
  const [desk, gilsPhone, hanasPhone] = await Promise.all([
    deviceOf(hotel.manager, DESKTOP),
    gil.connect(),
    hana.connect(),
  ]);

  const first = await dial(gilsPhone, hotel.desk);
  await desk.getByRole("dialog", { name: /Gil/ }).waitFor();
  // A clerk who is in the middle of a word neither answers nor declines.
  await desk.keyboard.type("ax ");
  await desk.keyboard.press("Alt+a");
  await gilsPhone.next("call.state", { callId: first.callId, state: "answered" });

  const second = await dial(hanasPhone, hotel.desk);
  await desk.getByRole("dialog").getByText("1 caller holding").waitFor();
  await desk.keyboard.press("Alt+m");
  await desk.getByRole("switch", { name: "Mute", checked: true }).waitFor();
  await desk.getByRole("dialog").getByRole("button", { name: "Open Lobby" }).waitFor();
  await expectAccessible(desk);
  await desk.keyboard.press("Alt+g");
  await gilsPhone.next("call.gateOpened");

  await desk.keyboard.press("Alt+x");
  await desk.getByRole("dialog", { name: /Hana/ }).waitFor();
  await desk.keyboard.press("Alt+x");
  await hanasPhone.next("call.state", { callId: second.callId, state: "missed" });

  await openTab(desk, "Calls");
  await see(desk, "Marta declined");
  await expectAccessible(desk);
  await press(desk, "Call back 102");
  expect((await hanasPhone.next("call.ring")).caller.kind).toBe("staff");
});

test("keys that are pressed faster than the screen is drawn all count", async () => {
  const hotel = await hotelOf(server);
  const { guest } = await hotel.checkIn("Gil");
  const [desk, phone] = await Promise.all([deviceOf(hotel.manager, DESKTOP), guest.connect()]);
  async function ringAndType(keys) {
    const { callId } = await dial(phone, hotel.desk);
    await button(desk, "Answer").waitFor();
    await desk.evaluate((typed) => {
      for (const key of typed) document.dispatchEvent(new KeyboardEvent("keydown", { key, altKey: true }));
    }, keys);
    return callId;
  }

  await phone.next("call.state", { callId: await ringAndType("ax"), state: "ended" });
  await ringAndType("ammm");
  await desk.getByRole("switch", { name: "Mute", checked: true }).waitFor();
});
