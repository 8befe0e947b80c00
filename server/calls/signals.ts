import type { FrameOf } from "@shared/socket/frames";
import { Refusal } from "../platform/errors";
import { hasSocket, isOver, type Call } from "./routing/call";

type Signal = FrameOf<"call.signal">;

const VIDEO_SECTION = /^[ \t]*m[ \t]*=[ \t]*video/im;
const CANDIDATE_LINE = /^[ \t]*a[ \t]*=[ \t]*candidate/im;

/** A device that is given an address to try shows its own by trying it. */
const namesAddress = ({ candidate, description }: Signal) => !!candidate || CANDIDATE_LINE.test(description?.sdp ?? "");

function checkContent({ media }: Call, fromCaller: boolean, { description, still }: Signal) {
  if (description && description.type !== (fromCaller ? "offer" : "answer")) {
    throw new Refusal("invalid", "Only the caller offers, and only the recipient answers");
  }
  if (still !== undefined && !fromCaller) throw new Refusal("forbidden", "Only the caller sends a still picture");
  if (media === "audio" && (still !== undefined || VIDEO_SECTION.test(description?.sdp ?? ""))) {
    throw new Refusal("forbidden", "This call is audio only");
  }
}

/** Where a signal goes: to the other end of its leg, now or after Answer. One for a leg that has closed goes nowhere. */
export function pathOf(call: Call | undefined, senderId: string, signal: Signal) {
  if (call && isOver(call)) return undefined;
  if (!call || !hasSocket(call, senderId)) {
    if (signal.description) throw new Refusal("not_found", "This socket has no part in that call");
    return undefined;
  }
  const fromCaller = call.callerEnd.socketId === senderId;
  checkContent(call, fromCaller, signal);

  const leg = call.legs.find(({ id }) => id === signal.legId);
  if (!leg || (!fromCaller && leg.socketId !== senderId)) return undefined;
  const keptApart = call.state === "ringing" && !leg.preview;
  return {
    socketId: (fromCaller ? leg : call.callerEnd).socketId,
    fromCaller,
    afterAnswer: keptApart && (!fromCaller || namesAddress(signal)),
  };
}
