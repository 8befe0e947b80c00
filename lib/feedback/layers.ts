import { useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { dismissQuestion } from "./confirm";

const useLayers = create(() => ({ open: [] as string[], covered: false }));

/**
 * A modal hides everything outside it, so toasts and questions are drawn in the topmost one.
 * Counts the caller as a layer while it is mounted, and says whether it is that one.
 */
export function useIsTopLayer() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ open }) => open.at(-1) === id);
}

export const useIsCovered = () => useLayers((layers) => layers.covered);

/** For a call screen: while it is mounted, open sheets and the keyboard make way, and the routes are inert. */
export function useCoverRoutes() {
  useEffect(() => {
    Keyboard.dismiss();
    dismissQuestion();
    useLayers.setState({ covered: true });
    return () => useLayers.setState({ covered: false });
  }, []);
}
