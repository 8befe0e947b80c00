import { useTranslation } from "react-i18next";
import type { IssuedClaim } from "@shared/people/api";
import { Banner, Button } from "@/components/ui";
import { useMe } from "@/lib/session/me";
import { ClaimPanel } from "./claim-panel";

interface Props {
  claim: IssuedClaim;
  email: string | null;
  siteName: string;
  onDone(): void;
}

export function IssuedInvite({ claim, email, siteName, onDone }: Props) {
  const { t } = useTranslation(["people", "common"]);
  const heldBack = useMe()?.server.mail && !!email && !claim.mailed;
  return (
    <>
      {heldBack && <Banner tone="warning" title={t("invite.heldBack")} message={t("invite.heldBackHint")} />}
      <ClaimPanel
        claim={claim}
        note={claim.mailed && email ? t("invite.mailed", { email }) : t("invite.notMailed")}
        message={t("invite.message", { site: siteName })}
      />
      <Button worksOffline variant="secondary" label={t("common:done")} onPress={onDone} />
    </>
  );
}
