import { create } from "zustand";
import { SECOND } from "@shared/durations";
import type { PushMessage } from "@shared/push/message";
import type { Cancel } from "@shared/timers";
import { isInCall } from "../calls/active-call";
import { showToast } from "../feedback/toast";
import { i18n } from "../i18n";
import { localPush } from "../push/local-push";
import { ringDevice } from "./ring-device";

export const TEST_CALL_ID = "test";
const TEST_RING_MS = 15 * SECOND;
const LATE_AFTER_MS = 2 * SECOND;

/** `stop` is set while a test waits or rings; `endsAt`, only while it rings. */
export const useTestRing = create<{ stop?: Cancel; endsAt?: number }>(() => ({}));

export function stopTestRing() {
  useTestRing.getState().stop?.();
  useTestRing.setState({}, true);
}

/** Has the local push service deliver a made-up incoming call. */
export function sendTestRing(delayMs = 0) {
  stopTestRing();
  const message: PushMessage = {
    kind: "call.ring",
    id: TEST_CALL_ID,
    title: i18n.t("ringing:test.caller"),
    body: i18n.t("ringing:test.place"),
    expiresAt: new Date(Date.now() + delayMs + LATE_AFTER_MS).toISOString(),
  };
  const timer = setTimeout(() => localPush.deliver(message), delayMs);
  useTestRing.setState({ stop: () => clearTimeout(timer) });
}

export function receiveTestRing(message: PushMessage) {
  stopTestRing();
  if (isInCall()) return;
  // A suspended app runs its timers only when it is opened again.
  if (Date.parse(message.expiresAt) < Date.now()) return showToast(i18n.t("ringing:test.late"), "danger");
  const silence = ringDevice(message, TEST_RING_MS);
  const timer = setTimeout(stopTestRing, TEST_RING_MS);
  function stop() {
    clearTimeout(timer);
    silence();
  }
  useTestRing.setState({ stop, endsAt: Date.now() + TEST_RING_MS });
}
