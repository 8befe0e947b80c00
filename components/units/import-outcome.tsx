import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ImportResult } from "@shared/units/api";
import { Banner, Button, EmptyState } from "@/components/ui";
import { ImportedInvites } from "./imported-invites";

export function ImportOutcome({ result: { created, unchanged, invited } }: { result: ImportResult }) {
  const { t } = useTranslation(["units", "common"]);
  const navigation = useNavigation();
  const title = created > 0 ? t("result.created", { count: created }) : t("result.nothing");
  const hint = unchanged > 0 ? t("result.unchanged", { count: unchanged }) : undefined;

  if (invited) {
    return (
      <>
        <Banner tone="success" title={title} message={hint} />
        <ImportedInvites invited={invited} />
        <Button worksOffline variant="plain" label={t("common:done")} onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <EmptyState icon="task-alt" title={title} hint={hint}>
      <Button worksOffline label={t("common:done")} onPress={navigation.goBack} />
      <Button
        variant="plain"
        icon="print"
        label={t("result.printSheets")}
        onPress={() => navigation.dispatch(StackActions.replace("PrintSheets"))}
      />
    </EmptyState>
  );
}
