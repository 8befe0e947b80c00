import { randomUUID } from "expo-crypto";
import { isManager, refusalOf } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import type { Problem } from "@shared/api/errors";
import { placeCall } from "@shared/calls/outgoing-call";
import { mediaFor } from "@shared/sites/types";
import { confirm } from "../feedback/confirm";
import { showToast } from "../feedback/toast";
import { i18n, translateMessage } from "../i18n";
import { navigationRef } from "../navigation";
import { useSocket } from "../realtime/socket";
import { useRingPreferences } from "../ringing/preferences";
import { isInCall, type DialledUnit } from "./active-call";
import { rtc } from "./device/rtc";
import { presentOutgoing } from "./present-call";

async function offerUpgrade(standing: Standing, { message }: Problem) {
  const wantsPlans = await confirm({
    title: i18n.t("upgrade.title"),
    message: i18n.t(isManager(standing) ? "upgrade.manager" : "upgrade.member", { reason: translateMessage(message) }),
    action: i18n.t("upgrade.action"),
  });
  if (wantsPlans) navigationRef.navigate("Subscription");
}

/** Calls a unit of a site. The call screen takes it from there, the server's refusals included. */
export function callUnit(standing: Standing, unit: DialledUnit) {
  const { socket } = useSocket.getState();
  if (!socket) return;
  if (isInCall()) return showToast(i18n.t("calls:alreadyInCall"), "primary");
  // Anyone who may call at all may call a service unit, so this asks about the plan alone.
  const refusal = refusalOf(standing, "call.place", { unit: { id: unit.id, kind: "serviceUnit" } });
  if (refusal?.code === "upgrade_required") return void offerUpgrade(standing, refusal);

  const { site } = standing;
  // A page that is not on HTTPS makes no UUIDs. It has no microphone either, so its call ends before it needs one.
  const requestId = globalThis.isSecureContext === false ? "" : randomUUID();
  const { cameraOn } = useRingPreferences.getState();
  const line = placeCall({ socket, rtc }, { unitId: unit.id, requestId, media: mediaFor(site.type), cameraOn });
  presentOutgoing(line, { requestId, site, unit });
}
