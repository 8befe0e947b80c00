import type { CallView, Ending } from "@shared/calls/call-view";
import { SECOND } from "@shared/durations";
import { closeCallScreen, useCallStore, type ActiveCall } from "./active-call";
import { audioRoute } from "./device/audio-route";

// Long enough to read, and for a thumb on its way to Answer not to land on a gate button beneath.
const ENDING_SHOWN_MS = 2.5 * SECOND;

/** These leave something to do, so they stay until they are closed. */
export const lastingEndings: Ending[] = ["no_answer", "media_failed", "refused", "no_microphone"];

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
export function presentCall(call: ActiveCall) {
  const { view } = call.line;
  useCallStore.setState({ call, speakerOn: view.getState().media === "video" });

  const unsubscribe = view.subscribe((now, before) => {
    if (now.remoteAudio !== before.remoteAudio) audioRoute.play(now.remoteAudio);
    if (now.phase === before.phase) return;
    // Any step forward, from a ring or from asking for the microphone, means that this side has picked up.
    if (now.phase !== "ended") return holdSound(now);
    unsubscribe();
    releaseSound();
    closeAfterEnding(call, now);
  });
}

export function chooseSpeaker(speakerOn: boolean) {
  audioRoute.chooseSpeaker(speakerOn);
  useCallStore.setState({ speakerOn });
}
