import { SECOND } from "../durations";
import type { Media } from "../sites/types";
import type { EventOf, ServerEvent } from "../socket/events";
import type { Cancel } from "../timers";
import { openCallerLeg, type CallerLeg } from "./caller-leg";
import type { CallPlatform } from "./rtc";
import { createSession } from "./session";

export interface CallRequest {
  unitId: string;
  /** A random UUID. Whoever keeps it can take the call up again. */
  requestId: string;
  /** Decides whether the camera is asked for. */
  media: Media;
  callerName?: string;
  /** Takes up a call whose peer connections were lost, as in a reload. */
  fresh?: boolean;
  /** With `fresh`: lets the call be ended before the server has named it again. */
  callId?: string;
  cameraOn?: boolean;
}

const OFFLINE_LIMIT_MS = 20 * SECOND;
const STILL_INTERVAL_MS = 2 * SECOND;

/** Opens the microphone and calls a unit. Nobody is rung unless the microphone opens. */
export function placeCall(platform: CallPlatform, { media, cameraOn = true, callId, ...request }: CallRequest) {
  const { socket, rtc } = platform;
  const legs = new Map<string, CallerLeg>();
  let answeredLegId: string | undefined;
  let placed = false;
  let still: string | undefined;
  let cancelOfflineLimit: Cancel | undefined;

  const answeredLeg = () => (answeredLegId ? legs.get(answeredLegId) : undefined);
  const session = createSession(
    platform,
    { phase: "starting", callId, media, cameraOn: cameraOn && media === "video" },
    {
      legs: () => [...legs.values()],
      mainLeg: answeredLeg,
      onEvent,
      rejoin: start,
      onSilence,
    },
  );
  const { view } = session;

  function closeLeg(legId: string) {
    const leg = legs.get(legId);
    legs.delete(legId);
    session.onLegChange();
    leg?.close();
  }

  /** Before any sound has come, the other side may only be waiting at its microphone's prompt. */
  function onSilence() {
    if (view.getState().phase === "connected") answeredLeg()?.restart();
    else answeredLeg()?.recover();
  }

  function sendStill(leg: CallerLeg) {
    if (still && !session.isAnswered() && leg.connection.connectionState !== "connected") leg.signal({ still });
  }

  /** A camera's first frames are dark, and some legs never get more than stills, so they keep coming. */
  async function keepTakingStills() {
    const { localVideo, media: agreedMedia } = view.getState();
    if (session.isAnswered() || agreedMedia !== "video" || !rtc.takeStill) return;
    still = localVideo && (await rtc.takeStill(localVideo).catch(() => undefined));
    if (session.isOver()) return;
    legs.forEach(sendStill);
    session.after(STILL_INTERVAL_MS, keepTakingStills);
  }

  function onLeg({ callId, legId, open, iceServers, preview = true, restart }: EventOf<"call.leg">) {
    if (!open) return closeLeg(legId);
    const known = legs.get(legId);
    // Named again, a leg has had one of its sockets replaced, and signals may have been lost.
    if (known) return restart ? known.restart() : known.recover();
    const leg = openCallerLeg({
      ...session.legBasics,
      callId,
      legId,
      configuration: { iceServers },
      media: view.getState().media,
      preview: preview && !session.isAnswered(),
    });
    legs.set(legId, leg);
    sendStill(leg);
  }

  function onState({ callId, state, media: agreedMedia, progress, legId }: EventOf<"call.state">) {
    request.fresh = undefined;
    session.update({ callId, media: agreedMedia });
    if (agreedMedia === "audio") session.local.actions.setCamera(false);
    if (state === "ringing") return session.update({ phase: "ringing", progress: progress ?? "calling" });
    if (state !== "answered") return session.finish(state === "ended" ? "ended" : "no_answer");
    answeredLegId = legId;
    for (const other of [...legs.keys()]) if (other !== legId) closeLeg(other);
    session.markAnswered();
  }

  const isOurState = (event: ServerEvent): event is EventOf<"call.state"> =>
    event.type === "call.state" && event.requestId === request.requestId;

  function onEvent(event: ServerEvent) {
    const { callId } = view.getState();
    if (isOurState(event)) onState(event);
    else if (event.type === "call.leg" && event.callId === callId) onLeg(event);
    else if (event.type === "call.signal" && event.callId === callId) legs.get(event.legId)?.receive(event);
    else if (event.type === "call.moved" && event.callId === callId) session.finish("moved");
    else if (event.type === "error" && event.requestId === request.requestId && !session.isAnswered()) {
      // The socket renews its token by itself, and the call is then sent again.
      if (event.code !== "unauthenticated") session.finish("refused", { problem: event });
    }
  }

  function start() {
    return placed && socket.send({ type: "call.start", ...request });
  }

  /** An answered call outlives its socket; one that is not has nothing else to go on. */
  function limitTimeOffline() {
    cancelOfflineLimit?.();
    if (socket.status.getState() === "online") return;
    cancelOfflineLimit = session.after(OFFLINE_LIMIT_MS, () => session.isAnswered() || session.hangUp("offline"));
  }

  void session.local.openTogether().then(() => {
    if (session.isOver()) return;
    if (!session.local.tracks.audio) return session.hangUp("no_microphone");
    placed = true;
    session.update({ progress: "calling", reconnecting: !start() });
    session.onFinish(socket.status.subscribe(limitTimeOffline));
    limitTimeOffline();
    return keepTakingStills();
  });

  return {
    view,
    ...session.local.actions,
    hangUp() {
      // The server has yet to name the call, so it is ended when it does.
      if (placed && !session.isOver() && !view.getState().callId) {
        session.linger((event) => isOurState(event) && socket.send({ type: "call.end", callId: event.callId }));
      }
      session.hangUp("hung_up");
    },
  };
}

export type OutgoingCall = ReturnType<typeof placeCall>;
