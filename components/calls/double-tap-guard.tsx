import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { DOUBLE_TAP_MS } from "@shared/double-tap";

/** Ignores touches for a moment after it appears: End and Open gate stand where Answer just stood. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="gap-4">
      {children}
      {guarding && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  );
}
