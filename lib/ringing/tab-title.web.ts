import { SECOND } from "@shared/durations";
import type { Cancel } from "@shared/timers";

export function flashTitle(text: string): Cancel {
  let usual = document.title;
  let flashed = "";
  let beats = 0;
  function flash() {
    // The navigator may retitle the page meanwhile.
    if (document.title !== flashed) usual = document.title;
    document.title = `${beats++ % 2 ? "🔔" : "📞"} ${text}`;
    flashed = document.title;
  }
  flash();
  const timer = setInterval(flash, SECOND);
  return () => {
    clearInterval(timer);
    if (document.title === flashed) document.title = usual;
  };
}
