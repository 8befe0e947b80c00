import { useEffect, useState } from "preact/hooks";
import type { Unit } from "../link";

/** Kept in the browser's history, so that the phone's own Back returns to the directory. */
export function useChosenUnit() {
  const [unit, setUnit] = useState(history.state as Unit | null);

  useEffect(() => {
    const follow = () => setUnit(history.state as Unit | null);
    addEventListener("popstate", follow);
    return () => removeEventListener("popstate", follow);
  }, []);

  function choose(chosen: Unit) {
    history.pushState(chosen, "");
    setUnit(chosen);
  }

  return [unit, choose] as const;
}
