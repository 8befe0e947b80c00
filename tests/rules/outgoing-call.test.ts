import { describe, expect, test } from "vitest";
import { placeCall } from "@shared/calls/outgoing-call";
import { fakeCallPlatform, NOTHING, sdpOf } from "../support/fake-call-platform";

const ids = { callId: "call", requestId: "request" };
const state = (name, more?) => ({ type: "call.state", ...ids, state: name, media: "video", ...more });
const leg = (legId, more?) => ({ type: "call.leg", callId: "call", legId, open: true, iceServers: [], ...more });
const signal = (legId, content) => ({ type: "call.signal", callId: "call", legId, ...content });
const answer = (version, legId = "a") => signal(legId, { description: { type: "answer", sdp: sdpOf(version) } });

async function placed({ media = "video", fresh, ...rtcOptions } = {}) {
  const scene = await fakeCallPlatform(rtcOptions);
  const call = placeCall(scene.platform, { unitId: "unit", requestId: "request", media, fresh });
  await scene.server.tell();
  const offers = () => scene.server.sent("call.signal").flatMap(({ description }) => description?.sdp ?? []);
  return { ...scene, call, offers, view: call.view.getState };
}

async function ringing(options?) {
  const scene = await placed(options);
  await scene.server.tell(state("ringing", { progress: "calling", media: options?.media ?? "video" }), leg("a"));
  return { ...scene, connection: scene.rtc.connections[0] };
}

async function talking() {
  const scene = await ringing();
  await scene.server.tell(answer(1));
  await scene.server.tell(state("answered", { legId: "a" }), answer(2));
  scene.connection.become("connected");
  scene.connection.arriving.sound = true;
  await scene.timers.pass(100);
  return scene;
}

describe("while it rings", () => {
  test("a leg gets a still, the picture, then an offer for sound, and no sound until the answer", async () => {
    const { server, connection, offers } = await ringing();
    expect(server.sent("call.signal")[0]).toMatchObject({ legId: "a", still: "/9j/still" });
    await server.tell(answer(1));
    expect(offers()).toEqual([sdpOf(1, "video"), sdpOf(2, "video", "audio")]);

    await server.tell(answer(2));
    expect(connection.sending()).toEqual(["video"]);
    await server.tell(state("answered", { legId: "a" }));
    expect(connection.sending()).toEqual(["audio", "video"]);
  });

  test("an audio call asks for no camera, and offers no picture and no still", async () => {
    const { server, rtc, offers } = await ringing({ media: "audio" });
    await server.tell(answer(1));
    expect(rtc.requests).toEqual(["audio"]);
    expect(offers()).toEqual([sdpOf(1, "application"), sdpOf(2, "application", "audio")]);
    expect(server.sent("call.signal").some(({ still }) => still)).toBe(false);
  });

  test("a leg without a preview gets one offer with both tracks, and fresh stills", async () => {
    const { server, offers, timers } = await placed();
    await server.tell(state("ringing"), leg("a", { preview: false }));
    await timers.pass(2000);
    expect(offers()).toEqual([sdpOf(1, "video", "audio")]);
    expect(server.sent("call.signal").filter(({ still }) => still)).toHaveLength(2);
  });

  test("early candidates are kept for their leg, and those for a closed leg are dropped", async () => {
    const { server, rtc, connection } = await ringing();
    await server.tell(leg("b"), leg("b", { open: false }));
    await server.tell(signal("a", { candidate: "early" }), signal("b", { candidate: "late" }));
    expect(connection.candidates).toEqual([]);
    await server.tell(answer(1));
    expect(rtc.connections.map(({ candidates }) => candidates)).toEqual([["early"], []]);
  });

  test("the other side's picture is taken up only once its description has come", async () => {
    const { server, view } = await ringing();
    await server.tell(state("answered", { legId: "a" }));
    expect(view().remoteVideo).toBeUndefined();
    await server.tell(answer(1));
    expect(view().remoteVideo.getTracks()).toMatchObject([{ kind: "video" }]);
  });

  test("the answer closes every other leg", async () => {
    const { server, rtc } = await ringing();
    await server.tell(leg("b"), state("answered", { legId: "b" }));
    expect(rtc.connections.map(({ connectionState }) => connectionState)).toEqual(["closed", "new"]);
  });

  test("an offer lost with the socket is sent again, and a repeated answer is not taken for the next", async () => {
    const { server, connection, offers } = await ringing();
    server.drop();
    await server.reconnect();
    expect(server.sent("call.start").map(({ requestId }) => requestId)).toEqual(["request", "request"]);
    await server.tell(state("ringing"), leg("a"));
    await server.tell(answer(1));
    await server.tell(answer(1));
    expect(offers()).toEqual([sdpOf(1, "video"), sdpOf(1, "video"), sdpOf(2, "video", "audio")]);
    await server.tell(answer(2));
    expect(connection.remoteDescription.sdp).toBe(sdpOf(2));
  });

  test("after a reload the legs are asked for anew, once", async () => {
    const { server } = await ringing({ fresh: true });
    server.drop();
    await server.reconnect();
    expect(server.sent("call.start").map(({ fresh }) => fresh)).toEqual([true, undefined]);
  });

  test("a call that another tab takes up frees everything here, and is left to go on", async () => {
    const { server, view, leftovers } = await ringing();
    await server.tell({ type: "call.moved", callId: "call" });
    expect([view().ending, server.sent("call.end"), leftovers()]).toEqual(["moved", [], NOTHING]);
  });

  test("a hang-up before the server has named the call still ends it", async () => {
    const { server, call, leftovers } = await placed();
    call.hangUp();
    call.hangUp();
    await server.tell(state("ringing"), leg("a"));
    expect(server.sent("call.end")).toEqual([{ type: "call.end", callId: "call" }]);
    expect(leftovers()).toEqual(NOTHING);
  });

  test("it gives up on a server that stays away", async () => {
    const { server, timers, view } = await ringing();
    server.drop();
    await timers.pass(20_000);
    expect(view()).toMatchObject({ phase: "ended", ending: "offline" });
  });
});

describe("devices", () => {
  test("with no camera the call goes on with sound", async () => {
    const { view, rtc } = await ringing({ faults: { video: "NotFoundError" } });
    expect(view()).toMatchObject({ phase: "ringing", cameraFailed: true, cameraOn: false });
    expect(rtc.openDevices()).toEqual(["audio"]);
  });

  test("with the microphone refused nobody is rung", async () => {
    const { view, server, leftovers } = await placed({ faults: { audio: "NotAllowedError" } });
    expect(view()).toMatchObject({ ending: "no_microphone", microphoneFault: "refused" });
    expect(server.sent("call.start")).toEqual([]);
    expect(leftovers()).toEqual(NOTHING);
  });

  test("what is allowed after a hang-up is closed again", async () => {
    let allow;
    const { call, server, leftovers } = await placed({ prompt: new Promise((resolve) => (allow = resolve)) });
    call.hangUp();
    allow();
    await server.tell();
    expect(server.sent("call.start")).toEqual([]);
    expect(leftovers()).toEqual(NOTHING);
  });

  test("a microphone that is lost in a call is opened again, and stays muted", async () => {
    const { call, server, connection } = await talking();
    const { sender } = connection.transceivers[1];
    const lost = sender.track;
    call.setMuted(true);
    lost.onended();
    await server.tell();
    expect(sender.track).not.toBe(lost);
    expect(sender.track).toMatchObject({ kind: "audio", enabled: false });
  });

  test("mute silences the microphone, and the camera switch closes the camera", async () => {
    const { call, server, rtc, connection } = await talking();
    call.setMuted(true);
    call.setCamera(false);
    await server.tell();
    expect([...rtc.openTracks]).toMatchObject([{ kind: "audio", enabled: false }]);
    expect(connection.sending()).toEqual(["audio"]);
    call.setCamera(true);
    await server.tell();
    expect(connection.sending()).toEqual(["audio", "video"]);
  });
});

describe("once answered", () => {
  test("it is connected only when sound arrives; with none it says so, and ends after 30 seconds", async () => {
    const { server, connection, timers, view } = await ringing();
    await server.tell(answer(1), state("answered", { legId: "a" }));
    connection.become("connected");
    await timers.pass(29_000);
    expect(view()).toMatchObject({ phase: "connecting", mediaFailed: true });
    await timers.pass(1000);
    expect(view()).toMatchObject({ phase: "ended", ending: "media_failed" });
    expect(server.sent("call.end")).toHaveLength(1);
  });

  test("sound that stops for good is a call cut off, which is no fault of this side's network", async () => {
    const { connection, timers, view } = await talking();
    connection.arriving.sound = false;
    await timers.pass(31_000);
    expect(view().ending).toBe("cut_off");
  });

  test("it outlives its socket while sound flows, and a hang-up reaches the server later", async () => {
    const { call, server, timers, view } = await talking();
    server.drop();
    await timers.pass(120_000);
    expect(view()).toMatchObject({ phase: "connected", reconnecting: true });
    call.hangUp();
    await server.admit();
    expect(server.frames.slice(-2).map(({ type }) => type)).toEqual(["call.start", "call.end"]);
  });

  test("when sound stops it looks for a new path, and carries on", async () => {
    const { connection, timers, view } = await talking();
    connection.arriving.sound = false;
    await timers.pass(4000);
    expect(view().reconnecting).toBe(true);
    expect(connection.offers.at(-1)).toEqual({ iceRestart: true });
    connection.arriving.sound = true;
    await timers.pass(60_000);
    expect(view()).toMatchObject({ phase: "connected", reconnecting: false });
  });

  test("a recipient who is back on a new socket gets an ICE restart", async () => {
    const { server, connection, view } = await talking();
    await server.tell({ type: "call.peer", callId: "call", connected: false });
    expect(view().reconnecting).toBe(true);
    await server.tell(leg("a", { restart: true }), { type: "call.peer", callId: "call", connected: true });
    expect(connection.offers.at(-1)).toEqual({ iceRestart: true });
    expect(view().reconnecting).toBe(false);
  });

  test("on a weak link the picture gives way, and returns with the link", async () => {
    const { connection, timers } = await talking();
    connection.arriving.loss = 0.3;
    await timers.pass(1000);
    expect(connection.sending()).toEqual(["audio"]);
    connection.arriving.loss = 0;
    await timers.pass(8000);
    expect(connection.sending()).toEqual(["audio", "video"]);
  });
});

test.each([
  ["no_answer", ringing, ({ server }) => server.tell(state("missed"))],
  ["refused", placed, ({ server }) => server.tell({ type: "error", requestId: "request", code: "rate_limited" })],
  ["hung_up", ringing, ({ call }) => call.hangUp()],
  ["hung_up", talking, ({ call }) => call.hangUp()],
  ["ended", talking, ({ server }) => server.tell(state("ended"))],
])("a call that ends as %s leaves nothing behind", async (ending, begin, end) => {
  const scene = await begin();
  await end(scene);
  await scene.server.tell();
  expect(scene.view().ending).toBe(ending);
  expect(scene.leftovers()).toEqual(NOTHING);
});

test("after 1,000 calls, each cut short at some step, nothing is left", async () => {
  const { platform, server, timers, leftovers } = await fakeCallPlatform();
  const steps = [state("ringing"), leg("a"), leg("b"), answer(1), state("answered", { legId: "a" }), answer(2)];
  const endings = [
    (call) => call.hangUp(),
    () => server.tell(state("missed")),
    () => server.tell(state("ended")),
    async (call) => {
      server.drop();
      call.hangUp();
      await server.reconnect();
    },
  ];
  for (let round = 0; round < 1000; round += 1) {
    const call = placeCall(platform, { unitId: "unit", requestId: "request", media: "video" });
    await server.tell();
    for (const step of steps.slice(0, round % (steps.length + 1))) await server.tell(step);
    await endings[round % endings.length](call);
  }
  await timers.pass(60_000);
  expect(leftovers()).toEqual(NOTHING);
});
