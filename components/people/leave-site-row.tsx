import { useTranslation } from "react-i18next";
import { holdsRole, isManager } from "@shared/access/authority";
import { peopleApi } from "@shared/people/api";
import { CardRow } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { goHome } from "@/lib/people/go-home";
import { useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export function LeaveSiteRow() {
  const { t } = useTranslation("people");
  const standing = useStanding();
  const { id, name: site, type } = standing.site;
  const leave = useWrite(peopleApi.leave, { refreshes: ["me"], onSuccess: goHome });

  async function ask() {
    const consequences = [
      t("leave.hint"),
      type === "condominium" && holdsRole(standing, "resident") && t("leave.lastResident"),
      isManager(standing) && t("leave.loneManager"),
    ];
    const message = consequences.filter(Boolean).join(" ");
    const question = { title: t("leave.title", { site }), message, action: t("leave.action"), destructive: true };
    if (await confirm(question)) leave.mutate({ params: { id } });
  }

  return <CardRow icon="logout" tone="danger" titleTone="danger" title={t("leave.row", { site })} onPress={ask} />;
}
