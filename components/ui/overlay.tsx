import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { useIsTopOverlay } from "@/lib/feedback/layers";

const inBrowser = Platform.OS === "web";

export interface OverlayProps {
  label: string;
  fades?: boolean;
  /** The system's own way out: Back, Escape or a screen reader's gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Lies over the whole window, and over any overlay that was there before. */
export function Overlay({ label, fades, onClose, children }: OverlayProps) {
  const onTop = useIsTopOverlay();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // In a browser a Modal takes the focus when its fade ends, even from one that has opened over it since.
      animationType={fades && !inBrowser ? "fade" : "none"}
      aria-label={label}
      // Android gives each Modal a window of its own, which does this by itself.
      aria-hidden={inBrowser && !onTop}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
