import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { UnitKind } from "@shared/sites/types";
import { unitsApi } from "@shared/units/api";
import { defaultKindIn, usualKindsIn } from "@shared/units/kinds";
import { ChoicePills, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

/** In a home it leads on to the QR code. Elsewhere it stays, ready for the next unit. */
export function OneUnitForm({ service, autoFocus }: { service: boolean; autoFocus: boolean }) {
  const { t } = useTranslation(["units", "common"]);
  const navigation = useNavigation();
  const { id, type } = useStanding().site;
  const units = useRecord("units", unitsApi.list, { params: { id }, enabled: type === "home" }).data;
  const isFirstOfHome = type === "home" && units?.items.length === 0;
  const form = useSchemaForm({
    schema: unitsApi.create.body,
    defaults: { label: isFirstOfHome ? t("houseLabel") : "", kind: service ? "serviceUnit" : defaultKindIn(type) },
    save: (body) => request(unitsApi.create, { params: { id }, body }),
    refreshes: ["units", "recipients"],
    onSaved({ label, kind }) {
      showToast(t("add.added", { label }));
      if (type === "home") navigation.dispatch(StackActions.replace("QrCode"));
      else form.reset({ label: "", kind });
    },
  });
  const kinds = usualKindsIn(type).map((value) => ({ value, label: t(`kinds.${value}`) }));

  return (
    <>
      <TextField
        autoFocus={autoFocus}
        selectTextOnFocus={isFirstOfHome}
        label={t("label")}
        hint={t(`labelHint.${form.values.kind ?? defaultKindIn(type)}`)}
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        {...form.field("label")}
      />
      {kinds.length > 1 && <ChoicePills<UnitKind> label={t("add.kind")} options={kinds} {...form.field("kind")} />}
      <SubmitButton form={form} label={t("common:add")} />
    </>
  );
}
