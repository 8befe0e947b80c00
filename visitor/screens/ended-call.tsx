/** @jsxImportSource preact */
import type { CallView } from "@shared/calls/call-view";
import type { Unit } from "../link";
import { Icon } from "../parts/icon";
import { texts } from "../texts";

const words = texts.ended;

interface Props {
  unit: Unit;
  view: CallView;
  serviceUnits: Unit[];
  onCall(unit: Unit): void;
  onDone(): void;
}

function adviceOf({ ending, problem, microphoneFault }: CallView) {
  if (ending === "media_failed") return words.otherNetwork;
  if (ending === "offline") return texts.unreachable;
  return microphoneFault ? words.microphone[microphoneFault] : problem?.message;
}

export function EndedCall({ unit, view, serviceUnits, onCall, onDone }: Props) {
  // Whichever side gave up first, both are told that there was no sound.
  const ending = view.ending === "ended" && view.mediaFailed ? "media_failed" : view.ending;
  const title = (ending && words.titles[ending]) ?? words.title;
  const unreached = ending === "no_answer" || ending === "refused";
  const others = unreached ? serviceUnits.filter(({ id }) => id !== unit.id) : [];

  return (
    <main class="page call">
      <div class="hero" role="alert">
        <div class={`avatar ${view.gateOpened ? "opened" : ""}`}>
          <Icon name={view.gateOpened ? "unlock" : ending === "no_microphone" ? "microphoneOff" : "door"} />
        </div>
        <h1>{view.gateOpened ? texts.call.gateOpened : title}</h1>
        <p>{view.gateOpened ? title : (adviceOf({ ...view, ending }) ?? unit.label)}</p>
      </div>
      <div class="actions">
        {ending !== "moved" && (
          <button class="solid" onClick={() => onCall(unit)}>
            <Icon name="phone" />
            {words.again}
          </button>
        )}
        {others.length > 0 && <h2>{texts.otherUnits}</h2>}
        {others.map((other) => (
          <button key={other.id} class="soft" onClick={() => onCall(other)}>
            <Icon name="bell" />
            {other.label}
          </button>
        ))}
        <button onClick={onDone}>{words.done}</button>
      </div>
    </main>
  );
}
