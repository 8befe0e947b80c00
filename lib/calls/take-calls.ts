import { listenForCalls, type IncomingCall } from "@shared/calls/incoming-call";
import type { PushMessage } from "@shared/push/message";
import { i18n } from "../i18n";
import { listenForPushes } from "../push/listen";
import { onServerEvent, useSocket } from "../realtime/socket";
import { onPageClosing } from "../ringing/attention";
import { useRingPreferences } from "../ringing/preferences";
import { ringDevice } from "../ringing/ring-device";
import { stayReachable } from "../ringing/stay-reachable";
import { stopTestRing } from "../ringing/test-ring";
import { closeCallScreen, useCallStore } from "./active-call";
import { rtc } from "./device/rtc";
import { endIfForgotten, rememberUntilOver } from "./forgotten-calls";
import { presentCall } from "./present-call";
import { callerLine } from "./words";

const hangUpShownCall = () => useCallStore.getState().call?.line.hangUp();

function ringFor(line: IncomingCall) {
  const { callId, legId, caller, site, unit, remainingMs } = line.ring;
  const place = i18n.t("calls:place", { unit: unit.label, site: site.name });
  const turnEndsAt = Date.now() + remainingMs;

  rememberUntilOver(line);
  stopTestRing();
  // The server has one call at a time for a person, so whatever was here before is over.
  hangUpShownCall();
  const party = { name: caller.label, claimedName: caller.claimedName, place };
  const notice: PushMessage = {
    kind: "call.ring",
    id: callId,
    title: i18n.t("calls:ringNotice", { caller: callerLine(caller) }),
    body: place,
    expiresAt: new Date(turnEndsAt).toISOString(),
  };
  const silence = ringDevice(notice, remainingMs);
  // Subscribed first, so that the ringtone has let go of the speaker before the call takes it.
  const unsubscribe = line.view.subscribe(({ phase }) => {
    if (phase === "ringing") return;
    unsubscribe();
    silence();
  });
  presentCall({ direction: "incoming", key: legId, siteId: site.id, party, turnEndsAt, line });
}

/** Rings for whoever is signed in, in all their sites. It stands outside React, which Android unmounts off screen. */
export function takeCalls() {
  useSocket.subscribe(({ socket }) => {
    if (socket)
      return void listenForCalls(
        { socket, rtc },
        { cameraOn: () => useRingPreferences.getState().cameraOn, onCall: ringFor },
      );
    closeCallScreen();
    stopTestRing();
  });
  onServerEvent("call.state", ({ callId, state }) => {
    const isShown = useCallStore.getState().call?.line.view.getState().callId === callId;
    if (isShown && state === "missed") useCallStore.setState({ missedCallId: callId });
  });
  onServerEvent("call.state", endIfForgotten);
  // Its connection dies with the page, and the other side would wait half a minute to find that out.
  onPageClosing(() => useCallStore.getState().talking && hangUpShownCall());
  listenForPushes();
  stayReachable();
}
