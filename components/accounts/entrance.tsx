import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHeldClaim } from "@/lib/accounts/held-claim";
import { Banner, Page } from "../ui";

/** The narrow column of the screens that come before signing in. */
export function Entrance({ children, ...header }: { title: string; heading?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation("accounts");
  const { code } = useHeldClaim();
  return (
    <Page narrow {...header}>
      {!!code && <Banner icon="mail-outline" message={t("invited")} />}
      {children}
    </Page>
  );
}
