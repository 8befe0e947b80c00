import { useTranslation } from "react-i18next";
import { staysApi } from "@shared/stays/api";
import { unitsApi } from "@shared/units/api";
import { HotelPlanPrompt } from "@/components/stays/hotel-plan-prompt";
import { VisitorPageButton } from "@/components/stays/visitor-page-button";
import { Avatar, Button, EmptyState, ListRow, Page, PagedList } from "@/components/ui";
import { callUnit } from "@/lib/calls/call-unit";
import { usePagedList, useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export function Services() {
  const { t } = useTranslation("stays");
  const standing = useStanding();
  const { site } = standing;
  const services = usePagedList("units", unitsApi.list, { params: { id: site.id }, query: { kind: "serviceUnit" } });
  const stay = useRecord("stays", staysApi.own).data?.items.find(({ siteId }) => siteId === site.id);

  return (
    <Page title={t("services.title")} subtitle={site.name} scroll={false}>
      <PagedList
        list={services}
        header={<HotelPlanPrompt>{stay && <VisitorPageButton stay={stay} />}</HotelPlanPrompt>}
        keyOf={({ id }) => id}
        renderItem={(unit) => (
          <ListRow
            leading={<Avatar icon="room-service" />}
            title={unit.label}
            actions={
              <Button
                compact
                icon="call"
                label={t("services.call")}
                spokenLabel={t("services.callUnit", { unit: unit.label })}
                onPress={() => callUnit(standing, unit)}
              />
            }
          />
        )}
        empty={<EmptyState icon="room-service" title={t("services.empty.title")} hint={t("services.empty.hint")} />}
      />
    </Page>
  );
}
