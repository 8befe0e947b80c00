import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { DOUBLE_TAP_MS } from "@shared/double-tap";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import { button, expectAccessible, field, press, see, seeBriefly } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { gatedSite, invitationTo, plugIn } from "../support/gates";
import { expectNothingLeft, mediaStats } from "../support/media-stats";
import { startTcpProxy } from "../support/proxies";
import { addUnit, createSite, homeOf } from "../support/scenes";
import { sharedServer } from "../support/test-server";
import { openVisitorPage } from "../support/visitor-driver";

const server = sharedServer();
const browser = sharedBrowser(["--host-resolver-rules=MAP intercom.test 127.0.0.1"]);

async function visit(qrCode, { url = server.url, prepare = (_page) => {}, ...options } = {}) {
  const page = await browser.newPage(options);
  await prepare(page);
  return openVisitorPage(page, { url }, qrCode);
}

async function siteWith(type, labels, serviceLabels = []) {
  const manager = await server.register("Mara");
  const site = await createSite(manager, type);
  await manager.post(`/sites/${site.id}/units/import`, ["label", ...labels].join("\n"));
  for (const label of serviceLabels) await addUnit(manager, site, label, "serviceUnit");
  return { manager, site, qrCode: await manager.post(`/sites/${site.id}/qr-codes`, {}) };
}

const rows = (page) => page.getByRole("listitem").allTextContents();

describe("what is served", () => {
  test("is two requests and at most 20 kB gzipped, compressed and cached, and breaks none of its own policy", async () => {
    const { qrCode } = await homeOf(server, "Ana");
    const responses = [];
    const complaints = [];
    const prepare = (page) =>
      page
        .on("response", (response) => responses.push(response))
        .on("console", (message) => complaints.push(message.text()));
    const page = await visit(qrCode, { prepare });
    await button(page, "Call").waitFor();

    const bodies = await Promise.all(responses.map((response) => response.body()));
    expect(bodies.reduce((bytes, body) => bytes + gzipSync(body).length, 0)).toBeLessThanOrEqual(20_000);
    expect(responses.map((response) => response.headers())).toMatchObject([
      {
        "content-encoding": "br",
        "cache-control": "private, no-cache",
        "content-security-policy": expect.not.stringContaining("unsafe"),
        "permissions-policy": "camera=(self), microphone=(self)",
        "referrer-policy": "no-referrer",
      },
      { "content-encoding": "br", "cache-control": expect.stringContaining("immutable") },
    ]);
    expect(complaints).toEqual([]);
    expect((await mediaStats(page)).askedFor).toEqual([]);
  });

  test("keeps a label as text", async () => {
    const { site, people } = await homeOf(server, "Ana");
    const label = "</script><!--<b>$& $`";
    const unit = await addUnit(people[0], site, label);
    const page = await visit(await people[0].post(`/sites/${site.id}/qr-codes`, { unitId: unit.id }));
    expect(await page.getByRole("heading", { level: 2 }).textContent()).toBe(label);
  });

  test.each(["/v/unknown", "/i/%F0%9F%9A%AA"])("says that %s is no longer valid", async (path) => {
    const response = await fetch(server.url + path);
    expect(response.status).toBe(410);
    expect(await response.text()).toContain("This link is no longer valid");
  });
});

describe("the directory", () => {
  test("searches as one types, whatever the case and accents, and Back returns to it", async () => {
    const { qrCode } = await siteWith("condominium", ["10", "2", "3", "4", "5", "Ático Sul"], ["Concierge"]);
    const page = await visit(qrCode, { colorScheme: "dark" });
    expect(await rows(page)).toEqual(["Concierge", "2", "3", "4", "5", "10", "Ático Sul"]);
    await expectAccessible(page);

    await field(page, "Search").fill("nobody");
    await see(page, "Nothing matches");
    expect(await rows(page)).toEqual(["Concierge"]);
    await field(page, "Search").fill("ATICO");
    await expect.poll(() => rows(page)).toEqual(["Ático Sul"]);
    await press(page, "Ático Sul");
    await button(page, "Call").waitFor();
    await expectAccessible(page);
    await page.goBack();
    await see(page, "Who are you visiting?");
  });

  test("asks the server for units beyond the first 500", async () => {
    const labels = Array.from({ length: 520 }, (_, index) => `Flat ${index + 1}`);
    const page = await visit((await siteWith("condominium", labels)).qrCode);
    await field(page, "Search").fill("flat 517");
    await expect.poll(() => rows(page)).toEqual(["Flat 517"]);
  });
});

describe("calling", () => {
  test("a double tap is one call; a decline reads No answer, then Call again and the service units", async () => {
    const { manager, qrCode } = await siteWith("condominium", ["1A"], ["Concierge"]);
    const phone = await manager.connect();
    const page = await visit(qrCode);
    await press(page, "1A");
    await field(page, "Your name (optional)").fill("Courier");
    await button(page, "Call").dblclick();
    const ring = await phone.next("call.ring");
    expect(ring.caller.claimedName).toBe("Courier");
    await see(page, "Calling");
    await expectAccessible(page);

    phone.send({ type: "call.decline", callId: ring.callId });
    await see(page, "No answer");
    await button(page, "Call again").waitFor();
    await expectNothingLeft(page);
    await expectAccessible(page);
    await press(page, "Concierge");
    expect((await phone.next("call.ring")).unit.label).toBe("Concierge");
  });

  test("a hotel's page asks for no camera, and has no video control", async () => {
    const { manager, qrCode } = await siteWith("hotel", ["101"], ["Front desk"]);
    const phone = await manager.connect();
    const page = await visit(qrCode);
    await press(page, "Call");
    expect((await phone.next("call.signal")).description.sdp).not.toContain("m=video");
    expect((await mediaStats(page)).askedFor).toEqual(["audio"]);
    expect(await page.getByRole("button").allTextContents()).toEqual(["Mute", "Hang up"]);
  });

  test("a refused microphone rings nobody, and the page says how to allow it", async () => {
    const { qrCode, people } = await homeOf(server, "Ana");
    const phone = await people[0].connect();
    const prepare = (page) =>
      page.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
      });
    const page = await visit(qrCode, { prepare });
    await press(page, "Call");
    await see(page, "The microphone is needed");
    await see(page, "beside this page’s address");
    await phone.flush();
    expect(phone.all("call.ring")).toEqual([]);
  });

  test("a page that is not on HTTPS says so", async () => {
    const { qrCode } = await homeOf(server, "Ana");
    const page = await visit(qrCode, { url: server.url.replace("127.0.0.1", "intercom.test") });
    await see(page, "Calls need a secure (https) address");
    expect(await button(page, "Call").isDisabled()).toBe(true);
  });

  test("with no connection it says so, and recovers by itself", async ({ onTestFinished }) => {
    const network = await startTcpProxy(server.url);
    onTestFinished(network.stop);
    const page = await visit((await homeOf(server, "Ana")).qrCode, { url: network.url });
    network.cut();
    await see(page, "No connection");
    expect(await button(page, "Call").isDisabled()).toBe(true);
    network.mend();
    await expect.poll(() => button(page, "Call").isEnabled()).toBe(true);
  });

  test("a code that is replaced during a call closes the page and its devices", async () => {
    const { site, unit, qrCode, people } = await homeOf(server, "Ana");
    const phone = await people[0].connect();
    const page = await visit(qrCode);
    await press(page, "Call");
    await phone.next("call.ring");
    await people[0].post(`/sites/${site.id}/qr-codes`, { unitId: unit.id });
    await see(page, "This link is no longer valid");
    await expectNothingLeft(page);
    await expectAccessible(page);
  });
});

test("an invitation's button opens once for a double tap, says when the gate is silent, and goes with the invitation", async () => {
  const { manager, unit, point } = await gatedSite(server);
  const device = await plugIn(server, point);
  const invitation = await manager.post(`/units/${unit.id}/invitations`, invitationTo(point));
  const page = await visit(invitation);
  const tappedAt = Date.now();
  await page.clock.setFixedTime(tappedAt);
  await seeBriefly(page, "Opened", () => press(page, "Open Front gate"));
  await press(page, "Open Front gate");
  await expect.poll(() => button(page, "Open Front gate").isEnabled()).toBe(true);
  expect(device.commands).toBe(1);
  await expectAccessible(page);

  device.behaviour = "silent";
  await page.clock.setFixedTime(tappedAt + DOUBLE_TAP_MS);
  await press(page, "Open Front gate");
  await expect.poll(() => device.commands).toBe(2);
  await server.clock.advance(GATE_TIMEOUT_MS);
  await see(page, "Gate did not respond");

  await manager.post(`/invitations/${invitation.id}/revoke`);
  await see(page, "This link is no longer valid");
});

test("an invitation's page learns of an edit that was made before its socket had connected", async () => {
  const { manager, unit, point } = await gatedSite(server);
  const invitation = await manager.post(`/units/${unit.id}/invitations`, invitationTo(point));
  async function editThenConnect(socket) {
    await manager.put(`/invitations/${invitation.id}`, invitationTo(point, { guestName: "Paula Dias" }));
    socket.connectToServer();
  }
  async function prepare(page) {
    // The page also asks every little while, which would hide the fault.
    await page.addInitScript(() => (window.setInterval = () => 0));
    await page.routeWebSocket(/\/ws$/, editThenConnect);
  }
  await see(await visit(invitation, { prepare }), "Invitation for Paula Dias");
});
