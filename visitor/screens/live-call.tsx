/** @jsxImportSource preact */
import { useEffect } from "preact/hooks";
import type { CallView } from "@shared/calls/call-view";
import type { VisitorCall } from "../calls";
import { Elapsed } from "../parts/elapsed";
import { Icon, type IconName } from "../parts/icon";
import { Note } from "../parts/note";
import { Picture, Sound } from "../parts/player";
import { texts } from "../texts";

const words = texts.call;

function statusOf({ phase, media, progress = "calling", reconnecting }: CallView) {
  if (reconnecting) return words.reconnecting;
  if (phase === "starting") return words.starting[media];
  if (phase === "ringing") return words.progress[progress];
  return phase === "connected" ? words.connected : words.connecting;
}

/** A phone that locks its screen takes the camera and the socket with it. */
function useScreenAwake() {
  useEffect(() => {
    const lock = navigator.wakeLock?.request().catch(() => undefined);
    return () => void lock?.then((held) => held?.release());
  }, []);
}

function Control({
  icon,
  label,
  look = "",
  onClick,
}: {
  icon: IconName;
  label: string;
  look?: string;
  onClick(): void;
}) {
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
      <div class="actions">
        {view.gateOpened && <Note tone="success">{words.gateOpened}</Note>}
        {view.mediaFailed && <Note tone="warning">{words.mediaFailed}</Note>}
        {view.weakLink && localVideo && <Note tone="warning">{words.weakLink}</Note>}
        {view.microphoneFault && <Note tone="warning">{words.noMicrophone}</Note>}
        {view.cameraFailed && <Note tone="warning">{words.noCamera}</Note>}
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
