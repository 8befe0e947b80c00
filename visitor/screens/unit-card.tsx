/** @jsxImportSource preact */
import type { Unit } from "../link";
import { Icon } from "../parts/icon";
import { Note } from "../parts/note";
import { texts } from "../texts";

interface Props {
  unit: Unit;
  name: string;
  offline: boolean;
  onName(name: string): void;
  onCall(): void;
}

export function UnitCard({ unit, name, offline, onName, onCall }: Props) {
  function submit(event: Event) {
    event.preventDefault();
    onCall();
  }

  return (
    <>
      <div class="hero">
        <div class="avatar">
          <Icon name="door" />
        </div>
        <h2>{unit.label}</h2>
        <p>{texts.unit.hint[unit.media]}</p>
      </div>
      {!isSecureContext && <Note tone="warning">{texts.unit.notSecure}</Note>}
      <form class="actions" onSubmit={submit}>
        <label>
          {texts.unit.name}
          <input
            autocomplete="name"
            enterkeyhint="go"
            maxLength={60}
            value={name}
            onInput={(event) => onName(event.currentTarget.value)}
          />
        </label>
        <button class="solid" disabled={offline || !isSecureContext}>
          <Icon name="phone" />
          {texts.unit.call}
        </button>
      </form>
    </>
  );
}
