/** @jsxImportSource preact */
import type { Unit } from "../link";
import { Icon } from "../parts/icon";
import { Note } from "../parts/note";
import { texts } from "../texts";

interface Props {
  unit: Unit;
  name: string;
  offline: boolean;
  /** Left out for an invitation, which names its guest. */
  onName?(name: string): void;
  /** A gate's button is the main one. */
  secondary: boolean;
  onCall(): void;
}

export function UnitCard({ unit, name, offline, onName, secondary, onCall }: Props) {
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
      {!isSecureContext && <Note>{texts.unit.notSecure}</Note>}
      <form class={`actions ${secondary ? "" : "pinned"}`} onSubmit={submit}>
        {onName && (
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
        )}
        <button class={secondary ? "outlined" : "solid"} disabled={offline || !isSecureContext}>
          <Icon name="phone" />
          {texts.unit.call}
        </button>
      </form>
    </>
  );
}
