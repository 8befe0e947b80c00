import { AppState } from "react-native";
import { receiveCall } from "@shared/calls/incoming-call";
import { placeCall } from "@shared/calls/outgoing-call";
import type { EventOf } from "@shared/socket/events";
import { useSocket } from "../realtime/socket";
import { isInCall, useCallStore } from "./active-call";
import { otherTabs } from "./device/other-tabs";
import { rtc } from "./device/rtc";
import { presentIncoming, presentOutgoing } from "./present-call";

/**
 * The server tells each new socket of the call that its sign-in is in. After a reload or a crash nobody is at this end,
 * so the call is taken up again. It comes back muted and unseen: whoever opens the app may believe the call long over.
 */
export async function takeUpIfLost(current: EventOf<"call.current">) {
  const { callId, media, unit } = current;
  const key = "requestId" in current ? current.requestId : callId;
  const { socket } = useSocket.getState();
  if (!socket || isInCall() || (await otherTabs.mayHave(key)) || isInCall()) return;

  // No microphone opens unseen, nor after a hang-up that never reached the server.
  const unwanted = AppState.currentState === "background" || useCallStore.getState().lastKey === key;
  if (unwanted) return void socket.send({ type: "call.end", callId });

  if ("requestId" in current) {
    const request = { unitId: unit.id, requestId: key, callId, media, fresh: true, cameraOn: false };
    presentOutgoing(placeCall({ socket, rtc }, request), current);
  } else presentIncoming(receiveCall({ socket, rtc }, current, false), current);
  useCallStore.getState().call?.line.setMuted(true);
  useCallStore.setState({ takenUpKey: key });
}
