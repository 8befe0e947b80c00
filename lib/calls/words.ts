import type { Call } from "@shared/calls/api";
import type { CallView } from "@shared/calls/call-view";
import { minutesAndSeconds } from "@shared/calls/length";
import type { Caller, EventOf } from "@shared/socket/events";
import { i18n } from "../i18n";

const t = i18n.getFixedT(null, "calls");

/** One line for a list or a notification. A typed name never stands alone, where it could pass for a unit's label. */
export const callerLine = ({ label, claimedName }: Caller) =>
  claimedName ? t("claimInList", { label, name: claimedName }) : label;

export const placeText = ({ unit, site }: Pick<EventOf<"call.ring">, "unit" | "site">) =>
  t("place", { unit: unit.label, site: site.name });

/** "1 min 5 s" */
export function lengthText(from: string, until: string) {
  const length = minutesAndSeconds(Date.parse(until) - Date.parse(from));
  return t(length.minutes ? "length.minutes" : "length.seconds", length);
}

export function statusText({ phase, progress, reconnecting, mediaFailed }: CallView) {
  if (mediaFailed) return t("status.mediaFailed");
  if (reconnecting) return t("status.reconnecting");
  if (phase === "connecting" || phase === "connected") return t(`status.${phase}`);
  return t(`status.${progress ?? "calling"}`);
}

export function endingText(
  { ending = "ended", answeredBy, answeredByName }: CallView,
  userId: string | undefined,
  missed: boolean,
) {
  if (missed && (ending === "timeout" || ending === "removed")) return t("missedCall");
  if (ending !== "answered_elsewhere") return t(`endings.${ending}`);
  if (answeredBy === userId) return t("endings.answeredOnOtherDevice");
  return answeredByName ? t("endings.answeredBy", { name: answeredByName }) : t("endings.answered_elsewhere");
}

export const callTitle = (call: Call) => (call.outgoing ? call.unitLabel : callerLine(call.caller));

export function outcomeText({ state, outgoing, answeredAt, answeredByName }: Call) {
  if (state === "ringing") return t("outcomes.ringing");
  if (outgoing) return t(answeredAt ? "outcomes.outgoing" : "outcomes.noAnswer");
  if (state === "missed" || state === "declined") return t(`outcomes.${state}`);
  return answeredByName ? t("outcomes.answeredBy", { name: answeredByName }) : t("outcomes.answered");
}

export const talkLength = ({ answeredAt, endedAt }: Call) =>
  answeredAt && endedAt ? lengthText(answeredAt, endedAt) : undefined;
