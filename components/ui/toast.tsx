import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToast } from "@/lib/feedback/toast";
import { Banner } from "./banner";
import { BarText } from "./text";

/** Over the header's title, where it hides neither the content nor the way back. It never takes a tap. */
export function Toast() {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="absolute inset-x-12 items-center"
      style={{ top: top + 10 }}
    >
      {toast && (
        <View className="w-full max-w-sm rounded-xl border border-muted/30 bg-surface shadow-lg shadow-call-ground/20">
          <BarText>
            <Banner tone={toast.tone} message={toast.message} />
          </BarText>
        </View>
      )}
    </View>
  );
}
