import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isManager } from "@shared/access/authority";
import { PlanCard } from "@/components/subscriptions/plan-card";
import { Banner, Button, ChoicePills, Page, QueryState, Text } from "@/components/ui";
import { showFailure, showToast } from "@/lib/feedback/toast";
import { refreshTopics } from "@/lib/queries/client";
import { useMe, useStanding } from "@/lib/session/me";
import { purchaseOutcomes, type PurchaseOutcome } from "@/lib/subscriptions/billing";
import { localBilling } from "@/lib/subscriptions/local-billing";
import { describeSubscription } from "@/lib/subscriptions/words";

export function Subscription() {
  const { t } = useTranslation("subscriptions");
  const standing = useStanding();
  const { site } = standing;
  const soldHere = useMe()?.server.billing === "local";
  const [commanded, setCommanded] = useState<PurchaseOutcome>("succeeded");
  const billing = localBilling(site.id, commanded);

  const offers = useQuery({ queryKey: ["subscriptions", "plans"], queryFn: billing.getPlans, networkMode: "always" });
  const purchase = useMutation({
    mutationFn: billing.purchase,
    onError: (error) => showFailure(error),
    async onSuccess(outcome) {
      await refreshTopics("me");
      showToast(t(`outcomes.${outcome}`), outcome === "failed" ? "danger" : undefined);
    },
  });
  const restore = useMutation({
    mutationFn: billing.restore,
    onError: (error) => showFailure(error),
    async onSuccess(restored) {
      await refreshTopics("me");
      const { title } = describeSubscription({ ...standing, subscription: restored });
      showToast(restored.status === "expired" ? t("nothingToRestore") : t("restored", { title }));
    },
  });
  const mayBuy = soldHere && isManager(standing);

  return (
    <Page title={t("title")} subtitle={site.name}>
      <Banner {...describeSubscription(standing)} />
      <Text variant="detail">{t(mayBuy ? "local.notice" : isManager(standing) ? "manual" : "managersOnly")}</Text>
      <QueryState query={offers}>
        {(plans) =>
          plans.map((offer) => (
            <PlanCard key={offer.plan} offer={offer}>
              {mayBuy && (
                <Button
                  variant={offer.plan === standing.subscription.plan ? "primary" : "secondary"}
                  label={t("buy", { plan: t(`plans.${offer.plan}`) })}
                  busy={purchase.isPending && purchase.variables === offer.plan}
                  disabled={purchase.isPending}
                  onPress={() => purchase.mutate(offer.plan)}
                />
              )}
            </PlanCard>
          ))
        }
      </QueryState>
      {mayBuy && (
        <>
          <Button variant="secondary" label={t("restore")} busy={restore.isPending} onPress={restore.mutate} />
          <ChoicePills<PurchaseOutcome>
            label={t("local.command")}
            options={purchaseOutcomes.map((value) => ({ value, label: t(`local.${value}`) }))}
            value={commanded}
            onChange={setCommanded}
          />
        </>
      )}
    </Page>
  );
}
