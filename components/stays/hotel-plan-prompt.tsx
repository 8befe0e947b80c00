import type { ReactNode } from "react";
import { View } from "react-native";
import { planRefusalOf } from "@shared/access/authority";
import { UpgradePrompt } from "@/components/ui";
import { useStanding } from "@/lib/session/me";

/** Stands above a hotel's lists when its plan leaves the hotel features out. */
export function HotelPlanPrompt({ children }: { children?: ReactNode }) {
  const refusal = planRefusalOf(useStanding(), "hotel");
  if (!refusal) return null;
  return (
    <View className="px-4 pt-3">
      <UpgradePrompt compact refusal={refusal}>
        {children}
      </UpgradePrompt>
    </View>
  );
}
