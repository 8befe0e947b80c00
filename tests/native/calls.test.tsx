import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { Camera } from "expo-camera";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { AppState, Modal, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import notifyKit, { AndroidForegroundServiceType } from "react-native-notify-kit";
import { callsApi } from "@shared/calls/api";
import { gatesApi } from "@shared/gates/api";
import { useCallStore } from "@/lib/calls/active-call";
import { confirm } from "@/lib/feedback/confirm";
import { watchNetwork } from "@/lib/network/watch-network";
import { useRingPreferences } from "@/lib/ringing/preferences";
import { system } from "./support/fake-notifications";
import { mediaDevices, rig } from "./support/fake-webrtc";
import { goTo, meWith, pass, press, renderApp, server, standingOf } from "./support/render-app";

const onAndroid = Platform.OS === "android";
const callId = "call";
const legId = "leg";

const ice = { iceServers: [], iceTransportPolicy: "all" };
const heading = {
  callId,
  caller: { kind: "visitorWeb", label: "Visitor", claimedName: "Paula" },
  media: "video",
  site: { id: "site", name: "Test home" },
  unit: { id: "unit", label: "House" },
};

const ring = (fields = {}) =>
  server.emit({ type: "call.ring", ...heading, legId, remainingMs: 25_000, preview: true, ...ice, ...fields });

const pushOf = (kind, expiresInMs) => ({
  kind,
  id: callId,
  title: "Call from Visitor",
  body: "House",
  expiresAt: new Date(Date.now() + expiresInMs).toISOString(),
});

const missedCall = {
  id: callId,
  siteId: "site",
  unitLabel: "House",
  caller: { kind: "visitorWeb", label: "Visitor" },
  media: "video",
  state: "missed",
  startedAt: "2027-01-01T10:00:00Z",
  endedAt: "2027-01-01T10:00:25Z",
  ringsMe: false,
  timeline: [],
  endReason: "noAnswer",
};

async function answer(media = "video") {
  await press("Answer");
  await server.emit({ type: "call.state", callId, legId, state: "answered", media });
}

const openDevices = () => [...rig.openDevices].map(({ kind }) => kind);
const answerButton = () => screen.queryByRole("button", { name: "Answer" });
const notified = () => [...system.tray.values()].map(({ request }) => request.content.data.title);
const serviceTypes = () =>
  notifyKit.displayNotification.mock.calls.flatMap(([{ android }]) => android.foregroundServiceTypes);

function ringtoneSounds() {
  const { play, pause } = createAudioPlayer();
  const [start, stop] = onAndroid ? [InCallManager.startRingtone, InCallManager.stopRingtone] : [play, pause];
  return start.mock.calls.length > stop.mock.calls.length;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  AppState.currentState = "active";
  system.permission = { granted: true, canAskAgain: true };
  rig.soundArrives = false;
  for (const store of [useCallStore, useRingPreferences]) store.setState(store.getInitialState(), true);
});

test("a ring is answered, talked through and ended, and nothing opens before Answer or stays open after", async () => {
  await renderApp(meWith(standingOf()));
  await ring();
  await server.emit({ type: "call.signal", callId, legId, still: "/9j/" });
  expect(screen.getByText("Says they are “Paula”")).toBeTruthy();
  expect(screen.getByText("House · Test home")).toBeTruthy();
  expect(screen.getByTestId("call-still")).toBeTruthy();
  expect(ringtoneSounds()).toBe(true);
  expect(openDevices()).toEqual([]);

  await answer();
  expect(ringtoneSounds()).toBe(false);
  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
  expect(openDevices()).toEqual(["audio", "video"]);
  expect(screen.getByText("Connecting")).toBeTruthy();
  expect(screen.getByTestId("own-video")).toBeTruthy();
  expect(serviceTypes()).toEqual(onAndroid ? [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []);

  rig.soundArrives = true;
  await pass(1000);
  await pass(65_000);
  expect(screen.getByText("Connected")).toBeTruthy();
  expect(screen.getByText(/^1:0\d$/)).toBeTruthy();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await press("Mute", "switch");
  expect([...rig.openDevices][0].enabled).toBe(false);
  await press("Speaker", "switch");
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);

  await press("End call");
  expect(server.frames).toContainEqual({ type: "call.end", callId });
  expect(openDevices()).toEqual([]);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(notifyKit.stopForegroundService).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
});

test.each([
  [{ reason: "timeout" }, "Passed to the next recipient"],
  [{ reason: "ended" }, "Call ended"],
  [{ reason: "answered_elsewhere", answeredBy: "dana", answeredByName: "Dana" }, "Answered by Dana"],
])("a ring that stops with %j says why, and closes", async (cancellation, words) => {
  await renderApp(meWith(standingOf()));
  await ring();
  await pass(10_000);
  expect(screen.getByText("15 s left")).toBeTruthy();
  await server.emit({ type: "call.cancelled", callId, ...cancellation });
  expect(screen.getByText(words)).toBeTruthy();
  expect(answerButton()).toBeNull();
  expect(ringtoneSounds()).toBe(false);
  await pass(3000);
  expect(screen.queryByText(words)).toBeNull();
});

test("the last recipient is not told that the call was passed on", async () => {
  await renderApp(meWith(standingOf()));
  await ring();
  await server.emit({ type: "call.cancelled", callId, reason: "timeout" });
  await server.emit({ type: "call.state", callId, state: "missed", media: "video" });
  expect(screen.getByText("Missed call")).toBeTruthy();
});

test("a ring stops by itself when the server falls silent", async () => {
  await renderApp(meWith(standingOf()));
  await ring();
  await pass(29_000);
  expect(answerButton()).toBeNull();
  expect(ringtoneSounds()).toBe(false);

  // Android is told how long, for when the app's timers stand still, and vibrates for all of that time.
  const lengths = InCallManager.startRingtone.mock.calls.map(([, pattern, , seconds]) => ({
    seconds,
    vibrationMs: pattern.reduce((sum, ms) => sum + ms),
  }));
  expect(lengths).toEqual(onAndroid ? [{ seconds: 25, vibrationMs: 27_000 }] : []);
});

describe("an app that restarts in a call", () => {
  const current = (fields) => server.emit({ type: "call.current", ...heading, ...fields });
  const callFrames = () => server.frames.filter(({ type }) => type.startsWith("call."));
  const isHeard = () => [...rig.openDevices].some(({ enabled }) => enabled);

  test("takes up one that it answered, unseen and unheard, but not one that it has or has hung up", async () => {
    await renderApp(meWith(standingOf()));
    await current({ callId: "lost", legId });
    await server.emit({ type: "call.state", callId: "lost", state: "answered", media: "video", legId: "new", ...ice });
    await current({ callId: "lost", legId: "new" });
    expect(callFrames()).toEqual([{ type: "call.resume", callId: "lost", legId, fresh: true }]);
    expect([openDevices(), ringtoneSounds()]).toEqual([["audio"], false]);
    expect(InCallManager.start).toHaveBeenCalledTimes(1);
    expect(isHeard()).toBe(false);
    expect(screen.getByText(/^You are muted/)).toBeTruthy();
    await press("Mute", "switch");
    expect([isHeard(), screen.queryByText(/^You are muted/)]).toEqual([true, null]);

    await press("End call");
    await current({ callId: "lost", legId: "new" });
    expect(callFrames().map(({ type }) => type)).toEqual(["call.resume", "call.end", "call.end"]);
    expect(openDevices()).toEqual([]);
  });

  test("takes up one that it placed, and sounds while that rings", async () => {
    await renderApp(meWith(standingOf()));
    await current({ requestId: "placed" });
    expect(callFrames()).toEqual([{ type: "call.start", unitId: "unit", requestId: "placed", fresh: true }]);
    expect([openDevices(), isHeard()]).toEqual([["audio"], false]);
    const state = { type: "call.state", callId, requestId: "placed", media: "video" };
    const [start, stop] = onAndroid
      ? [InCallManager.startRingback, InCallManager.stopRingback]
      : [createAudioPlayer().play, createAudioPlayer().pause];
    await server.emit({ ...state, state: "ringing", progress: "calling" });
    expect([start.mock.calls.length, stop.mock.calls.length]).toEqual([1, 0]);
    await server.emit({ ...state, state: "missed" });
    expect([start.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);
  });

  test("ends it when off screen, or when the microphone is refused", async () => {
    await renderApp(meWith(standingOf()));
    mediaDevices.getUserMedia.mockRejectedValueOnce({ name: "SecurityError" });
    await current({ callId: "mute", requestId: "mute" });
    AppState.currentState = "background";
    await current({ callId: "unseen", legId });
    expect(callFrames()).toEqual(["mute", "unseen"].map((id) => ({ type: "call.end", callId: id })));
  });
});

test("a question makes way for a ring, and on an iPhone is no Modal that could stay behind", async () => {
  await renderApp(meWith(standingOf()));
  await act(async () => void confirm({ title: "Sure?", action: "Go on" }));
  expect(screen.getByText("Sure?")).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(onAndroid ? 1 : 0);
  await ring();
  expect(screen.queryByText("Sure?")).toBeNull();
});

test("going from Wi-Fi straight to mobile data counts as a change of network", () => {
  const onChange = jest.fn();
  watchNetwork(onChange);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ["wifi", "wifi", "cellular"]) report({ type, isConnected: true });
  expect(onChange).toHaveBeenCalledTimes(2);
});

test("a call with no sound says so, and still opens the gate", async () => {
  server.answer(gatesApi.list, { items: [{ id: "gate", name: "Garage", status: "online" }], nextCursor: null });
  await renderApp(meWith({ ...standingOf(), accessPointIds: ["gate"] }));
  await ring();
  await answer();
  await pass(11_000);
  expect(screen.getByText("No sound is getting through")).toBeTruthy();
  await pass(20_000);
  expect(screen.getByText("The call ended because no sound got through")).toBeTruthy();
  await press("Open Garage");
  expect(server.frames).toContainEqual({ type: "gate.open", accessPointId: "gate" });
  await pass(8000);
  expect(screen.getByLabelText("Garage: Gate did not respond")).toBeTruthy();
});

test("an audio call has no camera switch, and never asks for the camera", async () => {
  await renderApp(meWith(standingOf("manager", "hotel")));
  await ring({ media: "audio" });
  expect(screen.queryByLabelText(/camera/i)).toBeNull();
  await answer("audio");
  expect(screen.queryByLabelText(/camera/i)).toBeNull();
  expect(openDevices()).toEqual(["audio"]);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("the camera switch is remembered, and a refused microphone can be tried again", async () => {
  await renderApp(meWith(standingOf()));
  await ring({ callId: "earlier" });
  await press("My camera on", "switch");
  await press("Decline for everyone");
  expect(server.frames).toContainEqual({ type: "call.decline", callId: "earlier", forEveryone: true });

  await ring();
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: "SecurityError" });
  await answer();
  expect(screen.getByText(/Allow the microphone/)).toBeTruthy();
  await press("Try again");
  expect(openDevices()).toEqual(["audio"]);
});

test("off screen a ring raises a notification, which its end clears and a missed call replaces", async () => {
  server.answer(callsApi.read, missedCall);
  await renderApp(meWith(standingOf()));
  AppState.currentState = "background";
  await ring();
  expect(notified()).toEqual(["Call from Visitor · says “Paula”"]);
  await server.emit({ type: "call.cancelled", callId, reason: "timeout" });
  expect(notified()).toEqual([]);
  await server.emit({ type: "call.state", callId, state: "missed", media: "video" });
  await server.emit({ type: "alert", alert: { id: "alert", title: "Water off", body: "Until noon" } });
  expect(notified()).toEqual(["Missed call from Visitor", "Water off"]);
});

test.each([
  [34, null],
  [35, "ring.wav"],
])("at Android API level %i a ring's notification chimes only if the ringtone cannot sound", async (level, sound) => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(level);
  await renderApp(meWith(standingOf()));
  AppState.currentState = "background";
  await ring();
  version.mockRestore();
  const { trigger } = system.tray.get(callId).request;
  expect(trigger && system.channels.get(trigger.channelId).sound).toBe(onAndroid ? sound : null);
});

test("a ring notifies while the app is still on its way off the screen", async () => {
  await renderApp(meWith(standingOf()));
  AppState.currentState = "inactive";
  await ring();
  expect(notified()).toHaveLength(1);
});

test("a push two minutes late never rings, and opens the missed call", async () => {
  server.answer(callsApi.read, missedCall);
  await renderApp(meWith(standingOf()));
  expect(server.requests.map(({ body }) => body)).toContainEqual({ token: `${Platform.OS}:device` });

  const late = pushOf("call.ring", -120_000);
  await act(async () => system.deliver(late));
  expect(notified()).toEqual([]);
  await act(async () => system.open(late));
  expect(await screen.findByText("Nobody answered")).toBeTruthy();
  expect(answerButton()).toBeNull();
  expect(ringtoneSounds()).toBe(false);
});

test("a timely push wakes the socket, and a cancellation clears it", async () => {
  await renderApp(meWith(standingOf()));
  server.frames.length = 0;
  await act(async () => system.deliver(pushOf("call.ring", 20_000)));
  expect(server.frames).toEqual([{ type: "ping" }]);
  expect(answerButton()).toBeNull();
  await act(async () => system.deliver(pushOf("call.cancelled", 20_000)));
  expect(notified()).toEqual([]);
});

test("Home warns of refused notifications, and the settings ring a test and keep the phone ready", async () => {
  system.permission = { granted: false, canAskAgain: false };
  await renderApp(meWith(standingOf()));
  expect(await screen.findByText("Calls will be missed")).toBeTruthy();

  await goTo("RingSettings");
  if (onAndroid) {
    await press("Stay ready", "switch");
    expect(serviceTypes()).toEqual([AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE]);
  } else expect(screen.getByText("Keep the app open to hear calls")).toBeTruthy();

  await press(/Test the ring/);
  expect(ringtoneSounds()).toBe(true);
  await press("Answer");
  expect(ringtoneSounds()).toBe(false);
  expect(server.frames.filter(({ type }) => type.startsWith("call."))).toEqual([]);
});

test("only Android offers to ask for the permission that Bluetooth headsets need", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
  PermissionsAndroid.check.mockResolvedValue(false);
  await renderApp(meWith(standingOf()));
  await goTo("RingSettings");
  await pass(0);
  if (!onAndroid) return expect(screen.queryByText("Use Bluetooth headsets")).toBeNull();
  await press(/Use Bluetooth headsets/);
  expect(PermissionsAndroid.request).toHaveBeenCalledWith("android.permission.BLUETOOTH_CONNECT");
});
