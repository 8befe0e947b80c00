import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { can, isManager } from "@shared/access/authority";
import { Card, CardRow, Section } from "@/components/ui";
import { useStanding } from "@/lib/session/me";

function OwnUnits() {
  const { t } = useTranslation("settings");
  const { navigate } = useNavigation();
  const standing = useStanding();
  const units = standing.places.flatMap(({ unit, role }) => (unit && role !== "guest" ? unit : []));

  return [...new Map(units.map((unit) => [unit.id, unit])).values()].map((unit) => (
    <Section key={unit.id} label={unit.label}>
      <Card>
        <CardRow
          icon="format-list-numbered"
          title={t("recipients")}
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

function Management() {
  const { t } = useTranslation("settings");
  const { navigate } = useNavigation();
  const { site } = useStanding();
  return (
    <Section label={site.name}>
      <Card>
        <CardRow icon="tune" title={t("site")} onPress={() => navigate("SiteSettings")} />
        <CardRow icon="meeting-room" title={t(`units.${site.type}`)} onPress={() => navigate("UnitList")} />
        <CardRow icon="group" title={t("people")} onPress={() => navigate("People")} />
        <CardRow icon="qr-code-2" title={t("qrCode")} detail={t("qrCodeHint")} onPress={() => navigate("QrCode")} />
        <CardRow
          icon="workspace-premium"
          tone="warning"
          title={t("subscription")}
          onPress={() => navigate("Subscription")}
        />
      </Card>
    </Section>
  );
}

function Access({ manages }: { manages: boolean }) {
  const { t } = useTranslation("settings");
  const { navigate } = useNavigation();
  return (
    <Section label={t("access")}>
      <Card>
        <CardRow
          icon="event-available"
          tone="success"
          title={t("invitations")}
          detail={t("invitationsHint")}
          onPress={() => navigate("Invitations")}
        />
        {manages && [
          <CardRow
            key="points"
            icon="sensor-door"
            tone="success"
            title={t("accessPoints")}
            detail={t("accessPointsHint")}
            onPress={() => navigate("AccessPoints")}
          />,
          <CardRow
            key="permissions"
            icon="verified-user"
            tone="success"
            title={t("permissions")}
            detail={t("permissionsHint")}
            onPress={() => navigate("Permissions")}
          />,
          <CardRow
            key="log"
            icon="history"
            tone="success"
            title={t("accessLog")}
            onPress={() => navigate("AccessLog")}
          />,
        ]}
      </Card>
    </Section>
  );
}

/** The ways to the screens that the person's role in the active site allows. */
export function SiteSections() {
  const standing = useStanding();
  const manages = isManager(standing);
  return (
    <>
      <OwnUnits />
      {manages && <Management />}
      {(manages || standing.grants.includes("invitations")) && <Access manages={manages} />}
    </>
  );
}
