/** @jsxImportSource preact */
import { useState } from "preact/hooks";
import type { Visit } from "@shared/visits/api";
import { useSearch } from "../hooks/use-search";
import type { Unit } from "../link";
import { Icon } from "../parts/icon";
import { texts } from "../texts";

const SHORT_LIST = 6;

export function Directory({ visit, onChoose }: { visit: Visit; onChoose(unit: Unit): void }) {
  const [text, setText] = useState("");
  const { units, more, searching, problem } = useSearch(visit, text);
  const isService = (unit: Unit) => visit.serviceUnits.some(({ id }) => id === unit.id);

  function remark() {
    if (problem) return problem.message;
    if (searching) return texts.directory.searching;
    if (units.length > 0) return more && texts.directory.more;
    return text ? texts.directory.noMatch : texts.directory.empty;
  }

  const listOf = (listed: Unit[]) => (
    <ul>
      {listed.map((unit) => (
        <li key={unit.id}>
          <button onClick={() => onChoose(unit)}>
            <span class="avatar">
              <Icon name={isService(unit) ? "bell" : "door"} />
            </span>
            <bdi>{unit.label}</bdi>
            <Icon name="next" />
          </button>
        </li>
      ))}
    </ul>
  );

  return (
    <section class="directory">
      <h2>{visit.site.type === "hotel" ? texts.directory.hotelTitle : texts.directory.title}</h2>
      {visit.units.length > SHORT_LIST && (
        <div class="search">
          <input
            type="search"
            aria-label={texts.directory.search}
            placeholder={texts.directory.searchHint}
            autocomplete="off"
            autocorrect="off"
            maxLength={60}
            value={text}
            onInput={(event) => setText(event.currentTarget.value)}
          />
        </div>
      )}
      {listOf(units)}
      <p role="status">{remark()}</p>
      {units.length === 0 && !searching && visit.serviceUnits.length > 0 && (
        <>
          <h2>{texts.otherUnits}</h2>
          {listOf(visit.serviceUnits)}
        </>
      )}
    </section>
  );
}
