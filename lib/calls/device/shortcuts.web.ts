import { useEffectEvent, useLayoutEffect } from "react";

export const hasShortcuts = true;

/** Never a bare letter: a call may ring in the middle of someone's typing. */
export function useShortcut(letter: string, act: () => void) {
  const actNow = useEffectEvent(act);
  // Before the paint, so that a key works from the moment its button shows.
  useLayoutEffect(() => {
    function onKey(event: KeyboardEvent) {
      // On a Mac, Alt turns a letter into another character, and only the key's place is left to go by.
      const pressed = /^[a-z]$/i.test(event.key) ? event.key.toUpperCase() : event.code.replace("Key", "");
      if (pressed !== letter || !event.altKey || event.ctrlKey || event.metaKey || event.repeat) return;
      event.preventDefault();
      actNow();
    }
    document.addEventListener("keydown", onKey, { capture: true });
    return () => document.removeEventListener("keydown", onKey, { capture: true });
  }, [letter]);
}
