/** @jsxImportSource preact */
import { useEffect, useState } from "preact/hooks";
import { isDoubleTap } from "@shared/double-tap";
import { SECOND } from "@shared/durations";
import type { Visit } from "@shared/visits/api";
import { openGate } from "../link";
import { texts } from "../texts";
import { Icon } from "./icon";
import { Note } from "./note";

const OPENED_SHOWN_MS = 5 * SECOND;

const inSiteTime = (instant: string, timeZone: string) =>
  new Date(instant).toLocaleString(texts.language, {
    timeZone,
    weekday: "long",
    month: "long",
    day: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });

interface GateProps {
  point: Visit["accessPoints"][number];
  disabled: boolean;
  onRefused(): void;
}

function Gate({ point, disabled, onRefused }: GateProps) {
  const [pending, setPending] = useState(false);
  const [pressedAt, setPressedAt] = useState<number>();
  const [outcome, setOutcome] = useState<{ opened: boolean; message: string }>();

  useEffect(() => {
    if (!outcome?.opened) return;
    const timer = setTimeout(() => setOutcome(undefined), OPENED_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function open() {
    if (isDoubleTap(pressedAt)) return;
    setPressedAt(Date.now());
    setOutcome(undefined);
    setPending(true);
    const answer = await openGate(point.id);
    setPending(false);
    if ("result" in answer)
      return setOutcome({ opened: answer.result === "ok", message: texts.gates.results[answer.result] });
    setOutcome({ opened: false, message: answer.error.message });
    onRefused();
  }

  return (
    <>
      <button
        class={`solid ${outcome?.opened ? "opened" : ""}`}
        disabled={disabled || pending || !point.online}
        onClick={open}
      >
        <Icon name="unlock" />
        {texts.gates.open(point.name)}
      </button>
      <p role="status" class={outcome && (outcome.opened ? "good" : "bad")}>
        {pending ? texts.gates.opening : (outcome?.message ?? (!point.online && texts.gates.offline))}
      </p>
    </>
  );
}

/** An invitation's open buttons. The server checks every press again, whatever they show. */
export function Gates({ visit, offline, onRefused }: { visit: Visit; offline: boolean; onRefused(): void }) {
  if (!visit.invitation) return null;
  const { guestName, opensNow, opensNextAt } = visit.invitation;
  return (
    <section class="gates">
      <h2>{texts.gates.invited(guestName)}</h2>
      {!opensNow && visit.accessPoints.length > 0 && (
        <Note>
          {opensNextAt ? texts.gates.closedUntil(inSiteTime(opensNextAt, visit.site.timezone)) : texts.gates.closed}
        </Note>
      )}
      {visit.accessPoints.map((point) => (
        <Gate key={point.id} point={point} disabled={offline || !opensNow} onRefused={onRefused} />
      ))}
    </section>
  );
}
