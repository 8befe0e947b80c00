import { openLeg, type LegOptions, type Signal } from "./leg";
import { carriesSound, isRepeatOf, withCallerAsDtlsClient } from "./sdp";

interface RecipientLegOptions extends LegOptions {
  stream: MediaStream;
  /** Whether this leg may connect before Answer. */
  preview: boolean;
  isAnswered(): boolean;
}

/** The recipient's end of a leg. It answers offers, and holds back until Answer those that must wait for it. */
export function openRecipientLeg({ stream, preview, isAnswered, ...options }: RecipientLegOptions) {
  const leg = openLeg(options);
  const { connection } = leg;
  let heldOffer: string | undefined;

  function mustHold(offer: string) {
    if (isAnswered()) return false;
    if (!preview) return true;
    // Another maker's caller may offer picture and sound together, and holding that would cost the preview.
    return carriesSound(offer) && (connection.remoteDescription !== null || options.rtc.soundOpensMicrophone);
  }

  async function answerHeldOffer() {
    const offer = heldOffer;
    if (offer === undefined || mustHold(offer)) return;
    heldOffer = undefined;
    await leg.applyRemote({ type: "offer", sdp: withCallerAsDtlsClient(offer) });
    for (const transceiver of connection.getTransceivers()) {
      if (transceiver.direction !== "recvonly") continue;
      transceiver.direction = "sendrecv";
      transceiver.sender.setStreams?.(stream);
    }
    await connection.setLocalDescription(await connection.createAnswer());
    leg.sendDescription();
    leg.sendTracks();
  }

  function takeOffer(sdp: string) {
    if (isRepeatOf(sdp, connection.remoteDescription)) return leg.sendDescription();
    heldOffer = sdp;
    return answerHeldOffer();
  }

  return {
    ...leg,
    release: () => leg.inTurn(answerHeldOffer),
    receive({ description, candidate }: Signal) {
      if (candidate) leg.addCandidate(candidate);
      if (description?.type === "offer") leg.inTurn(() => takeOffer(description.sdp));
    },
  };
}

export type RecipientLeg = ReturnType<typeof openRecipientLeg>;
