import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { can, isManager } from "@shared/access/authority";
import { recipientsApi } from "@shared/recipients/api";
import { LeaveSiteRow } from "@/components/people/leave-site-row";
import { Card, CardRow, Section } from "@/components/ui";
import { isOnlyGuest } from "@/lib/home/tabs";
import { useRecord } from "@/lib/queries/hooks";
import { wordsFor } from "@/lib/recipients/wording";
import { useStanding } from "@/lib/session/me";

/** A manager may answer for hundreds of units, which Site settings lists. */
const MAX_ANSWERED = 3;

function OwnUnits() {
  const { t } = useTranslation("settings");
  const { navigate } = useNavigation();
  const standing = useStanding();
  // A manager has no place in a unit, yet answers for the house or the desk.
  const answered = useRecord("recipients", recipientsApi.availability, { params: { id: standing.site.id } }).data
    ?.units;
  const lived = standing.places.flatMap(({ unit, role }) => (unit && role !== "guest" ? unit : []));
  const units = [...lived, ...(answered?.slice(0, MAX_ANSWERED) ?? [])];

  return [...new Map(units.map((unit) => [unit.id, unit])).values()].map((unit) => (
    <Section key={unit.id} label={unit.label}>
      <Card>
        <CardRow
          icon="format-list-numbered"
          title={t("recipients", wordsFor(unit))}
          detail={t("recipientsHint")}
          onPress={() => navigate("Recipients", { unitId: unit.id })}
        />
        {can(standing, "unit.manage", { unit }) && (
          <CardRow
            icon="qr-code-2"
            title={t("qrCode")}
            detail={t("qrCodeHint")}
            onPress={() => navigate("QrCode", { unitId: unit.id })}
          />
        )}
      </Card>
    </Section>
  ));
}

function Site() {
  const { t } = useTranslation("settings");
  const { navigate } = useNavigation();
  const standing = useStanding();
  const manages = isManager(standing);
  return (
    <Section label={standing.site.name}>
      <Card>
        {manages && (
          <CardRow
            icon="tune"
            title={t("site")}
            detail={t(`siteHint.${standing.site.type}`)}
            onPress={() => navigate("SiteSettings")}
          />
        )}
        {manages && (
          <CardRow icon="group" title={t("people")} detail={t("peopleHint")} onPress={() => navigate("People")} />
        )}
        {(manages || standing.grants.includes("invitations")) && (
          <CardRow
            icon="event-available"
            tone="success"
            title={t("invitations")}
            detail={t("invitationsHint")}
            onPress={() => navigate("Invitations")}
          />
        )}
        <CardRow
          icon="workspace-premium"
          tone="warning"
          title={t("subscription")}
          onPress={() => navigate("Subscription")}
        />
        <LeaveSiteRow />
      </Card>
    </Section>
  );
}

/** The ways to the screens that the person's role in the active site allows. */
export function SiteSections() {
  if (isOnlyGuest(useStanding())) return null;
  return (
    <>
      <OwnUnits />
      <Site />
    </>
  );
}
