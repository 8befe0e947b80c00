import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToast } from "@/lib/feedback/toast";
import { Banner } from "./banner";
import { BarText } from "./text";

/** Under the header, clear of the way back, the keyboard and a page's main button. It never takes a tap. */
export function Toast() {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    <View aria-live="polite" pointerEvents="none" className="absolute inset-x-4 items-center" style={{ top: top + 72 }}>
      {toast && (
        <View className="w-full max-w-md rounded-xl border border-border bg-surface shadow-lg shadow-call-ground/20">
          <BarText>
            <Banner tone={toast.tone} message={toast.message} />
          </BarText>
        </View>
      )}
    </View>
  );
}
