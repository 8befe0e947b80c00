import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, expectAccessible, fillIn, goTo, openApp, press, see, shown } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { condominiumOf, listPath, namesOn } from "../support/people";
import { PASSWORD } from "../support/rest-client";
import { addUnit, createSite, homeOf } from "../support/scenes";
import { sharedServer } from "../support/test-server";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

const open = async (person, path?) => openApp(await browser.newPage(), server, person, path);
const recipientsOf = (unit) => `units/${unit.id}/recipients`;
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

/** `release` lets the request go, and resolves once it has been answered. */
async function holdNextWrite(page, url) {
  const held = [];
  await page.route(url, (route) =>
    held.length === 0 && route.request().method() !== "GET" ? held.push(route) : route.continue(),
  );
  return {
    async release() {
      await expect.poll(() => held.length).toBe(1);
      await held[0].fulfill({ response: await held[0].fetch() });
    },
  };
}

/** With a finger, as on a phone. */
async function dragRow(page, from, to) {
  const handle = (index) => page.getByTestId("drag-handle").nth(index);
  await handle(from).click({ trial: true });
  const [start, end] = [await handle(from).boundingBox(), await handle(to).boundingBox()];
  const input = await page.context().newCDPSession(page);
  const at = (step) => [{ x: start.x + 20, y: start.y + 30 + ((end.y - start.y) * step) / 10 }];
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (let step = 1; step <= 10; step += 1) {
    await input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step) });
  }
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("recipients are dragged into order or moved by button, and quiet hours show on the list and on Home", async () => {
  const { unit, people } = await homeOf(server, "Ana", "Ben", "Caio");
  const [ana] = people;
  const page = await open(ana, recipientsOf(unit));
  await see(page, "Ana would ring first right now");
  await expectAccessible(page);

  await dragRow(page, 2, 0);
  await button(page, /^Caio Primary/).waitFor();
  await eventually(() => namesOn(ana, unit)).toEqual(["Caio", "Ana", "Ben"]);

  await press(page, /^Ana \(you\)/);
  // The first of three quick moves is slow on its way, and must not undo the others.
  const slowMove = await holdNextWrite(page, "**/order");
  for (const move of ["Move up", "Move down", "Move down"]) await press(page, move);
  await expectAccessible(page);
  await slowMove.release();
  await eventually(() => namesOn(ana, unit)).toEqual(["Caio", "Ben", "Ana"]);

  await press(page, /^Quiet hours/);
  await fillIn(page, { From: "08:00", Until: "08:00" });
  await press(page, "Save");
  await see(page, "The end must differ from the start");
  await fillIn(page, { From: "00:00", Until: "00:00" });
  await press(page, "Save");
  await page.getByRole("dialog", { name: "Quiet hours" }).waitFor({ state: "detached" });
  await see(page, "Every day, 00:00–24:00");
  await press(page, "Close");
  await see(page, "Nobody would ring right now");
  await press(page, "Back");
  await see(page, "Your quiet hours are on for House.");
});

test("a row held at the screen's edge scrolls a full list, down to its end and back up", async () => {
  const names = Array.from({ length: 20 }, (_, index) => `Person ${index + 1}`);
  const { unit, people } = await homeOf(server, ...names);
  const page = await open(people[0], recipientsOf(unit));
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => input.send("Input.dispatchTouchEvent", { type, touchPoints });

  async function holdAt(y, name, place) {
    const handle = page
      .getByTestId("recipient")
      .filter({ has: page.getByText(name, { exact: true }) })
      .locator("xpath=../..")
      .getByTestId("drag-handle");
    await handle.click({ trial: true });
    const box = await handle.boundingBox();
    const [x, from] = [box.x + 30, box.y + 30];
    await touch("touchStart", { x, y: from });
    for (const share of [0.05, 0.1, 0.5, 1]) await touch("touchMove", { x, y: from + (y - from) * share });
    await button(page, new RegExp(`^${name} ${place}`)).waitFor();
    await touch("touchEnd");
  }

  await holdAt(630, "Person 2", "No. 20");
  await eventually(async () => (await namesOn(people[0], unit)).at(-1)).toBe("Person 2");
  await holdAt(10, "Person 19", "Primary");
  await eventually(async () => (await namesOn(people[0], unit))[0]).toBe("Person 19");
});

test("a claim link leads a newcomer through registering and onto the list, once", async () => {
  const { unit, people } = await homeOf(server, "Ana");
  const anas = await open(people[0], recipientsOf(unit));
  await press(anas, "Invite someone");
  await fillIn(anas, { Email: "ben@example.com" });
  await press(anas, "Create invite");
  const link = await anas.getByTestId("link").textContent();
  await expectAccessible(anas);
  await press(anas, "Done");
  await see(anas, "ben@example.com");

  const bens = await browser.newPage();
  await bens.goto(link);
  await fillIn(bens, { "Your name": "Ben", Email: "another.address@example.com", Password: PASSWORD });
  await press(bens, "Create account");
  await see(bens, "Ana invites you to answer calls for House.");
  await press(bens, "Accept");
  await see(bens, "You ring for House");

  await button(anas, /^Ben /).waitFor();
  await shown(anas, "ben@example.com").waitFor({ state: "hidden" });
  await bens.goto(link);
  await see(bens, "This link is no longer valid");
});

test("a join code makes a request, which a manager approves, and later moves to another unit and out", async () => {
  const { site, marta } = await condominiumOf(server);
  const flat = await addUnit(marta, site, "2B");
  const sara = await server.register("Sara");
  const saras = await open(sara, "code");
  await fillIn(saras, { Code: "nonsense" });
  await press(saras, "Continue");
  await see(saras, "This code is wrong");
  await fillIn(saras, { Code: site.joinCode.toLowerCase() });
  await press(saras, "Continue");
  await fillIn(saras, { "Your unit": "1a" });
  await press(saras, "Ask to join");
  await see(saras, "Waiting for approval");

  const martas = await open(marta, "");
  await press(martas, /^1 person asks to join/);
  await press(martas, "Select all");
  await expectAccessible(martas);
  await press(martas, "Approve 1");
  await see(saras, "You ring for 1A");

  await martas.getByRole("radio", { name: "Members" }).click();
  await press(martas, /^Sara/);
  await press(martas, "Unit: 1A");
  await press(martas, "2B");
  await press(martas, "Move");
  await see(saras, "You ring for 2B");
  await press(martas, "Who rings for 2B");
  await press(martas, /^Sara Primary/);
  await press(martas, /^Moving out/);
  await martas.waitForURL(`**/units/${flat.id}`);
  await press(martas, "Sara Resident");
  await press(martas, "Move out");
  await martas.getByRole("dialog", { name: "Move Sara out?" }).getByRole("button", { name: "Move out" }).click();
  await shown(saras, "You ring for 2B").waitFor({ state: "hidden" });
  expect((await sara.get("/me")).memberships).toEqual([]);
});

test("going off duty with nobody else on asks first, Home then says so, and no slower tap undoes it", async () => {
  const dora = await server.register("Dora");
  const desk = await addUnit(dora, await createSite(dora, "hotel"), "Front desk", "serviceUnit");
  const page = await open(dora);
  // The checklist pushes the switch down when it has loaded.
  await see(page, "Print your QR code");
  const onDuty = (checked) => page.getByRole("switch", { name: "On duty", checked });
  await onDuty(true).click();
  await see(page, "Calls to Front desk are missed");
  await press(page, "Go off duty");
  await see(page, "You won't be rung");
  expect((await dora.get(listPath(desk))).items[0].available).toBe(false);

  const slowSwitch = await holdNextWrite(page, "**/availability");
  await onDuty(false).click();
  await onDuty(true).click();
  await press(page, "Go off duty");
  await expectAccessible(page);
  await slowSwitch.release();
  await eventually(async () => (await dora.get(listPath(desk))).items[0].available).toBe(false);
  await goTo(page, recipientsOf(desk));
  await see(page, "Off duty");
});
