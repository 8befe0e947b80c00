import type { CallView, Ending } from "@shared/calls/call-view";
import type { IncomingCall } from "@shared/calls/incoming-call";
import type { OutgoingCall } from "@shared/calls/outgoing-call";
import { SECOND } from "@shared/durations";
import type { EventOf } from "@shared/socket/events";
import type { Cancel } from "@shared/timers";
import { closeCallScreen, useCallStore, type ActiveCall } from "./active-call";
import { audioRoute } from "./device/audio-route";
import { otherTabs } from "./device/other-tabs";
import { placeText } from "./words";

type Heading = Pick<EventOf<"call.ring">, "callId" | "caller" | "site" | "unit">;

// Long enough to read, and for a thumb on its way to Answer not to land on a gate button beneath.
const ENDING_SHOWN_MS = 2.5 * SECOND;

/** These leave something to do, so they stay until they are closed. */
export const lastingEndings: Ending[] = ["no_answer", "media_failed", "cut_off", "refused", "no_microphone"];

function holdSound({ media }: CallView) {
  if (useCallStore.getState().talking) return;
  audioRoute.start(media);
  useCallStore.setState({ talking: true });
}

function releaseSound() {
  if (!useCallStore.getState().talking) return;
  audioRoute.stop();
  useCallStore.setState({ talking: false });
}

function closeAfterEnding(call: ActiveCall, { ending }: CallView) {
  const close = () => useCallStore.getState().call === call && closeCallScreen();
  if (ending === "hung_up" || ending === "declined") close();
  else if (ending && !lastingEndings.includes(ending)) setTimeout(close, ENDING_SHOWN_MS);
}

/** Puts a call on screen and gives it the device's sound, outside React so that no render delays either. */
function presentCall(call: ActiveCall) {
  const { view } = call.line;
  const withdraw = otherTabs.announce(call.key);
  let stopRingback: Cancel | undefined;
  useCallStore.setState({ call, lastKey: call.key, speakerOn: view.getState().media === "video" });
  if (view.getState().phase === "connecting") holdSound(view.getState());

  const unsubscribe = view.subscribe((now, before) => {
    if (now.remoteAudio !== before.remoteAudio) audioRoute.play(now.remoteAudio);
    if (now.phase === before.phase) return;
    stopRingback?.();
    // Any step forward, from a ring or from asking for the microphone, means that this side has picked up.
    if (now.phase !== "ended") holdSound(now);
    stopRingback = now.phase === "ringing" ? audioRoute.ringBack() : undefined;
    if (now.phase !== "ended") return;
    unsubscribe();
    withdraw();
    releaseSound();
    closeAfterEnding(call, now);
  });
}

export function presentIncoming(line: IncomingCall, heading: Heading, turnEndsAt?: number) {
  const { callId, caller, site } = heading;
  const party = { name: caller.label, claimedName: caller.claimedName, place: placeText(heading) };
  presentCall({
    direction: "incoming",
    key: callId,
    siteId: site.id,
    party,
    callerKind: caller.kind,
    turnEndsAt,
    line,
  });
}

export function presentOutgoing(
  line: OutgoingCall,
  { requestId, site, unit }: Pick<Heading, "site" | "unit"> & { requestId: string },
) {
  const party = { name: unit.label, place: site.name };
  presentCall({ direction: "outgoing", key: requestId, siteId: site.id, party, unit, line });
}

export function chooseSpeaker(speakerOn: boolean) {
  audioRoute.chooseSpeaker(speakerOn);
  useCallStore.setState({ speakerOn });
}
