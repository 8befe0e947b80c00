import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { expectAccessible, openApp, press, see, socketReady } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { startCoturn } from "../support/coturn";
import { expectNothingLeft, expectPicture, expectSound, mediaStats, recordMedia } from "../support/media-stats";
import { runPlainClient } from "../support/plain-client";
import { startTcpProxy, startUdpProxy } from "../support/proxies";
import { homeOf } from "../support/scenes";
import { startTestServer } from "../support/test-server";
import { openVisitorPage } from "../support/visitor-driver";

const browser = sharedBrowser();
let coturn, relay, server;

beforeAll(async () => {
  coturn = await startCoturn();
  relay = await startUdpProxy(coturn.port);
  const env = { ...coturn.env, TURN_URLS: `turn:127.0.0.1:${relay.port}` };
  server = await startTestServer({ clock: systemClock, env });
});

afterAll(async () => {
  relay.stop();
  await Promise.all([server.stop(), coturn.stop()]);
});

async function newPage(...scripts) {
  const page = await browser.newPage();
  for (const script of scripts) await page.addInitScript(script);
  return page;
}

async function ownNetwork() {
  const network = await startTcpProxy(server.url);
  onTestFinished(network.stop);
  return network;
}

/** A visitor's call that is ringing in the app. Each side reaches the server by a network that can be cut. */
async function ringing(...visitorScripts) {
  const { site, qrCode, people } = await homeOf(server, "Ana");
  const networks = { phone: await ownNetwork(), visitor: await ownNetwork() };
  const [phone, visitor] = await Promise.all([
    openApp(await newPage(), networks.phone, people[0]),
    openVisitorPage(await newPage(...visitorScripts), networks.visitor, qrCode),
  ]);
  await press(visitor, "Call");
  const calls = async () => (await people[0].get(`/sites/${site.id}/calls`)).items.map(({ state }) => state);
  return { phone, visitor, networks, calls };
}

async function expectTalking(...pages) {
  await Promise.all(pages.map((page) => see(page, "Connected")));
  await Promise.all([expectSound(...pages), expectPicture(...pages)]);
}

function behindStrictNat() {
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct: (Connection, [configuration]) => new Connection({ ...configuration, iceTransportPolicy: "relay" }),
  });
}

function withoutCamera() {
  const capture = MediaDevices.prototype.getUserMedia;
  MediaDevices.prototype.getUserMedia = function (constraints) {
    return constraints.video
      ? Promise.reject(new DOMException("None", "NotFoundError"))
      : capture.call(this, constraints);
  };
}

test("with no direct path, sound and picture go through TURN, and find a new way when the network changes", async () => {
  const { phone, visitor } = await ringing(behindStrictNat);
  await expectPicture(phone);
  await press(phone, "Answer");
  await expectTalking(phone, visitor);
  for (const page of [phone, visitor]) expect((await mediaStats(page)).paths).toEqual(["relay"]);
  await expectAccessible(visitor);

  await relay.changeNetwork(() => Promise.all([see(phone, "Reconnecting"), see(visitor, "Reconnecting")]));
  await expectTalking(phone, visitor);
});

test("a call goes on through the loss of either socket, and a restart of the server", async () => {
  const { phone, visitor, networks, calls } = await ringing();
  await press(phone, "Answer");
  await expectTalking(phone, visitor);

  for (const network of Object.values(networks)) {
    network.cut();
    await Promise.all([see(phone, "Reconnecting"), see(visitor, "Reconnecting")]);
    await expectPicture(phone, visitor);
    network.mend();
    await expectTalking(phone, visitor);
  }

  await server.restart(() => Promise.all([see(phone, "Reconnecting"), see(visitor, "Reconnecting")]));
  await expectTalking(phone, visitor);
  await press(visitor, "Hang up");
  await expectNothingLeft(phone, visitor);
  expect(await calls()).toEqual(["ended"]);
});

test("a visitor's reload, while it rings and while they talk, carries on with the same call", async () => {
  const { phone, visitor, calls } = await ringing();
  const reload = async () => {
    await Promise.all([socketReady(visitor), visitor.reload()]);
    await expect.poll(async () => (await mediaStats(visitor)).paths).toHaveLength(1);
  };
  await expectPicture(phone);
  await reload();
  await expectPicture(phone);
  await press(phone, "Answer");
  await expectTalking(phone, visitor);

  await reload();
  await expectTalking(phone, visitor);
  expect(await calls()).toEqual(["answered"]);
});

test("a visitor with no camera is heard, and sees who answers", async () => {
  const { phone, visitor } = await ringing(withoutCamera);
  await see(visitor, "No camera");
  await press(phone, "Answer");
  await Promise.all([expectSound(phone, visitor), expectPicture(visitor)]);
});

test("a fourth device gets the still picture alone, and connects on Answer", async () => {
  const { qrCode, people } = await homeOf(server, "Ana");
  const [phone, visitor] = await Promise.all([
    openApp(await newPage(), server, people[0]),
    openVisitorPage(await newPage(), server, qrCode),
  ]);
  await Promise.all([1, 2, 3].map(() => people[0].connect()));
  await press(visitor, "Call");
  await phone.getByTestId("call-still").waitFor();
  expect(await phone.evaluate(() => window.media.connections[0].localDescription)).toBeNull();
  await press(phone, "Answer");
  await expectTalking(phone, visitor);
});

async function plainPage() {
  const page = await newPage();
  await recordMedia(page);
  await page.goto(`${server.url}/health`);
  return page;
}

test("another maker's caller is seen while it rings, and not heard until Answer though it sends sound", async () => {
  const { unit, qrCode, people } = await homeOf(server, "Ana");
  const [phone, caller] = await Promise.all([openApp(await newPage(), server, people[0]), plainPage()]);
  await runPlainClient(caller, { linkToken: qrCode.token }, { unitId: unit.id });
  // The phone's tab is left unused until it has the sound, so autoplay is refused. A test's script counts as use.
  await expect.poll(async () => (await mediaStats(caller)).paths).not.toEqual([]);
  await expectPicture(phone);
  const heard = () => phone.evaluate(() => document.querySelector("audio")?.srcObject?.getTracks()[0].enabled ?? false);
  expect([await heard(), (await mediaStats(phone)).askedFor]).toEqual([false, []]);
  await press(phone, "Answer");
  await Promise.all([expectSound(phone, caller), expectPicture(phone, caller)]);
  expect(await heard()).toBe(true);
});

test("another maker's recipient, who answers every offer at once, gets sound only after answering", async () => {
  const { qrCode, people } = await homeOf(server, "Ana");
  const [visitor, recipient] = await Promise.all([openVisitorPage(await newPage(), server, qrCode), plainPage()]);
  await runPlainClient(recipient, { token: people[0].tokens.accessToken });
  await press(visitor, "Call");
  await expectPicture(recipient);
  expect((await mediaStats(recipient)).soundPacketsReceived).toBe(0);
  await recipient.evaluate(() => window.answer());
  await Promise.all([expectSound(visitor, recipient), expectPicture(visitor, recipient)]);
});
