import { expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { button, openApp, press, see } from "../../support/app-driver";
import { sharedBrowser } from "../../support/browser";
import { expectNothingLeft, expectPicture, expectSound, mediaStats } from "../../support/media-stats";
import { homeOf } from "../../support/scenes";
import { sharedServer } from "../../support/test-server";
import { openVisitorPage } from "../../support/visitor-driver";

const server = sharedServer({ clock: systemClock });
const browser = sharedBrowser();

const phoneOf = async (person) => openApp(await browser.newPage(), server, person);

test("2. A ignores a visitor's call, B rings after 25 s, and the call is answered by B", async () => {
  const { site, qrCode, people } = await homeOf(server, "Ana", "Ben");
  const [ana, ben] = await Promise.all(people.map(phoneOf));
  const visitor = await openVisitorPage(await browser.newPage(), server, qrCode);

  await press(visitor, "Call");
  await button(ana, "Answer").waitFor();
  await expectPicture(ana);
  expect(await button(ben, "Answer").count()).toBe(0);

  await button(ben, "Answer").waitFor({ timeout: 45_000 });
  await see(visitor, "Trying the next person");
  await expectNothingLeft(ana);
  await expectPicture(ben);
  for (const phone of [ana, ben]) {
    expect(await mediaStats(phone)).toMatchObject({ askedFor: [], soundPacketsReceived: 0 });
  }
  expect(await mediaStats(visitor)).toMatchObject({ soundPacketsSent: 0, soundPacketsReceived: 0, framesDecoded: 0 });

  await press(ben, "Answer");
  await expectSound(visitor, ben);
  await expectPicture(visitor, ben);
  await Promise.all([see(visitor, "Connected"), see(ben, "Connected")]);

  const [{ id }] = (await people[0].get(`/sites/${site.id}/calls`)).items;
  const call = await people[0].get(`/calls/${id}`);
  expect(call).toMatchObject({ state: "answered", answeredBy: people[1].id });
  const [first, second] = call.timeline.map(({ at }) => Date.parse(at));
  expect(second - first).toBeGreaterThanOrEqual(25_000);

  await press(ben, "End call");
  await see(visitor, "Call ended");
  await expectNothingLeft(visitor, ben);
}, 120_000);
