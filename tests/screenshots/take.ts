import { afterAll, beforeAll, test } from "vitest";
import { packagePath } from "@/server/platform/package-root";
import { button, fillIn, goTo, openApp, openTab, press, see } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { DESKTOP } from "../support/chromium";
import { startCoturn } from "../support/coturn";
import { plugIn } from "../support/gates";
import { sharedServer } from "../support/test-server";
import { buildTown, townClock } from "../support/town";
import { openVisitorPage } from "../support/visitor-driver";
import { filmDoorstep, saveStrip, snap } from "./pictures";

const film = packagePath(".cache", "doorstep.mjpeg");
beforeAll(() => filmDoorstep(film));

// At a public address, the visitor's live picture comes before Answer only through a relay.
const coturn = await startCoturn();
afterAll(() => coturn.stop());

const env = { ...coturn.env, PUBLIC_URL: "https://intercom.example.com", TRUST_PROXY: "1" };
const server = sharedServer({ clock: townClock(), env });
const browser = sharedBrowser([`--use-file-for-fake-video-capture=${film}`]);
const TALL_PHONE = { viewport: { width: 360, height: 720 } };

let town;
beforeAll(async () => void (town = await buildTown(server)));

/** A browser keeps a tab silent until it is used, and Home warns of that. */
async function deviceOf(person, options = TALL_PHONE) {
  const page = await openApp(await browser.newPage(options), server, person);
  await openTab(page, "Home");
  return page;
}

async function snapOf(page, ...texts) {
  for (const text of texts) await see(page, text);
  return snap(page);
}

const videoPlays = (page) =>
  page.waitForFunction(() => [...document.querySelectorAll("video")].some((video) => video.currentTime > 2));

test("a home", async () => {
  const { manager, family, unit, points, qrCode } = town.home;
  await Promise.all([...points.map((point) => plugIn(server, point)), ...family.map((person) => person.connect())]);
  const phone = await deviceOf(manager);
  const home = await snapOf(phone, "Tap to open", "Answered by", "You ring for");

  const visitor = await openVisitorPage(await browser.newPage(TALL_PHONE), server, qrCode);
  await fillIn(visitor, { "Your name (optional)": "Leo, with a parcel" });
  await visitor.getByRole("heading").first().click();
  const door = await snap(visitor);
  await press(visitor, "Call");
  await button(phone, "Answer").waitFor();
  await videoPlays(phone);
  const ring = await snap(phone);
  await phone.getByText("My camera on").click();
  await press(phone, "Answer");
  const talk = await snapOf(phone, "Connected");
  await press(phone, "End call");

  await goTo(phone, `units/${unit.id}/recipients`);
  // A trial click waits until the rows have slid into place.
  await phone.getByTestId("drag-handle").last().click({ trial: true });
  await saveStrip(browser, "overview", [door, ring, home, await snapOf(phone, "would ring first")]);
  await goTo(phone, `calls/${town.home.callId}`);
  const timeline = await snapOf(phone, "Call started");
  await goTo(phone, "invitation");
  await saveStrip(browser, "resident", [talk, timeline, await snapOf(phone, "Start date")]);
});

test("a condominium", async () => {
  const phone = await deviceOf(town.condominium.manager);
  await openTab(phone, "Units");
  const units = await snapOf(phone, "No resident yet");
  await goTo(phone, "people");
  await phone.getByText("Requests (2)").click();
  const requests = await snapOf(phone, "Mei Chen");
  await goTo(phone, "qr-code");
  await saveStrip(browser, "manager", [units, requests, await snapOf(phone, "Scan to call")]);
});

test("a hotel", async () => {
  const { manager, guest, unit, points } = town.hotel;
  await plugIn(server, points[0]);
  const desk = await deviceOf(manager, { ...DESKTOP, viewport: { width: 1120, height: 680 } });
  await openTab(desk, "Rooms");
  await see(desk, "Gil Moreau");
  const phone = await deviceOf(guest);
  await openTab(phone, "Services");
  await press(phone, `Call ${unit.label}`);
  await press(desk, "Answer");
  await see(desk, "Connected");
  await press(desk, "Minimise");
  await saveStrip(browser, "front-desk", [await snap(desk)]);
});
