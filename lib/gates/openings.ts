import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { isDoubleTap } from "@shared/double-tap";
import { SECOND } from "@shared/durations";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import type { GateResult } from "@shared/socket/events";
import { i18n, translateMessage } from "../i18n";
import { isOnline } from "../network/online";
import { onServerEvent, sendFrame, useSocket } from "../realtime/socket";
import { onSignOut } from "../session/store";

const SHOWN_FOR_MS = { ok: 4 * SECOND, fail: 15 * SECOND, timeout: 15 * SECOND };

export interface Opening {
  state: "opening" | GateResult;
  words: string;
  pressedAt: number;
}

/** The latest press of each access point, while it is under way and for a moment after. */
export const useOpenings = create<Record<string, Opening | undefined>>(() => ({}));

const timers = new Map<string, ReturnType<typeof setTimeout>>();

function show(accessPointId: string, opening: Opening, forMs: number, then: () => void) {
  clearTimeout(timers.get(accessPointId));
  timers.set(accessPointId, setTimeout(then, forMs));
  useOpenings.setState({ [accessPointId]: opening });
}

function conclude(accessPointId: string, state: GateResult, words: string = i18n.t(`gates:opening.${state}`)) {
  const before = useOpenings.getState()[accessPointId];
  if (!before || before.state === state) return;
  show(accessPointId, { ...before, state, words }, SHOWN_FOR_MS[state], () =>
    useOpenings.setState({ [accessPointId]: undefined }),
  );
  AccessibilityInfo.announceForAccessibility(words);
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(state === "ok" ? Success : Error);
}

/** Sends the press now, or not at all. */
export function openGate(accessPointId: string) {
  const before = useOpenings.getState()[accessPointId];
  if (before?.state === "opening" || isDoubleTap(before?.pressedAt)) return;
  const opening = { state: "opening", words: i18n.t("gates:opening.opening"), pressedAt: Date.now() } as const;
  show(accessPointId, opening, GATE_TIMEOUT_MS, () => conclude(accessPointId, "timeout"));
  if (!isOnline() || !sendFrame({ type: "gate.open", accessPointId })) return conclude(accessPointId, "fail");
  // If the socket only looks open, this closes it, and the server refuses a press that arrives with that close.
  useSocket.getState().socket?.reconnectNow();
}

onServerEvent("gate.result", ({ accessPointId, result }) => conclude(accessPointId, result));

onServerEvent("error", ({ accessPointId, message }) => {
  if (accessPointId) conclude(accessPointId, "fail", translateMessage(message));
});

onSignOut(() => {
  timers.forEach((timer) => clearTimeout(timer));
  useOpenings.setState({}, true);
});
