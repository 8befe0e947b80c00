import { useTranslation } from "react-i18next";
import { gatesApi } from "@shared/gates/api";
import { EmptyState, ListRow, Page, PagedList, Tag } from "@/components/ui";
import { formatDateTime } from "@/lib/dates";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

const tones = { ok: "success", fail: "danger", timeout: "warning", refused: "danger" } as const;

export function AccessLog() {
  const { t } = useTranslation("gates");
  const { site } = useStanding();
  const events = usePagedList("access-points", gatesApi.log, { params: { id: site.id } });
  return (
    <Page title={t("log.title")} scroll={false}>
      <PagedList
        list={events}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="history" title={t("log.empty")} hint={t("log.emptyHint")} />}
        renderItem={({ accessPointName, actorName, means, result, at }) => {
          const by = t(`log.by.${means}`, { name: actorName ?? t("log.deletedAccount") });
          return (
            <ListRow
              title={accessPointName}
              detail={`${by}\n${formatDateTime(at, site.timezone)}`}
              trailing={<Tag label={t(`log.results.${result}`)} tone={tones[result]} />}
            />
          );
        }}
      />
    </Page>
  );
}
