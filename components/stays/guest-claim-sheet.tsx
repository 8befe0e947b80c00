import { useTranslation } from "react-i18next";
import type { IssuedClaim } from "@shared/people/api";
import { ClaimPanel } from "@/components/people/claim-panel";
import { Button, Sheet } from "@/components/ui";
import { useStanding } from "@/lib/session/me";

export function GuestClaimSheet({ claim, onClose }: { claim: IssuedClaim; onClose(): void }) {
  const { t } = useTranslation(["stays", "common"]);
  const { site } = useStanding();
  return (
    <Sheet title={t("claim.title")} onClose={onClose}>
      <ClaimPanel
        claim={claim}
        note={t(claim.mailed ? "claim.mailed" : "claim.notMailed")}
        message={t("claim.message", { site: site.name })}
      />
      <Button worksOffline variant="secondary" label={t("common:done")} onPress={onClose} />
    </Sheet>
  );
}
