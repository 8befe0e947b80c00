import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { peopleApi } from "@shared/people/api";
import { siteIcons } from "@/components/sites/site-icons";
import { Button, EmptyState, Icon, Page, QueryState, Text } from "@/components/ui";
import { failedWith } from "@/lib/api/errors";
import { showToast } from "@/lib/feedback/toast";
import { useClaimOffer } from "@/lib/people/code-lookup";
import { goHome } from "@/lib/people/go-home";
import { useWrite } from "@/lib/queries/hooks";
import { switchSite, useMe } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

/** Opening the link uses nothing up: the person first sees what they are offered, and on which account. */
export function Claim({ route: { params } }: ScreenProps<"Claim">) {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const email = useMe()?.user.email ?? "";
  const offer = useClaimOffer(params.code);
  const accept = useWrite(peopleApi.claim, {
    refreshes: ["me"],
    onSuccess({ siteId, siteName }) {
      switchSite(siteId);
      goHome();
      showToast(t("claim.welcome", { site: siteName }));
    },
  });

  const isDead = accept.isIdle ? failedWith(offer.error, "link_invalid") : failedWith(accept.error, "link_invalid");
  if (isDead || failedWith(offer.error, "invalid")) {
    return (
      <Page title={t("claim.title")}>
        <EmptyState icon="link-off" title={t("claim.dead")} hint={t("claim.deadHint")}>
          <Button
            worksOffline
            label={t("code.title")}
            onPress={() => navigation.navigate("EnterCode", undefined, { pop: true })}
          />
        </EmptyState>
      </Page>
    );
  }

  const footer = offer.data && (
    <>
      <Text variant="detail" className="text-center">
        {t("claim.account", { email })}
      </Text>
      <Button label={t("claim.accept")} busy={accept.isPending} onPress={() => accept.mutate({ body: params })} />
    </>
  );
  return (
    <Page title={t("claim.title")} footer={footer}>
      <QueryState query={offer}>
        {({ site, unit, role, invitedBy }) => (
          <View className="grow items-center justify-center gap-3 px-2">
            <View className="h-24 w-24 items-center justify-center rounded-full bg-primary/10">
              <Icon name={siteIcons[site.type]} size={48} color="primary-text" />
            </View>
            <Text role="heading" aria-level={2} variant="title" className="max-w-full text-center">
              {site.name}
            </Text>
            <Text variant="strong" className="max-w-full text-center">
              {t(`claim.as.${role}`, { inviter: invitedBy, unit: unit?.label ?? "" })}
            </Text>
            <Text tone="muted" className="max-w-sm text-center">
              {t(`claim.gains.${role}`)}
            </Text>
          </View>
        )}
      </QueryState>
    </Page>
  );
}
