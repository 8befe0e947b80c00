import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHeldClaim } from "@/lib/accounts/held-claim";
import { Banner, Page } from "../ui";

/** The narrow column of the screens that come before signing in. */
export function Entrance({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation("accounts");
  const { code } = useHeldClaim();
  return (
    <Page title={title}>
      <View className="w-full max-w-sm gap-4 self-center md:pt-12">
        {!!code && <Banner icon="mail-outline" message={t("invited")} />}
        {children}
      </View>
    </Page>
  );
}
