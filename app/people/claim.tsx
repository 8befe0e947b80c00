import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { peopleApi } from "@shared/people/api";
import { siteIcons } from "@/components/sites/site-icons";
import { Button, EmptyState, Page, QueryState, Text } from "@/components/ui";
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
          <EmptyState
            icon={siteIcons[site.type]}
            title={site.name}
            hint={t(`claim.as.${role}`, { inviter: invitedBy, unit: unit?.label ?? "" })}
          />
        )}
      </QueryState>
    </Page>
  );
}
