import { callsApi } from "@shared/calls/api";
import type { PushMessage } from "@shared/push/message";
import type { EventOf } from "@shared/socket/events";
import { request } from "../api/request";
import { callerLine } from "../calls/words";
import { reportError } from "../crash-reports";
import { i18n } from "../i18n";
import { refreshTopics } from "../queries/client";
import { onServerEvent, reconnectNow } from "../realtime/socket";
import { isInView } from "../ringing/attention";
import { receiveTestRing, TEST_CALL_ID } from "../ringing/test-ring";
import { onSignOut } from "../session/store";
import { devicePush } from "./device-push";
import { localPush } from "./local-push";
import { notifications } from "./notifications";

/** A push never rings by itself, since it may be late. It wakes the socket, where the server repeats a live ring. */
function receive(message: PushMessage) {
  if (message.id === TEST_CALL_ID) return receiveTestRing(message);
  if (message.kind === "call.ring" && Date.parse(message.expiresAt) > Date.now()) return reconnectNow();
  if (message.kind !== "alert") notifications.clearRing(message.id).catch(reportError);
  void refreshTopics(message.kind === "alert" ? "alerts" : "calls");
}

const notify = (notice: Omit<PushMessage, "expiresAt">) =>
  notifications.show({ ...notice, expiresAt: new Date().toISOString() }).catch(reportError);

async function notifyIfMissed({ callId, state, requestId }: EventOf<"call.state">) {
  const isOwnCall = requestId !== undefined;
  if (isOwnCall || isInView() || (state !== "missed" && state !== "declined")) return;
  const call = await request(callsApi.read, { params: { id: callId } }).catch(() => undefined);
  const title = call ? i18n.t("calls:missedNotice", { caller: callerLine(call.caller) }) : i18n.t("calls:missedCall");
  await notify({ kind: "call.missed", id: callId, title, body: call?.unitLabel ?? "" });
}

export function listenForPushes() {
  devicePush.onMessage(receive);
  localPush.onMessage(receive);
  onServerEvent("call.state", notifyIfMissed);
  onServerEvent("alert", ({ alert: { id, title, body } }) => isInView() || notify({ kind: "alert", id, title, body }));
  onSignOut(notifications.clearAll);
}
