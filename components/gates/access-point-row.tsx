import { useTranslation } from "react-i18next";
import { isDoubleTap } from "@shared/double-tap";
import { gatesApi, type AccessPoint } from "@shared/gates/api";
import { Button, CardRow } from "@/components/ui";
import { formatDateTime } from "@/lib/dates";
import { showToast } from "@/lib/feedback/toast";
import { useWrite } from "@/lib/queries/hooks";
import { useCan, useStanding } from "@/lib/session/me";

const looks = {
  online: { icon: "wifi", tone: "success" },
  offline: { icon: "wifi-off", tone: "danger" },
  unknown: { icon: "wifi-find", tone: "warning" },
} as const;

export function AccessPointRow({ point, onPress }: { point: AccessPoint; onPress(): void }) {
  const { t } = useTranslation("gates");
  const { id, name, status, lastResult, lastAt } = point;
  const { timezone } = useStanding().site;
  const mayTest = useCan("gates.manage");
  const test = useWrite(gatesApi.test, {
    refreshes: ["access-points"],
    onSuccess: ({ result }) =>
      showToast(t("points.tested", { name, result: t(`opening.${result}`) }), result === "ok" ? "success" : "danger"),
  });
  const last =
    lastResult && lastAt
      ? t(`points.last.${lastResult}`, { when: formatDateTime(lastAt, timezone) })
      : t("points.last.none");

  return (
    <CardRow
      {...looks[status]}
      title={name}
      detail={`${t(`status.${status}`)}\n${last}`}
      onPress={onPress}
      actions={
        <Button
          compact
          variant="secondary"
          label={t("points.test")}
          spokenLabel={t("points.testNamed", { name })}
          disabled={!mayTest || status !== "online"}
          busy={test.isPending}
          onPress={() => isDoubleTap(test.submittedAt) || test.mutate({ params: { id } })}
        />
      }
    />
  );
}
