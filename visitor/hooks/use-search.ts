import { useEffect, useMemo, useState } from "preact/hooks";
import { searchKeyOf } from "@shared/units/labels";
import type { Visit } from "@shared/visits/api";
import type { PageData } from "@shared/visits/page";
import { readVisit } from "../link";

const TYPING_PAUSE_MS = 150;

/** Filters what the page holds at once, and asks the server too when the page does not hold every unit. */
export function useSearch(visit: Visit, text: string) {
  const [found, setFound] = useState<{ key: string; answer: PageData }>();
  const key = searchKeyOf(text);
  const asksServer = Boolean(visit.more && key);

  useEffect(() => {
    if (!asksServer) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const answer = await readVisit(text);
      if (wanted) setFound({ key, answer });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [asksServer, key, text]);

  const held = useMemo(() => visit.units.filter(({ label }) => searchKeyOf(label).includes(key)), [visit, key]);
  const answer = asksServer && found?.key === key ? found.answer : undefined;
  if (answer && !("error" in answer)) return { units: answer.units, more: answer.more };
  return { units: held, more: visit.more, searching: asksServer && !answer, problem: answer?.error };
}
