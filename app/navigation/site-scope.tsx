import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Page, QueryFallback } from "@/components/ui";
import { askToSignOut } from "@/lib/accounts/sign-out";
import { StandingContext, useActiveStanding, useMeQuery } from "@/lib/session/me";

/** Shows a screen once the account has loaded, and starts it afresh in each site. */
export function SiteScope({ siteless, children }: { siteless?: boolean; children: ReactNode }) {
  const { t } = useTranslation(["common", "accounts"]);
  const navigation = useNavigation();
  const me = useMeQuery();
  const standing = useActiveStanding();

  if (me.data && (standing || siteless)) {
    return (
      <StandingContext key={siteless ? undefined : standing?.site.id} value={standing}>
        {children}
      </StandingContext>
    );
  }
  return (
    <Page title={t("appName")}>
      {me.data ? (
        <EmptyState icon="home-work" title={t("noSite.title")} hint={t("noSite.hint")}>
          <Button
            worksOffline
            label={t("noSite.action")}
            onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <>
          <QueryFallback query={me} />
          {(me.isError || me.isPaused) && (
            <Button worksOffline variant="plain" label={t("accounts:signOut.action")} onPress={askToSignOut} />
          )}
        </>
      )}
    </Page>
  );
}
