import { closeCallScreen, type ActiveCall } from "./active-call";
import { useShortcut } from "./device/shortcuts";

/** The letters that work a call, with Alt. */
export const callKeys = { answer: "A", end: "X", mute: "M", gate: "G" } as const;

/** Each key acts on the call as it stands. The screen may be a step behind, and a fast hand does not wait for it. */
export function useCallKeys(call: ActiveCall) {
  const now = call.line.view.getState;
  const ring = () => (call.direction === "incoming" && now().phase === "ringing" ? call.line : undefined);

  useShortcut(callKeys.answer, () => ring()?.answer());
  useShortcut(callKeys.mute, () => {
    if (!ring() && !now().ending) call.line.setMuted(!now().muted);
  });
  useShortcut(callKeys.end, () => {
    const ringing = ring();
    if (ringing) ringing.decline();
    else if (now().ending) closeCallScreen();
    else call.line.hangUp();
  });
}
