/** @jsxImportSource preact */
import { useEffect } from "preact/hooks";
import { browserRingback } from "@shared/calls/browser-ringback";
import type { CallView } from "@shared/calls/call-view";
import type { VisitorCall } from "../calls";
import { Elapsed } from "../parts/elapsed";
import { Icon, type IconName } from "../parts/icon";
import { Note } from "../parts/note";
import { Picture, Sound } from "../parts/player";
import { texts } from "../texts";

const words = texts.call;
const OPENED_BUZZ_MS = 400;

function statusOf({ phase, media, progress, reconnecting }: CallView) {
  if (reconnecting) return words.reconnecting;
  if (progress) return words.progress[progress];
  if (phase === "starting") return words.starting[media];
  return phase === "connected" ? words.connected : words.connecting;
}

/** A phone that locks its screen takes the camera and the socket with it. */
function useScreenAwake() {
  useEffect(() => {
    const lock = navigator.wakeLock?.request().catch(() => undefined);
    return () => void lock?.then((held) => held?.release());
  }, []);
}

/** A visitor with a parcel in one hand may not be looking, and a gate's lock is open for only a moment. */
function GateOpened() {
  useEffect(() => void navigator.vibrate?.(OPENED_BUZZ_MS), []);
  return (
    <p class="note opened" role="alert">
      <Icon name="unlock" />
      {words.gateOpened}
    </p>
  );
}

interface ControlProps {
  icon: IconName;
  label: string;
  look?: string;
  onClick(): void;
}

function Control({ icon, label, look = "", onClick }: ControlProps) {
  return (
    <button class={`control ${look}`} onClick={onClick}>
      <span>
        <Icon name={icon} />
      </span>
      {label}
    </button>
  );
}

export function LiveCall({ call, view }: { call: VisitorCall; view: CallView }) {
  const { muted, cameraOn, localVideo, remoteVideo, remoteAudio, connectedAt } = view;
  useScreenAwake();
  useEffect(() => (view.phase === "ringing" ? browserRingback() : undefined), [view.phase]);

  return (
    <main class={`page call ${view.phase} ${view.pictureLive ? "pictured" : ""}`}>
      {remoteVideo && <Picture stream={remoteVideo} place="remote" />}
      {localVideo && <Picture stream={localVideo} place="self" />}
      <div class="hero">
        <div class="avatar">
          <Icon name="door" />
        </div>
        <h1>{call.unit.label}</h1>
        <p role="status">{statusOf(view)}</p>
        {connectedAt && <Elapsed since={connectedAt} />}
      </div>
      <div class="actions pinned">
        {view.gateOpened && <GateOpened />}
        {view.mediaFailed && !view.gateOpened && <Note>{words.mediaFailed}</Note>}
        {view.weakLink && localVideo && <Note>{words.weakLink}</Note>}
        {view.microphoneFault && <Note>{words.noMicrophone}</Note>}
        {view.cameraFailed && <Note>{words.noCamera}</Note>}
        {remoteAudio && <Sound stream={remoteAudio} />}
        <div class="controls">
          <Control
            icon={muted ? "microphoneOff" : "microphone"}
            label={muted ? words.unmute : words.mute}
            look={muted ? "off" : ""}
            onClick={() => call.setMuted(!muted)}
          />
          {view.media === "video" && (
            <Control
              icon={cameraOn ? "camera" : "cameraOff"}
              label={cameraOn ? words.cameraOff : words.cameraOn}
              look={cameraOn ? "" : "off"}
              onClick={() => call.setCamera(!cameraOn)}
            />
          )}
          <Control icon="phone" label={words.hangUp} look="end" onClick={call.hangUp} />
        </div>
      </div>
    </main>
  );
}
