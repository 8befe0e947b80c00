import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isOnlyGuest } from "@/lib/home/tabs";
import { translateMessage } from "@/lib/i18n";
import { useActiveStanding, useCan } from "@/lib/session/me";
import { Banner } from "./banner";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface Props {
  /** The refusal whose code is `upgrade_required`. */
  refusal: { message: string };
  /** A banner, for above content that stays usable. */
  compact?: boolean;
  children?: ReactNode;
}

export function UpgradePrompt({ refusal, compact, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = translateMessage(refusal.message);
  const standing = useActiveStanding();
  const manages = useCan("site.manage");
  // A hotel's plan is no concern of its guests.
  const guest = !!standing && isOnlyGuest(standing);
  const title = t(guest ? "upgrade.guestTitle" : "upgrade.title");
  const hint = guest ? t("upgrade.guest") : t(manages ? "upgrade.manager" : "upgrade.member", { reason });
  const buttons = (
    <>
      {!guest && (
        <Button
          worksOffline
          compact={compact}
          label={t("upgrade.action")}
          onPress={() => navigation.navigate("Subscription")}
        />
      )}
      {children}
    </>
  );
  return compact ? (
    <Banner tone="warning" icon="lock-outline" title={title} message={hint}>
      {buttons}
    </Banner>
  ) : (
    <EmptyState icon="lock-outline" title={title} hint={hint}>
      {buttons}
    </EmptyState>
  );
}
