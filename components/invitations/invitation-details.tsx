import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";
import type { Invitation } from "@shared/invitations/api";
import { Card, CardRow, LinkPanel, Text } from "@/components/ui";
import { showFailure } from "@/lib/feedback/toast";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { describeSchedule } from "@/lib/invitations/schedule";
import { useStanding } from "@/lib/session/me";

/** What an invitation allows and, while it is active, its link. */
export function InvitationDetails({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation("invitations");
  const { site } = useStanding();
  const { url, state, kind, unitLabel, createdByName, accessPointIds } = invitation;
  const points = useAccessPoints(site.id).data?.items.filter(({ id }) => accessPointIds.includes(id)) ?? [];
  const { dates, times } = describeSchedule(invitation, site.timezone);
  const link = state === "active" && url;

  return (
    <>
      {!!link && <LinkPanel url={link} message={t("shareMessage", { site: site.name })} />}
      <Card>
        <CardRow icon="schedule" title={dates} detail={times} />
        {points.length > 0 && (
          <CardRow icon="sensor-door" title={t("opens")} detail={points.map(({ name }) => name).join(", ")} />
        )}
        <CardRow
          icon="person-outline"
          title={t(`kinds.${kind}`)}
          detail={t("madeBy", { unit: unitLabel, name: createdByName })}
        />
        {!!link && (
          <CardRow icon="open-in-new" title={t("openLink")} onPress={() => Linking.openURL(link).catch(showFailure)} />
        )}
      </Card>
      {state === "active" && !url && <Text variant="detail">{t("onlyCreator", { name: createdByName })}</Text>}
    </>
  );
}
