import type { Ending, MicrophoneFault } from "@shared/calls/call-view";
import type { CallProgress, GateResult } from "@shared/socket/events";

/** Every word of the visitor page. */
export const texts = {
  language: "en",
  title: "Intercom",
  needsScripts: "Turn on JavaScript to call.",
  offline: "No connection. Trying again…",
  back: "Back",
  otherUnits: "Or try",
  tryAgain: "Try again",
  unreachable: "Check your connection and try again.",

  deadLink: {
    title: "This link is no longer valid",
    hint: "Ask your host for a new link, or scan the code at the entrance.",
  },
  unavailable: "The intercom is not available",

  directory: {
    title: "Who are you visiting?",
    hotelTitle: "Who would you like to call?",
    search: "Search",
    searchHint: "Search by number or name",
    empty: "There is nobody to call here yet.",
    noMatch: "Nothing matches. Check the spelling, or type less.",
    more: "Search to find the rest.",
    searching: "Searching…",
  },

  unit: {
    name: "Your name (optional)",
    call: "Call",
    hint: { video: "They will see you while it rings.", audio: "A voice call. Your camera stays off." },
    notSecure: "Calls need a secure (https) address, and this page has none. Please tell your host.",
  },

  gates: {
    invited: (name: string) => `Invitation for ${name}`,
    open: (name: string) => `Open ${name}`,
    opening: "Opening…",
    offline: "This gate is offline",
    closedUntil: (when: string) => `Unavailable now. Your invitation next works on ${when}, local time.`,
    closed: "These buttons are unavailable. Call your host instead.",
    results: {
      ok: "Opened",
      fail: "Gate could not be opened",
      timeout: "Gate did not respond",
    } satisfies Record<GateResult, string>,
  },

  call: {
    starting: { video: "Allow the microphone and camera", audio: "Allow the microphone" },
    progress: {
      calling: "Calling",
      next: "Trying the next person",
      holding: "Line busy, please hold",
    } satisfies Record<CallProgress, string>,
    connecting: "Connecting",
    connected: "Connected",
    reconnecting: "Reconnecting",
    mediaFailed: "They answered, but sound is not getting through.",
    weakLink: "Weak connection. Your picture is paused.",
    noMicrophone: "They cannot hear you. Check the microphone, then reload this page.",
    noCamera: "No camera. They will only hear you.",
    gateOpened: "The gate was opened for you",
    playSound: "Tap to hear",
    mute: "Mute",
    unmute: "Unmute",
    cameraOff: "Stop video",
    cameraOn: "Start video",
    hangUp: "Hang up",
  },

  ended: {
    title: "Call ended",
    titles: {
      no_answer: "No answer",
      moved: "The call is in your other tab",
      media_failed: "Sound could not get through",
      cut_off: "The call was cut off",
      offline: "No connection",
      refused: "The call could not be placed",
      no_microphone: "The microphone is needed",
    } as Partial<Record<Ending, string>>,
    otherNetwork: "Switch between Wi-Fi and mobile data, then call again.",
    microphone: {
      refused: "Tap the icon beside this page’s address, allow the microphone, then call again.",
      missing: "No microphone was found on this device.",
      busy: "Another app is using it. Close that app, then call again.",
      unsupported: "This browser cannot make calls. Open the link in Safari or Chrome.",
    } satisfies Record<MicrophoneFault, string>,
    again: "Call again",
    done: "Done",
  },
};
