import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayProps {
  label: string;
  fades?: boolean;
  /** The system's own way out: Back, Escape or a screen reader's gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Lies over the whole window, and over any overlay that was there before. */
export function Overlay({ label, fades, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? "fade" : "none"}
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
