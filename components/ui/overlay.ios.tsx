import { useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./overlay";

/**
 * Not a Modal: when two of those close together, as they do for a ring, iOS leaves the lower one in place, unseen and
 * taking every touch.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        className="flex-1"
        aria-label={label}
        onAccessibilityEscape={() => onClose()}
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
