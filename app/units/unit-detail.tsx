import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { unitsApi, type Unit } from "@shared/units/api";
import { UnitPeople } from "@/components/people/unit-people";
import { Card, CardRow, Page, QueryState } from "@/components/ui";
import { PauseCallsRow } from "@/components/units/pause-calls-row";
import { RenameUnitSheet } from "@/components/units/rename-unit-sheet";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { refreshTopics } from "@/lib/queries/client";
import { useRecord, useWrite } from "@/lib/queries/hooks";
import { wordsFor } from "@/lib/recipients/wording";
import { useCan, useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

export function UnitDetail({ route: { params } }: ScreenProps<"Unit">) {
  const { site } = useStanding();
  const unit = useRecord("units", unitsApi.read, { params: { id: params.unitId } });
  return (
    <Page title={unit.data?.label ?? site.name} subtitle={unit.data && site.name}>
      <QueryState query={unit}>{(loaded) => <Cards unit={loaded} />}</QueryState>
    </Page>
  );
}

function Cards({ unit }: { unit: Unit }) {
  const { t } = useTranslation(["units", "common"]);
  const navigation = useNavigation();
  const { id, label } = unit;
  const [renaming, setRenaming] = useState(false);
  const managesUnit = useCan("unit.manage", { unit });
  const managesSite = useCan("site.manage");
  const remove = useWrite(unitsApi.remove, {
    onSuccess() {
      navigation.goBack();
      showToast(t("unit.deleted", { label }));
      void refreshTopics("units");
    },
  });

  async function askToDelete() {
    const question = { title: t("unit.deleteTitle", { label }), message: t("unit.deleteMessage") };
    if (await confirm({ ...question, action: t("common:delete"), destructive: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <>
      <Card>
        <CardRow
          icon="format-list-numbered"
          title={t("unit.recipients", wordsFor(unit))}
          detail={t("unit.recipientsHint")}
          onPress={() => navigation.navigate("Recipients", { unitId: id })}
        />
        <CardRow
          icon="qr-code-2"
          title={t("unit.qrCode")}
          detail={t("unit.qrCodeHint")}
          onPress={() => navigation.navigate("QrCode", { unitId: id })}
        />
        {managesUnit && <PauseCallsRow unit={unit} />}
      </Card>
      {managesSite && unit.kind !== "room" && <UnitPeople unit={unit} />}
      {managesSite && (
        <Card>
          <CardRow icon="edit" title={t("unit.rename")} onPress={() => setRenaming(true)} />
          <CardRow
            icon="delete-outline"
            tone="danger"
            titleTone="danger"
            title={t("common:delete")}
            onPress={askToDelete}
          />
        </Card>
      )}
      {renaming && <RenameUnitSheet unit={unit} onClose={() => setRenaming(false)} />}
    </>
  );
}
