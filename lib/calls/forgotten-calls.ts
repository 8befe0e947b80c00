import type { IncomingCall } from "@shared/calls/incoming-call";
import type { EventOf } from "@shared/socket/events";
import { sendFrame } from "../realtime/socket";
import { currentSession } from "../session/store";
import { otherTabs } from "./device/other-tabs";

const known = new Set<string>();

export function rememberUntilOver({ ring: { callId }, view }: IncomingCall) {
  known.add(callId);
  const withdraw = otherTabs.announce(callId);
  const unsubscribe = view.subscribe(({ phase }) => {
    if (phase !== "ended") return;
    unsubscribe();
    known.delete(callId);
    withdraw();
  });
}

/**
 * The server tells each new socket of the call that its owner is in. After a crash, or a hang-up that got lost, nobody
 * is at this end of it, and the person would stay busy. The server takes `call.end` only from the device that answered.
 */
export async function endIfForgotten({ callId, state, legId, answeredBy }: EventOf<"call.state">) {
  const isMine = state === "answered" && legId !== undefined && answeredBy === currentSession()?.userId;
  if (isMine && !known.has(callId) && !(await otherTabs.mayHave(callId))) sendFrame({ type: "call.end", callId });
}
