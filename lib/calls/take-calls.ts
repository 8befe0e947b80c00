import { listenForCalls, type IncomingCall } from "@shared/calls/incoming-call";
import type { PushMessage } from "@shared/push/message";
import type { EventOf } from "@shared/socket/events";
import { i18n } from "../i18n";
import { listenForPushes } from "../push/listen";
import { onServerEvent, useSocket } from "../realtime/socket";
import { askBeforeClosing } from "../ringing/attention";
import { useRingPreferences } from "../ringing/preferences";
import { ringDevice } from "../ringing/ring-device";
import { stayReachable } from "../ringing/stay-reachable";
import { stopTestRing } from "../ringing/test-ring";
import { closeCallScreen, useCallStore } from "./active-call";
import { rtc } from "./device/rtc";
import { presentIncoming } from "./present-call";
import { takeUpIfLost } from "./take-up";
import { callerLine, placeText } from "./words";

function ringFor(line: IncomingCall, ring: EventOf<"call.ring">) {
  const turnEndsAt = Date.now() + ring.remainingMs;
  stopTestRing();
  // The server has one call at a time for a person, so whatever was here before is over.
  useCallStore.getState().call?.line.hangUp();
  const notice: PushMessage = {
    kind: "call.ring",
    id: ring.callId,
    title: i18n.t("calls:ringNotice", { caller: callerLine(ring.caller) }),
    body: placeText(ring),
    expiresAt: new Date(turnEndsAt).toISOString(),
  };
  const silence = ringDevice(notice, ring.remainingMs);
  // Subscribed first, so that the ringtone has let go of the speaker before the call takes it.
  const unsubscribe = line.view.subscribe(({ phase }) => {
    if (phase === "ringing") return;
    unsubscribe();
    silence();
  });
  presentIncoming(line, ring, turnEndsAt);
}

const cameraOn = () => useRingPreferences.getState().cameraOn;

/** Rings for whoever is signed in, in all their sites. It stands outside React, which Android unmounts off screen. */
export function takeCalls() {
  useSocket.subscribe(({ socket }) => {
    if (socket) return void listenForCalls({ socket, rtc }, { cameraOn, onCall: ringFor });
    closeCallScreen();
    stopTestRing();
  });
  onServerEvent("call.state", ({ callId, state }) => {
    const isShown = useCallStore.getState().call?.key === callId;
    if (isShown && state === "missed") useCallStore.setState({ missedCallId: callId });
  });
  onServerEvent("call.current", takeUpIfLost);
  // A tab that closes looks like one that reloads, so the other side would wait half a minute for its return.
  askBeforeClosing(() => useCallStore.getState().talking);
  listenForPushes();
  stayReachable();
}
