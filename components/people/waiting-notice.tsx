import { useTranslation } from "react-i18next";
import { peopleApi } from "@shared/people/api";
import { Banner, Button } from "@/components/ui";
import { useWrite } from "@/lib/queries/hooks";
import { useMe } from "@/lib/session/me";

export function WaitingNotice() {
  const { t } = useTranslation("people");
  const cancel = useWrite(peopleApi.endMembership, { refreshes: ["me"] });
  const requests = useMe()?.memberships.filter(({ active, role }) => !active && role !== "guest") ?? [];
  return requests.map(({ id, siteName }) => (
    <Banner key={id} icon="hourglass-top" title={t("join.waiting")} message={t("join.waitingHint", { site: siteName })}>
      <Button
        compact
        variant="secondary"
        label={t("join.cancel")}
        busy={cancel.isPending}
        onPress={() => cancel.mutate({ params: { id } })}
      />
    </Banner>
  ));
}
