import type { Media } from "../sites/types";
import { openLeg, type LegOptions, type Signal } from "./leg";
import { isRepeatOf } from "./sdp";

interface CallerLegOptions extends LegOptions {
  media: Media;
  /** Names the tracks as one stream, so that the other side keeps lips and voice together. */
  stream: MediaStream;
  /** Whether to connect with a silent offer first, and to offer sound in a second one. */
  preview: boolean;
}

/** The caller's end of a leg, which makes every offer. */
export function openCallerLeg({ media, stream, preview, ...options }: CallerLegOptions) {
  const leg = openLeg({
    ...options,
    onChange() {
      if (connection.connectionState === "failed") restart();
      options.onChange();
    },
  });
  const { connection } = leg;
  let awaitsAnswer = false;
  let wantsRestart = false;

  const addTransceiver = (kind: Media) => connection.addTransceiver(kind, { direction: "sendrecv", streams: [stream] });

  async function offer() {
    const iceRestart = wantsRestart;
    wantsRestart = false;
    await connection.setLocalDescription(await connection.createOffer({ iceRestart }));
    awaitsAnswer = true;
    leg.sendDescription();
    leg.sendTracks();
  }

  async function takeAnswer(sdp: string) {
    if (!awaitsAnswer || isRepeatOf(sdp, connection.remoteDescription)) return;
    await leg.applyRemote({ type: "answer", sdp });
    awaitsAnswer = false;
    const lacksSound = !leg.transceiverOf("audio");
    if (lacksSound) addTransceiver("audio");
    // Queued, so that the candidates that came early go first.
    if (lacksSound || wantsRestart) leg.inTurn(() => awaitsAnswer || offer());
  }

  /** Looks for a new path. An unanswered offer may have been lost, so it goes again, and the restart follows it. */
  function restart() {
    leg.inTurn(() => {
      wantsRestart = true;
      return awaitsAnswer ? leg.sendDescription() : offer();
    });
  }

  leg.inTurn(() => {
    if (media === "video") addTransceiver("video");
    // An audio call has no picture to connect with while it rings, so an unused channel stands in.
    else if (preview) connection.createDataChannel("ring", { negotiated: true, id: 0 });
    if (!preview) addTransceiver("audio");
    return offer();
  });

  return {
    ...leg,
    restart,
    /** After a gap in the signalling. A working path is left alone. */
    recover() {
      if (connection.connectionState !== "connected") restart();
      else leg.inTurn(() => awaitsAnswer && leg.sendDescription());
    },
    receive({ description, candidate }: Signal) {
      if (candidate) leg.addCandidate(candidate);
      if (description?.type === "answer") leg.inTurn(() => takeAnswer(description.sdp));
    },
  };
}

export type CallerLeg = ReturnType<typeof openCallerLeg>;
