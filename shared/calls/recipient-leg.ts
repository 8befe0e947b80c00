import { openLeg, type LegOptions, type Signal } from "./leg";
import { carriesSound, isRepeatOf, withCallerAsDtlsClient } from "./sdp";

interface RecipientLegOptions extends LegOptions {
  stream: MediaStream;
  /** Whether this leg may connect before Answer. */
  preview: boolean;
  isAnswered(): boolean;
}

/** The recipient's end of a leg. It answers offers, and holds back until Answer those that must wait for it. */
export function openRecipientLeg({ stream, preview, isAnswered, configuration, ...options }: RecipientLegOptions) {
  // The pool has the relay allocated while the offer is still on its way.
  const leg = openLeg({ ...options, configuration: { ...configuration, iceCandidatePoolSize: preview ? 1 : 0 } });
  const { connection } = leg;
  let heldOffer: string | undefined;
  let heldAnswer: string | undefined;

  const mayRead = (offer: string) =>
    isAnswered() || (preview && !(carriesSound(offer) && options.rtc.soundOpensMicrophone));

  // Another maker's caller may offer picture and sound together, and holding that would cost the preview.
  const maySend = (answer: string) => isAnswered() || !carriesSound(answer) || !connection.localDescription;

  async function draftAnswer(offer: string) {
    await leg.applyRemote({ type: "offer", sdp: withCallerAsDtlsClient(offer) });
    for (const transceiver of connection.getTransceivers()) {
      if (transceiver.direction !== "recvonly") continue;
      transceiver.direction = "sendrecv";
      transceiver.sender.setStreams?.(stream);
    }
    return (await connection.createAnswer()).sdp;
  }

  function sendHeldAnswer() {
    const sdp = heldAnswer;
    if (sdp === undefined || !maySend(sdp)) return;
    heldAnswer = undefined;
    leg.signal({ description: { type: "answer", sdp } });
    return sdp;
  }

  async function applyAnswer(sdp: string) {
    // libwebrtc drops its pool at a final answer, but takes from it at a provisional one, which Firefox refuses.
    if (!connection.localDescription) await connection.setLocalDescription({ type: "pranswer", sdp }).catch(() => {});
    await connection.setLocalDescription({ type: "answer", sdp });
    leg.sendTracks();
  }

  /** Goes as far with what is held as is allowed at this moment. */
  async function proceed() {
    const offer = heldOffer;
    if (offer !== undefined && mayRead(offer)) {
      heldOffer = undefined;
      heldAnswer = await draftAnswer(offer);
    }
    const sent = sendHeldAnswer();
    if (sent) await applyAnswer(sent);
  }

  function takeOffer(sdp: string) {
    if (isRepeatOf(sdp, connection.remoteDescription)) return leg.sendDescription();
    [heldOffer, heldAnswer] = [sdp, undefined];
    return proceed();
  }

  return {
    ...leg,
    /** On Answer. What was drafted during the ring leaves at once, before the screen has drawn again. */
    release() {
      const sent = sendHeldAnswer();
      leg.inTurn(() => (sent ? applyAnswer(sent) : proceed()));
    },
    receive({ description, candidate }: Signal) {
      if (candidate) leg.addCandidate(candidate);
      if (description?.type === "offer") leg.inTurn(() => takeOffer(description.sdp));
    },
  };
}

export type RecipientLeg = ReturnType<typeof openRecipientLeg>;
