import { useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { dismissQuestion } from "./confirm";
import { hideToast } from "./toast";

const useLayers = create(() => ({ covered: false }));

/** Makes a hook that counts its caller into a stack while it is mounted, and says whether it is the topmost. */
function stackHook() {
  const useStack = create(() => ({ open: [] as string[] }));
  return function useIsTopmost() {
    const id = useId();
    useEffect(() => {
      useStack.setState(({ open }) => ({ open: [...open, id] }));
      return () => useStack.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
    }, [id]);
    return useStack(({ open }) => open.at(-1) === id);
  };
}

/** A modal hides everything outside it, so toasts and questions are drawn in the topmost one. */
export const useIsTopLayer = stackHook();

/** A sheet under another, or under a question, is hidden from screen readers. */
export const useIsTopOverlay = stackHook();

export const useIsCovered = () => useLayers((layers) => layers.covered);

/** For a call screen: while it is mounted, sheets, toasts and the keyboard make way, and the routes are inert. */
export function useCoverRoutes() {
  useEffect(() => {
    Keyboard.dismiss();
    dismissQuestion();
    hideToast();
    useLayers.setState({ covered: true });
    return () => useLayers.setState({ covered: false });
  }, []);
}
