import { createStore } from "zustand/vanilla";
import { MINUTE } from "../durations";
import type { ServerEvent } from "../socket/events";
import type { ClientFrame } from "../socket/frames";
import { systemTimers, type Cancel } from "../timers";
import type { CallView, Ending } from "./call-view";
import type { Leg, Tracks } from "./leg";
import { createLinkHealth } from "./link-health";
import { createLocalMedia } from "./local-media";
import { watchMedia } from "./media-watch";
import type { CallPlatform, TrackKind } from "./rtc";

interface Side {
  legs(): Leg[];
  /** The leg whose other end is shown and heard. */
  mainLeg(): Leg | undefined;
  onEvent(event: ServerEvent): void;
  /** Tells the server that a new socket is this side of the call. */
  rejoin(): void;
  /** The sound has been missing for a while. */
  onSilence?(): void;
}

const streamFields = { audio: "remoteAudio", video: "remoteVideo" } as const;

/** What outgoing and incoming calls share. It owns every device, timer and listener, and `finish` frees them all. */
export function createSession(
  { socket, rtc, timers = systemTimers }: CallPlatform,
  initial: Pick<CallView, "phase" | "media" | "cameraOn" | "callId">,
  side: Side,
) {
  const view = createStore<CallView>(() => ({
    ...initial,
    pictureLive: false,
    muted: false,
    cameraFailed: false,
    reconnecting: false,
    mediaFailed: false,
    weakLink: false,
    gateOpened: false,
  }));
  const stream = rtc.createStream([]);
  const cleanUps = new Set<Cancel>();
  const remoteTracks: Tracks = {};
  const troubles = { socket: false, peer: false, sound: false };
  const judge = createLinkHealth();
  let answered = false;

  const isOver = () => view.getState().phase === "ended";
  const sendTracks = () => side.legs().forEach((leg) => leg.sendTracks());
  const local = createLocalMedia(rtc, view, sendTracks);

  function update(change: Partial<CallView>) {
    const now = view.getState();
    const differs = Object.entries(change).some(([field, value]) => now[field as keyof CallView] !== value);
    if (differs && !isOver()) view.setState(change);
  }

  function noteTrouble(change: Partial<typeof troubles>) {
    update({ reconnecting: Object.values(Object.assign(troubles, change)).includes(true) });
  }

  function showRemote(kind: TrackKind) {
    const leg = side.mainLeg();
    // A phone learns of a track from the other side's description. A stream made before that stays empty for good.
    const track = leg?.connection.remoteDescription ? leg.transceiverOf(kind)?.receiver.track : undefined;
    // A phone plays what it receives unasked, and a caller may not be heard before Answer.
    if (track && kind === "audio") track.enabled = answered;
    if (track === remoteTracks[kind]) return;
    remoteTracks[kind] = track;
    const previous = view.getState()[streamFields[kind]];
    view.setState({ [streamFields[kind]]: track && rtc.createStream([track]) });
    if (previous) rtc.releaseStream?.(previous);
  }

  const watch = watchMedia(
    timers,
    () => side.mainLeg()?.connection,
    (sample) => {
      const { pictureLive, weakLink, stalled, needsRestart, failed, hopeless } = judge(sample, answered);
      const before = view.getState();
      if (answered && sample.sound && !before.connectedAt) update({ phase: "connected", connectedAt: Date.now() });
      const connected = view.getState().phase === "connected";
      update({ pictureLive, weakLink, mediaFailed: failed && !connected });
      noteTrouble({ sound: stalled && connected });
      if (weakLink !== before.weakLink) sendTracks();
      if (hopeless) hangUp(connected ? "cut_off" : "media_failed");
      else if (needsRestart) side.onSilence?.();
      return answered ? connected : pictureLive;
    },
  );

  function onLegChange() {
    showRemote("audio");
    showRemote("video");
    if (side.mainLeg()) watch.expect();
  }

  function finish(ending: Ending, details?: Partial<CallView>) {
    if (isOver()) return;
    const cleared = { still: undefined, remoteAudio: undefined, remoteVideo: undefined };
    const { remoteAudio, remoteVideo } = view.getState();
    update({ phase: "ended", ending, pictureLive: false, reconnecting: false, ...cleared, ...details });
    cleanUps.forEach((cleanUp) => cleanUp());
    watch.stop();
    for (const used of [stream, remoteAudio, remoteVideo]) if (used) rtc.releaseStream?.(used);
    side.legs().forEach((leg) => leg.close());
    local.close();
  }

  /** Listens a little beyond the end of the call, until `settles` returns true. */
  function linger(settles: (event: ServerEvent) => boolean) {
    const stopListening = socket.listen((event) => settles(event) && stop());
    const cancelTimer = timers.after(MINUTE, stopListening);
    function stop() {
      stopListening();
      cancelTimer();
    }
  }

  /** Ends the call here at once, and tells the server as soon as it can be told. */
  function leave(ending: Ending, frame: ClientFrame) {
    if (isOver()) return;
    if (!socket.send(frame)) {
      linger((event) => {
        if (event.type !== "ready") return false;
        side.rejoin();
        return socket.send(frame);
      });
    }
    finish(ending);
  }

  function hangUp(ending: Ending) {
    const { callId } = view.getState();
    if (callId) leave(ending, { type: "call.end", callId });
    else finish(ending);
  }

  cleanUps.add(
    socket.listen((event) => {
      if (isOver()) return;
      const isOurs = "callId" in event && event.callId === view.getState().callId;
      if (isOurs && event.type === "call.peer") noteTrouble({ peer: !event.connected });
      // Whatever the other side sends shows that it is back, even if this side missed being told.
      if (isOurs && event.type === "call.signal") noteTrouble({ peer: false });
      if (isOurs && event.type === "call.gateOpened") update({ gateOpened: true });
      if (event.type === "ready") side.rejoin();
      else side.onEvent(event);
    }),
  );
  cleanUps.add(
    socket.status.subscribe((status) => {
      if (status === "stopped") finish("ended");
      else noteTrouble({ socket: status !== "online", peer: false });
    }),
  );

  return {
    view,
    local,
    update,
    isOver,
    isAnswered: () => answered,
    finish,
    linger,
    leave,
    hangUp,
    onLegChange,

    /** The server has confirmed the answer: from now on sound may flow, and must. */
    markAnswered() {
      if (answered) return;
      answered = true;
      sendTracks();
      onLegChange();
      watch.expect();
      update({ phase: "connecting", progress: undefined });
    },

    /** What every leg of this call is opened with. */
    legBasics: {
      socket,
      rtc,
      stream,
      onChange: onLegChange,
      outgoing: (): Tracks => ({
        audio: answered ? local.tracks.audio : undefined,
        video: view.getState().weakLink ? undefined : local.tracks.video,
      }),
    },

    /** A timer that dies with the call. */
    after(delayMs: number, callback: () => unknown): Cancel {
      const cancelTimer = timers.after(delayMs, () => {
        cancel();
        return callback();
      });
      function cancel() {
        cancelTimer();
        cleanUps.delete(cancel);
      }
      cleanUps.add(cancel);
      return cancel;
    },
    onFinish: (cleanUp: Cancel) => void cleanUps.add(cleanUp),
  };
}
