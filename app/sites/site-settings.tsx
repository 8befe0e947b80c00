import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sitesApi, type Site } from "@shared/sites/api";
import { DeleteSiteSheet } from "@/components/sites/delete-site-sheet";
import { EditSiteSheet } from "@/components/sites/edit-site-sheet";
import { JoinCodeCard } from "@/components/sites/join-code-card";
import { SetupChecklist } from "@/components/sites/setup-checklist";
import { siteIcons } from "@/components/sites/site-icons";
import { Card, CardRow, Page, QueryState, Section, SwitchRow } from "@/components/ui";
import { useRecord, useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { timeZoneLabel } from "@/lib/sites/time-zones";

export function SiteSettings() {
  const { t } = useTranslation("sites");
  const site = useRecord("sites", sitesApi.read, { params: { id: useStanding().site.id } });
  return (
    <Page title={t("settings.title")}>
      <QueryState query={site}>{(loaded) => <Cards site={loaded} />}</QueryState>
    </Page>
  );
}

function Cards({ site }: { site: Site }) {
  const { t } = useTranslation(["sites", "units", "common"]);
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState<"edit" | "delete">();
  const edit = useWrite(sitesApi.edit, { refreshes: ["sites", "recipients"] });
  const { id, type } = site;
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <Card>
        <CardRow
          icon={siteIcons[type]}
          title={site.name}
          detail={`${t(`common:siteTypes.${type}`)} · ${timeZoneLabel(site.timezone)}`}
          onPress={() => setSheet("edit")}
        />
      </Card>
      <SetupChecklist />
      <Section label={t("settings.calls")}>
        <Card>
          <CardRow
            icon="meeting-room"
            title={t(`units:title.${type}`)}
            detail={t(`settings.units.${type}`)}
            onPress={() => navigate("UnitList")}
          />
          <CardRow
            icon="group"
            title={t("settings.people")}
            detail={t("settings.peopleHint")}
            onPress={() => navigate("People")}
          />
          <CardRow
            icon="qr-code-2"
            title={t("settings.qrCode")}
            detail={t("settings.qrCodeHint")}
            onPress={() => navigate("QrCode")}
          />
          {type !== "home" && (
            <CardRow
              icon="print"
              title={t("settings.printSheets")}
              detail={t(`settings.printSheetsHint.${type}`)}
              onPress={() => navigate("PrintSheets")}
            />
          )}
          {type !== "home" && (
            <SwitchRow
              icon="phone-forwarded"
              title={t("settings.standIns")}
              detail={t(`settings.standInsHint.${type}`)}
              value={edit.isPending ? edit.variables.body.standInsRing : site.standInsRing}
              onChange={(standInsRing) => edit.mutate({ params: { id }, body: { standInsRing } })}
            />
          )}
        </Card>
      </Section>
      <Section label={t("settings.access")}>
        <Card>
          <CardRow
            icon="sensor-door"
            tone="success"
            title={t("settings.accessPoints")}
            onPress={() => navigate("AccessPoints")}
          />
          <CardRow
            icon="key"
            tone="success"
            title={t("settings.permissions")}
            onPress={() => navigate("Permissions")}
          />
          <CardRow
            icon="history"
            tone="success"
            title={t("settings.accessLog")}
            onPress={() => navigate("AccessLog")}
          />
        </Card>
      </Section>
      <JoinCodeCard site={site} />
      <Section label={t("settings.site")}>
        <Card>
          <CardRow
            icon="workspace-premium"
            tone="warning"
            title={t("settings.subscription")}
            onPress={() => navigate("Subscription")}
          />
          <CardRow
            icon="delete-outline"
            tone="danger"
            titleTone="danger"
            title={t("remove.title")}
            onPress={() => setSheet("delete")}
          />
        </Card>
      </Section>
      {sheet === "edit" && <EditSiteSheet site={site} onClose={closeSheet} />}
      {sheet === "delete" && <DeleteSiteSheet site={site} onClose={closeSheet} />}
    </>
  );
}
