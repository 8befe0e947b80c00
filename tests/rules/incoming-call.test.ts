import { describe, expect, test } from "vitest";
import { listenForCalls, receiveCall } from "@shared/calls/incoming-call";
import { fakeCallPlatform, NOTHING, sdpOf } from "../support/fake-call-platform";

const callId = "call";
const ice = { iceServers: [{ urls: "turn:relay" }], iceTransportPolicy: "relay" };
const ring = (more?) => ({
  type: "call.ring",
  callId,
  legId: "a",
  media: "video",
  remainingMs: 25_000,
  preview: true,
  ...ice,
  ...more,
});
const state = (name, more?) => ({ type: "call.state", callId, state: name, media: "video", ...more });
const signal = (content, legId = "a") => ({ type: "call.signal", callId, legId, ...content });
const offer = (version, ...kinds) => signal({ description: { type: "offer", sdp: sdpOf(version, ...kinds) } });
const cancelled = (reason) => ({ type: "call.cancelled", callId, reason });

async function listening({ cameraOn = true, ...rtcOptions } = {}) {
  const scene = await fakeCallPlatform(rtcOptions);
  const calls = [];
  const stop = listenForCalls(scene.platform, { cameraOn: () => cameraOn, onCall: (call) => calls.push(call) });
  const answers = () => scene.server.sent("call.signal").filter(({ description }) => description);
  return { ...scene, calls, stop, answers };
}

async function ringing({ preview = true, ...options } = {}) {
  const scene = await listening(options);
  await scene.server.tell(ring({ preview }));
  const [call] = scene.calls;
  return { ...scene, call, view: call.view.getState, connection: scene.rtc.connections[0] };
}

async function answered(options?) {
  const scene = await ringing(options);
  await scene.server.tell(offer(1, "video"), offer(2, "video", "audio"));
  scene.call.answer();
  await scene.server.tell(state("answered", { legId: "a" }));
  return scene;
}

describe("while it rings", () => {
  test("it shows the still, then the picture, and holds the offer for sound with every device closed", async () => {
    const { server, rtc, connection, answers, timers, view } = await ringing();
    await server.tell(signal({ still: "/9j/face" }), offer(1, "video"), offer(2, "video", "audio"));
    expect(view()).toMatchObject({ still: "/9j/face", pictureLive: false });
    connection.arriving.picture = true;
    await timers.pass(100);
    expect(view().pictureLive).toBe(true);
    expect(connection.configuration).toMatchObject(ice);
    expect([answers().length, rtc.requests]).toEqual([1, []]);
    expect(connection.localDescription.sdp).not.toContain("m=audio");
  });

  test("a still goes with its leg, since a caller who has reloaded may send no other", async () => {
    const { server, view } = await ringing();
    await server.tell(signal({ still: "/9j/face" }), ring());
    expect(view().still).toBe("/9j/face");
    await server.tell(ring({ legId: "b" }));
    expect(view().still).toBeUndefined();
  });

  test("an iPhone does not even read the offer for sound until Answer", async () => {
    const { server, call, connection, answers } = await ringing({ soundOpensMicrophone: true });
    await server.tell(offer(1, "video"), offer(2, "video", "audio"));
    expect([answers().length, connection.kinds()]).toEqual([1, ["video"]]);
    call.answer();
    await server.tell();
    expect([answers().length, connection.kinds()]).toEqual([2, ["video", "audio"]]);
  });

  test("a leg without a preview reveals nothing, and tries no address, before Answer", async () => {
    const { server, call, connection, answers } = await ringing({ preview: false });
    await server.tell(offer(1, "video", "audio"), signal({ candidate: "theirs" }));
    expect([server.sent("call.signal"), connection.candidates]).toEqual([[], []]);
    call.answer();
    await server.tell();
    expect([answers().length, connection.candidates]).toEqual([1, ["theirs"]]);
  });

  test("one offer with both tracks gives a silent preview, but on an iPhone waits for Answer", async () => {
    const [browser, iPhone] = await Promise.all([ringing(), ringing({ soundOpensMicrophone: true })]);
    for (const { server } of [browser, iPhone]) await server.tell(offer(1, "audio", "video"));
    expect(browser.answers()).toHaveLength(1);
    expect(browser.view().remoteAudio.getTracks()).toEqual([{ kind: "audio", enabled: false }]);
    expect(iPhone.connection.remoteDescription).toBeNull();
  });

  test("a ring sent again replaces the leg, and is the same call", async () => {
    const { server, calls, rtc } = await ringing();
    await server.tell(ring(), ring({ legId: "b" }), offer(1, "video"));
    expect(calls).toHaveLength(1);
    expect(rtc.connections).toMatchObject([{ connectionState: "closed" }, { remoteDescription: null }]);
  });

  test("an offer sent again gets the same answer again", async () => {
    const { server, answers } = await ringing();
    await server.tell(offer(1, "video"), offer(1, "video"));
    expect(answers()).toEqual([answers()[0], answers()[0]]);
  });

  test("a decline that was lost with the socket is sent again, and nothing rings twice", async () => {
    const { server, call, calls } = await ringing();
    call.decline();
    server.drop();
    await server.reconnect();
    await server.tell(ring({ legId: "b" }));
    expect([calls.length, server.sent("call.decline").length]).toEqual([1, 2]);
  });

  test("it stops by itself when the server cannot say so", async () => {
    const { server, timers, view } = await ringing();
    server.drop();
    await timers.pass(28_000);
    expect(view().ending).toBe("timeout");
  });
});

describe("Answer", () => {
  test("opens the devices and sends both, and is connected once sound arrives", async () => {
    const { connection, answers, timers, view } = await answered();
    expect([answers().length, connection.sending()]).toEqual([2, ["audio", "video"]]);
    await timers.pass(1000);
    expect(view().phase).toBe("connecting");
    connection.arriving.sound = true;
    await timers.pass(100);
    expect(view().phase).toBe("connected");
  });

  test("with the camera switch off never asks for the camera", async () => {
    expect((await answered({ cameraOn: false })).rtc.requests).toEqual(["audio"]);
  });

  test("that comes too late opens no microphone", async () => {
    const { call, server, rtc, view } = await ringing();
    call.answer();
    await server.tell(cancelled("ended"));
    call.answer();
    expect([view().ending, rtc.requests, server.sent("call.answer").length]).toEqual(["ended", [], 1]);
  });

  test("that loses to another device says who won", async () => {
    const { call, server, rtc, view } = await ringing();
    call.answer();
    await server.tell(state("answered", { legId: "other", answeredBy: "dana", answeredByName: "Dana" }));
    expect(view()).toMatchObject({ ending: "answered_elsewhere", answeredByName: "Dana" });
    expect(rtc.requests).toEqual([]);
  });

  test("that crosses the caller's reload goes on with the new leg", async () => {
    const { call, server, rtc } = await ringing();
    call.answer();
    await server.tell(state("answered", { legId: "b", ...ice }), { ...offer(1, "video", "audio"), legId: "b" });
    expect(rtc.connections[1].sending()).toEqual(["audio", "video"]);
  });

  test("tapped while offline counts if the call still rings on return", async () => {
    const { call, server } = await ringing();
    server.drop();
    call.answer();
    await server.reconnect();
    expect(server.sent("call.answer")).toEqual([]);
    await server.tell(ring({ legId: "b" }));
    expect(server.sent("call.answer")).toHaveLength(1);
  });

  test("with the microphone refused keeps the call, and can try it again", async () => {
    const { call, server, rtc, connection, view } = await answered({ faults: { audio: "SecurityError" } });
    expect(view()).toMatchObject({ phase: "connecting", microphoneFault: "refused" });
    delete rtc.faults.audio;
    call.retryMicrophone();
    await server.tell();
    expect([view().microphoneFault, connection.sending()]).toEqual([undefined, ["audio", "video"]]);
  });
});

test("after a reconnect it takes its leg up again, and after the caller's reload it moves to the new one", async () => {
  const { server, rtc } = await answered();
  server.drop();
  await server.reconnect();
  expect(server.sent("call.resume")).toEqual([{ type: "call.resume", callId, legId: "a" }]);

  await server.tell(state("answered", { legId: "b", ...ice }), { ...offer(1, "video", "audio"), legId: "b" });
  expect(rtc.connections[0].connectionState).toBe("closed");
  expect(rtc.connections[1].sending()).toEqual(["audio", "video"]);
});

test("a call that is taken up asks for a new leg until it gets one, and gives up if it never does", async () => {
  const { platform, server, rtc, timers, leftovers } = await fakeCallPlatform();
  const takeUp = () => receiveCall(platform, { type: "call.current", callId, legId: "a", media: "video" }, false);
  const call = takeUp();
  server.drop();
  await server.reconnect();
  await server.tell(state("answered", { legId: "a" }));
  expect(server.sent("call.resume")).toEqual(Array(2).fill({ type: "call.resume", callId, legId: "a", fresh: true }));
  expect(rtc.requests).toEqual([]);
  await server.tell(state("answered", { legId: "b", ...ice }), { ...offer(1, "video", "audio"), legId: "b" });
  expect(rtc.connections[0].sending()).toEqual(["audio"]);
  call.hangUp();

  const unanswered = takeUp();
  await timers.pass(20_000);
  expect([unanswered.view.getState().ending, leftovers()]).toEqual(["offline", NOTHING]);
});

test("after 1,000 calls of every outcome nothing is left", async () => {
  const { server, calls, stop, leftovers } = await listening();
  const tell = (...events) => server.tell(...events.map((event) => ({ ...event, callId: `call ${round}` })));
  let round = 0;
  const answering = (then) => async (call) => {
    call.answer();
    await tell(state("answered", { legId: "a" }));
    await then(call);
  };
  const outcomes = [
    (call) => call.decline(),
    (call) => call.decline({ forEveryone: true }),
    () => tell(cancelled("timeout")),
    answering((call) => call.hangUp()),
    answering(() => tell(state("ended"))),
  ];
  for (; round < 1000; round += 1) {
    await tell(ring(), offer(1, "video"), offer(2, "video", "audio"));
    await outcomes[round % outcomes.length](calls.at(-1));
  }
  stop();
  expect(calls).toHaveLength(1000);
  expect(leftovers()).toEqual(NOTHING);
});
