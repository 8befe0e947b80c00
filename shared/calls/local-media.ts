import type { StoreApi } from "zustand/vanilla";
import type { CallView } from "./call-view";
import { createDevices } from "./devices";
import type { Rtc } from "./rtc";

/** This side's microphone and camera, as the switches of the call screen have them. */
export function createLocalMedia(rtc: Rtc, view: StoreApi<CallView>, onTracks: () => void) {
  // A headset is unplugged, or a phone takes the devices from a page that was left for a moment.
  const devices = createDevices(rtc, (kind) => void (kind === "audio" ? openMicrophone() : openCamera()));
  const { tracks } = devices;
  let started = false;
  let shown: MediaStreamTrack | undefined;

  const isOver = () => view.getState().phase === "ended";
  const wantsCamera = () => started && !isOver() && view.getState().cameraOn;

  function publish() {
    const { muted, localVideo } = view.getState();
    if (tracks.audio) tracks.audio.enabled = !muted;
    if (shown !== tracks.video) {
      shown = tracks.video;
      view.setState({ localVideo: shown && rtc.createStream([shown]) });
      if (localVideo) rtc.releaseStream?.(localVideo);
    }
    onTracks();
  }

  function settleCamera() {
    if (wantsCamera()) view.setState({ cameraOn: Boolean(tracks.video), cameraFailed: !tracks.video });
    publish();
  }

  async function openMicrophone() {
    if (!started || isOver()) return;
    const fault = tracks.audio ? undefined : await devices.open("audio");
    if (isOver()) return;
    publish();
    view.setState({ microphoneFault: tracks.audio ? undefined : fault });
  }

  async function openCamera() {
    if (wantsCamera() && !tracks.video) await devices.open("video");
    settleCamera();
  }

  return {
    tracks,

    /** One question for both devices. It is all or nothing in a browser, so the microphone is then tried alone. */
    async openTogether() {
      started = true;
      if (wantsCamera()) await devices.open("audio", "video");
      await openMicrophone();
      settleCamera();
    },

    /** A camera is slow to start, and the sound does not wait for it. */
    async openSoundFirst() {
      started = true;
      await openMicrophone();
      await openCamera();
    },

    close() {
      devices.close("audio", "video");
      publish();
    },

    actions: {
      setMuted(muted: boolean) {
        view.setState({ muted });
        publish();
      },
      /** Before Answer this only moves the switch. */
      setCamera(on: boolean) {
        view.setState({ cameraOn: on && view.getState().media === "video", cameraFailed: false });
        if (!on) devices.close("video");
        void openCamera();
      },
      /** After a `microphoneFault` in an answered call. */
      retryMicrophone: () => void openMicrophone(),
    },
  };
}
