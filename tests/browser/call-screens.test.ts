import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { setSubscription } from "@/server/subscriptions";
import {
  button,
  expectAccessible,
  goTo,
  openApp,
  openTab,
  press,
  see,
  seeBriefly,
  socketReady,
} from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { dial, pickUp } from "../support/calls";
import { DESKTOP } from "../support/chromium";
import { expectNothingLeft, expectPicture, expectSound, mediaStats } from "../support/media-stats";
import { addUnit, createSite, homeOf, moveIn } from "../support/scenes";
import { sharedServer } from "../support/test-server";
import { openVisitorPage } from "../support/visitor-driver";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

async function deviceOf(person, { options = {}, prepare = async (_page) => {} } = {}) {
  const page = await browser.newPage(options);
  await prepare(page);
  return openApp(page, server, person);
}

const ringing = (page) => button(page, "Answer").waitFor();

test("a person's devices ring together, and the history tells the story", async () => {
  const {
    people: [ana, bruno, carla],
    unit,
    qrCode,
  } = await homeOf(server, "Ana", "Bruno", "Carla");
  await ana.patch(`/units/${unit.id}/recipients/${ana.id}`, { available: false });
  const [phone, tablet, carlasPhone, visitor] = await Promise.all([
    deviceOf(bruno),
    deviceOf(bruno),
    carla.connect(),
    server.visit(qrCode.token),
  ]);

  const answered = await dial(visitor, unit, { callerName: "<b>Room 101</b>" });
  await Promise.all([ringing(phone), ringing(tablet)]);
  await phone.getByRole("dialog", { name: "Visitor" }).getByText("Says they are “<b>Room 101</b>”").waitFor();
  await expect.poll(() => phone.title()).toContain("Call from Visitor");
  await expectAccessible(phone);
  await seeBriefly(tablet, "Answered on your other device", () => press(phone, "Answer"));
  expect(await phone.title()).toBe("Intercom");
  await press(phone, "End call");
  await visitor.next("call.state", { callId: answered.callId, state: "ended" });
  expect((await mediaStats(tablet)).askedFor).toEqual([]);

  const { callId } = await dial(visitor, unit);
  await press(phone, "Decline");
  await carlasPhone.next("call.ring", { callId });
  visitor.send({ type: "call.end", callId });

  await openTab(phone, "Calls, 1 new");
  await phone.getByRole("tab", { name: "Calls", exact: true }).waitFor();
  await see(phone, "Answered by Bruno");
  await expectAccessible(phone);
  await phone.getByRole("radio", { name: "Missed" }).click();
  await expect.poll(() => phone.getByRole("button", { name: /^Visitor/ }).count()).toBe(1);
  await phone.getByRole("button", { name: /^Visitor/ }).click();
  await see(phone, "Timeline");
  expect(await phone.getByRole("listitem").allInnerTexts()).toEqual(
    [
      /Call started/,
      /Ana was skipped\s+[\d:]+\s+Not taking calls/,
      /Bruno declined\s+[\d:]+\s+Rang for/,
      /Carla was ringing/,
      /The caller hung up/,
    ].map((words) => expect.stringMatching(words)),
  );
  await expectAccessible(phone);
});

test("a second tab leaves a call alone, and a reload takes it up again, muted and unseen", async () => {
  const { people, qrCode } = await homeOf(server, "Ana");
  const [desk, visitor] = await Promise.all([
    deviceOf(people[0]),
    browser.newPage().then((page) => openVisitorPage(page, server, qrCode)),
  ]);
  await press(visitor, "Call");
  await press(desk, "Answer");
  await see(visitor, "Connected");

  const secondTab = await desk.context().newPage();
  const sent = [];
  secondTab.on("websocket", (socket) => socket.on("framesent", ({ payload }) => sent.push(JSON.parse(payload).type)));
  await Promise.all([socketReady(secondTab), secondTab.goto(desk.url())]);
  await see(secondTab, "Answered by Ana");
  expect(sent.filter((type) => type !== "ping")).toEqual(["auth"]);

  await desk.reload();
  await Promise.all([see(desk, "Connected"), see(desk, "You are muted")]);
  await desk.getByRole("switch", { name: "Mute" }).click();
  await Promise.all([expectSound(desk, visitor), expectPicture(desk)]);
  expect((await mediaStats(desk)).askedFor).toEqual(["audio"]);

  await desk.setViewportSize({ width: 568, height: 320 });
  await expect
    .poll(() =>
      button(desk, "End call")
        .boundingBox()
        .then(({ y, height }) => y + height),
    )
    .toBeLessThan(320);
  // The face is in the upper half of the picture.
  const heading = desk.getByRole("dialog").getByRole("heading", { name: "Visitor" });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(160);
  await press(desk, "End call");
  await see(visitor, "Call ended");
});

test("Answer after the visitor has left says so, and opens no microphone", async () => {
  const {
    people: [ana],
    unit,
    qrCode,
  } = await homeOf(server, "Ana");
  let held;
  let release;
  const slowDown = (page) =>
    page.routeWebSocket(/\/ws$/, (app) => {
      const line = app.connectToServer();
      line.onMessage((event) => (held ? held.push(event) : app.send(event)));
      release = () => {
        for (const event of held) app.send(event);
        held = undefined;
      };
    });
  const [phone, visitor] = await Promise.all([deviceOf(ana, { prepare: slowDown }), server.visit(qrCode.token)]);

  const { callId } = await dial(visitor, unit);
  await ringing(phone);
  held = [];
  visitor.send({ type: "call.end", callId });
  await visitor.next("call.state", { callId, state: "missed" });
  await press(phone, "Answer");

  await seeBriefly(phone, "Call ended", release);
  await phone.getByRole("dialog").waitFor({ state: "detached" });
  expect(await mediaStats(phone)).toMatchObject({ askedFor: [], connections: 0 });
});

test("a resident calls another unit with sound and picture, until the subscription expires", async () => {
  const [manager, rui, sara] = await Promise.all(["Marta", "Rui", "Sara"].map((name) => server.register(name)));
  const site = await createSite(manager, "condominium");
  const [first, second] = [await addUnit(manager, site, "1A"), await addUnit(manager, site, "2B")];
  await addUnit(manager, site, "Concierge", "serviceUnit");
  await moveIn(manager, first, rui);
  await moveIn(manager, second, sara);
  const [caller, callee, concierge] = await Promise.all([deviceOf(rui), deviceOf(sara), manager.connect()]);

  await openTab(caller, "Units");
  await press(caller, "Call 2B");
  await press(callee, "Decline");
  await see(caller, "No answer");
  await caller.getByRole("dialog").getByRole("button", { name: "Call Concierge" }).click();
  concierge.send({ type: "call.end", callId: (await pickUp(concierge)).callId });
  await caller.getByRole("dialog").waitFor({ state: "detached" });

  await press(callee, "Call back 1A");
  await caller.getByRole("dialog", { name: /2B/ }).waitFor();
  await press(caller, "Answer");
  await Promise.all([expectSound(caller, callee), expectPicture(caller, callee)]);
  await expectAccessible(callee);
  await callee.getByRole("switch", { name: "Camera" }).click();
  await expect.poll(async () => (await mediaStats(callee)).openDevices).toEqual(["audio"]);
  await press(callee, "End call");
  await expectNothingLeft(caller, callee);

  await setSubscription(server.platform(), site.id, { plan: "plus", renewsAt: new Date("2020-01-01") });
  await see(callee, /expired/i);
  await press(callee, "Call back 1A");
  await callee.getByRole("dialog", { name: "Upgrade to use this" }).waitFor();
});

test("a tab says why it would not ring, and notifies when it is out of sight", async () => {
  const {
    people: [ana],
    unit,
    qrCode,
  } = await homeOf(server, "Ana");
  // Headless Chromium shows no notifications, and every page in it has the focus.
  const hideTab = (page) =>
    page.addInitScript(() => {
      document.hasFocus = () => false;
      const { connect } = AudioNode.prototype;
      AudioNode.prototype.connect = function (output) {
        window.meter = new AnalyserNode(this.context, { fftSize: 32768 });
        connect.call(this, window.meter);
        return connect.call(this, output);
      };
      window.showing = new Map();
      window.Notification = class {
        static permission = "denied";
        constructor(title, { tag }) {
          window.showing.set(tag, Object.assign(this, { title, tag }));
        }
        close() {
          if (window.showing.get(this.tag) === this) window.showing.delete(this.tag);
        }
      };
    });
  const [tab, visitor] = await Promise.all([
    deviceOf(ana, { options: DESKTOP, prepare: hideTab }),
    server.visit(qrCode.token),
  ]);
  const titles = () => tab.evaluate(() => [...window.showing.values()].map(({ title }) => title));

  const isSounding = () =>
    tab.evaluate(() => {
      if (!window.meter) return false;
      const wave = new Float32Array(window.meter.fftSize);
      window.meter.getFloatTimeDomainData(wave);
      return wave.some((level) => level > 0.01);
    });

  await press(tab, "Turn on sound");
  await tab.getByText("This tab can't ring aloud yet").waitFor({ state: "detached" });
  await see(tab, "Calls will be missed");
  await tab.evaluate(() => (Notification.permission = "granted"));
  await press(tab, "Check again");
  await tab.getByText("Calls will be missed").waitFor({ state: "detached" });

  const { callId } = await dial(visitor, unit);
  await expect.poll(titles).toEqual(["Call from Visitor"]);
  await expect.poll(isSounding).toBe(true);
  visitor.send({ type: "call.end", callId });
  await expect.poll(titles).toEqual(["Missed call from Visitor"]);
  await expect.poll(isSounding).toBe(false);
  await tab.evaluate((id) => window.showing.get(id).onclick(), callId);
  await see(tab, "The caller hung up");

  await goTo(tab, "ringing");
  await tab.getByRole("button", { name: /Test the ring/ }).click();
  await tab.getByRole("dialog", { name: "Test call" }).waitFor();
  await press(tab, "Answer");
  await tab.getByRole("dialog").waitFor({ state: "detached" });
  await expectAccessible(tab);
});
