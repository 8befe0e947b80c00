import type { ReactNode } from "react";
import { View } from "react-native";
import { planRefusalOf } from "@shared/access/authority";
import { UpgradePrompt } from "@/components/ui";
import { useStanding } from "@/lib/session/me";

/** Heads a hotel's lists and forms when its plan leaves the hotel features out. */
export function HotelPlanPrompt({ inForm, children }: { inForm?: boolean; children?: ReactNode }) {
  const refusal = planRefusalOf(useStanding(), "hotel");
  if (!refusal) return null;
  return (
    <View className={inForm ? undefined : "px-4 py-2"}>
      <UpgradePrompt compact refusal={refusal}>
        {children}
      </UpgradePrompt>
    </View>
  );
}
