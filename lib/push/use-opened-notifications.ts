import { useEffect } from "react";
import { callsApi } from "@shared/calls/api";
import type { PushMessage } from "@shared/push/message";
import { request } from "../api/request";
import { showFailure } from "../feedback/toast";
import { navigationRef } from "../navigation";
import { reconnectNow } from "../realtime/socket";
import { TEST_CALL_ID } from "../ringing/test-ring";
import { switchSite } from "../session/me";
import { devicePush } from "./device-push";
import { localPush } from "./local-push";

async function open({ kind, id }: PushMessage) {
  if (id === TEST_CALL_ID) return;
  if (kind === "alert") return navigationRef.navigate("Tabs", { screen: "Alerts" }, { pop: true });
  reconnectNow();
  const call = await request(callsApi.read, { params: { id } });
  // A call that still rings arrives on the socket. Of any other, the history tells what became.
  if (call.ringsMe) return;
  switchSite(call.siteId);
  navigationRef.navigate("CallDetail", { callId: id });
}

export function useOpenedNotifications() {
  useEffect(() => {
    const cancels = [devicePush, localPush].map((push) =>
      push.onOpen((message) => void open(message).catch(showFailure)),
    );
    return () => cancels.forEach((cancel) => cancel());
  }, []);
}
