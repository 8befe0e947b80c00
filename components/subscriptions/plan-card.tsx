import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Icon, Tag, Text } from "@/components/ui";
import { useStanding } from "@/lib/session/me";
import type { PlanOffer } from "@/lib/subscriptions/billing";
import { featuresThatMatter } from "@/lib/subscriptions/words";

export function PlanCard({ offer, children }: { offer: PlanOffer; children?: ReactNode }) {
  const { t } = useTranslation("subscriptions");
  const standing = useStanding();
  const { plan, status } = standing.subscription;
  return (
    <Card padded>
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="heading">
          {t(`plans.${offer.plan}`)}
        </Text>
        {plan === offer.plan && status !== "expired" && <Tag tone="success" label={t("current")} />}
      </View>
      <View className="gap-1.5">
        {(["calls", ...featuresThatMatter(offer.features, standing)] as const).map((feature) => (
          <View key={feature} className="flex-row items-center gap-2">
            <Icon name="check" size={18} color="success-text" />
            <Text className="flex-1">{t(`features.${feature}`)}</Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
