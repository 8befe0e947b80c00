import type { CallDetail, TimelineEntry } from "@shared/calls/api";
import { i18n } from "../i18n";
import { lengthText, talkLength } from "./words";

export interface Step {
  kind: "started" | "ringing" | "answered" | "unanswered" | "skipped" | "held" | "ended";
  at: string;
  title: string;
  detail?: string;
}

const t = i18n.getFixedT(null, "calls", "timeline");

function stepOf(entry: TimelineEntry): Step {
  const { at } = entry;
  const length = entry.kind !== "skipped" && entry.until ? lengthText(at, entry.until) : undefined;
  if (entry.kind === "held") return { kind: "held", at, title: t("held"), detail: length && t("heldFor", { length }) };
  const name = entry.displayName ?? t("formerMember");
  if (entry.kind === "skipped") {
    return { kind: "skipped", at, title: t("skipped", { name }), detail: t(`skipReasons.${entry.reason}`) };
  }
  const { result } = entry;
  const kind = result === "ringing" || result === "answered" ? result : "unanswered";
  // Its words tell how the ring ended, so it bears the time of that.
  return {
    kind,
    at: entry.until ?? at,
    title: t(`rung.${result}`, { name }),
    detail: length && t("rangFor", { length }),
  };
}

/** A call's story in words, from its start to its end. */
export function stepsOf(call: CallDetail, timeline: TimelineEntry[]) {
  const steps: Step[] = [{ kind: "started", at: call.startedAt, title: t("started") }, ...timeline.map(stepOf)];
  if (!call.endedAt || !call.endReason) return steps;
  const length = talkLength(call);
  const title = t(`endReasons.${call.endReason}`);
  return steps.concat({ kind: "ended", at: call.endedAt, title, detail: length && t("talkedFor", { length }) });
}
