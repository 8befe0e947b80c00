import { useLayoutEffect, useState } from "preact/hooks";
import type { StoreApi } from "zustand/vanilla";

export function useStore<State>(store: StoreApi<State>) {
  const [, show] = useState(store.getState);
  useLayoutEffect(() => store.subscribe(show), [store]);
  return store.getState();
}
