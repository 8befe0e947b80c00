export const hasShortcuts: boolean = false;

/** Alt and a letter, in a browser. */
export function useShortcut(_letter: string, _act: () => void) {}
