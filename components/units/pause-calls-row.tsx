import { useTranslation } from "react-i18next";
import { unitsApi, type Unit } from "@shared/units/api";
import { SwitchRow } from "@/components/ui";
import { useWrite } from "@/lib/queries/hooks";

export function PauseCallsRow({ unit }: { unit: Unit }) {
  const { t } = useTranslation("units");
  const edit = useWrite(unitsApi.edit, { refreshes: ["units"] });
  return (
    <SwitchRow
      icon="phone-paused"
      title={t("unit.pause")}
      detail={t("unit.pauseHint")}
      value={edit.isPending ? edit.variables.body.qrCallsPaused : unit.qrCallsPaused}
      onChange={(qrCallsPaused) => edit.mutate({ params: { id: unit.id }, body: { qrCallsPaused } })}
    />
  );
}
