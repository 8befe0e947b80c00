import { SECOND } from "../durations";
import type { EventOf, IceSettings, ServerEvent } from "../socket/events";
import type { Cancel } from "../timers";
import { openRecipientLeg, type RecipientLeg } from "./recipient-leg";
import type { CallPlatform } from "./rtc";
import { createSession } from "./session";

type Ring = EventOf<"call.ring">;
type AnsweredCall = Extract<EventOf<"call.current">, { legId: string }>;

// The server ends a turn. This only stops a ring that can no longer hear from it.
const TURN_GRACE_MS = 3 * SECOND;
const TAKE_UP_LIMIT_MS = 20 * SECOND;

/** Starts from a ring, or takes up a call that this device answered before it lost its peer connection. */
export function receiveCall(platform: CallPlatform, opening: Ring | AnsweredCall, cameraOn: boolean) {
  const { socket } = platform;
  const { callId, media } = opening;
  let leg: RecipientLeg | undefined;
  let tappedAnswer = opening.type === "call.current";
  let cancelWaitLimit: Cancel | undefined;

  const session = createSession(
    platform,
    { phase: tappedAnswer ? "connecting" : "ringing", callId, media, cameraOn: cameraOn && media === "video" },
    { legs: () => (leg ? [leg] : []), mainLeg: () => leg, onEvent, rejoin },
  );

  function switchToLeg(legId: string, { iceServers, iceTransportPolicy }: Partial<IceSettings>, preview: boolean) {
    if (leg?.id === legId) return;
    const previous = leg;
    leg = openRecipientLeg({
      ...session.legBasics,
      callId,
      legId,
      configuration: { iceServers, iceTransportPolicy },
      preview,
      isAnswered: () => tappedAnswer,
    });
    session.onLegChange();
    previous?.close();
  }

  const sendAnswer = () => socket.send({ type: "call.answer", callId });

  function rejoin() {
    if (leg) socket.send({ type: "call.resume", callId, legId: leg.id });
    else socket.send({ type: "call.resume", callId, legId: opening.legId, fresh: true });
  }

  function onRing(latest: Ring) {
    if (session.isAnswered()) return;
    if (latest.legId !== leg?.id) session.update({ still: undefined });
    switchToLeg(latest.legId, latest, latest.preview);
    cancelWaitLimit?.();
    cancelWaitLimit = session.after(latest.remainingMs + TURN_GRACE_MS, () =>
      tappedAnswer ? session.hangUp("offline") : session.finish("timeout"),
    );
    if (tappedAnswer) sendAnswer();
  }

  function onState(event: EventOf<"call.state">) {
    const { state, legId, answeredBy, answeredByName } = event;
    if (state === "ringing") return;
    if (state !== "answered") return session.finish("ended");
    // Either side has reloaded: the caller perhaps just as Answer was tapped.
    if (tappedAnswer && legId && event.iceServers) switchToLeg(legId, event, true);
    if (session.isAnswered() || !leg) return;
    if (tappedAnswer && legId === leg.id) {
      cancelWaitLimit?.();
      void session.local.openSoundFirst();
      session.markAnswered();
    } else session.finish("answered_elsewhere", { answeredBy, answeredByName });
  }

  function onEvent(event: ServerEvent) {
    if (!("callId" in event) || event.callId !== callId) return;
    if (event.type === "call.ring") onRing(event);
    else if (event.type === "call.state") onState(event);
    else if (event.type === "call.cancelled") {
      session.finish(event.reason, { answeredBy: event.answeredBy, answeredByName: event.answeredByName });
    } else if (event.type === "call.signal" && event.legId === leg?.id) {
      if (event.still) session.update({ still: event.still });
      leg.receive(event);
    }
  }

  if (opening.type === "call.ring") onRing(opening);
  else {
    rejoin();
    cancelWaitLimit = session.after(TAKE_UP_LIMIT_MS, () => session.hangUp("offline"));
  }

  return {
    view: session.view,
    ...session.local.actions,

    /** The microphone opens only when the server confirms that this device won the call. */
    answer() {
      if (session.view.getState().phase !== "ringing") return;
      tappedAnswer = true;
      sendAnswer();
      leg?.release();
      session.update({ phase: "connecting" });
    },
    decline(options?: { forEveryone: boolean }) {
      if (!tappedAnswer) session.leave("declined", { type: "call.decline", callId, forEveryone: options?.forEveryone });
    },
    hangUp: () => session.hangUp("hung_up"),
  };
}

export type IncomingCall = ReturnType<typeof receiveCall>;

interface Receiver {
  /** Where the camera switch stands when a call begins to ring. */
  cameraOn(): boolean;
  /** Once for each call, however often its ring is sent. */
  onCall(call: IncomingCall, ring: Ring): void;
}

export function listenForCalls(platform: CallPlatform, { cameraOn, onCall }: Receiver): Cancel {
  const live = new Set<string>();
  let turnedDown: string | undefined;

  return platform.socket.listen((event) => {
    if (event.type !== "call.ring" || live.has(event.callId)) return;
    // The refusal crossed this ring, or was lost with a socket.
    if (event.callId === turnedDown) return void platform.socket.send({ type: "call.decline", callId: turnedDown });
    const call = receiveCall(platform, event, cameraOn());
    live.add(event.callId);
    const unsubscribe = call.view.subscribe(({ phase, ending }) => {
      if (phase !== "ended") return;
      if (ending === "declined" || ending === "hung_up") turnedDown = event.callId;
      live.delete(event.callId);
      unsubscribe();
    });
    onCall(call, event);
  });
}
