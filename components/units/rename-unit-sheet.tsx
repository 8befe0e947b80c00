import { useTranslation } from "react-i18next";
import { unitsApi, type Unit } from "@shared/units/api";
import { Sheet, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";

export function RenameUnitSheet({ unit, onClose }: { unit: Unit; onClose(): void }) {
  const { t } = useTranslation("units");
  const form = useSchemaForm({
    schema: unitsApi.edit.body,
    defaults: { label: unit.label },
    save: (body) => request(unitsApi.edit, { params: { id: unit.id }, body }),
    refreshes: ["units"],
    onSaved: onClose,
  });
  return (
    <Sheet title={t("unit.rename")} onClose={() => form.leave(onClose)}>
      <TextField autoFocus label={t("label")} {...form.field("label")} onSubmitEditing={form.submit} />
      <SubmitButton form={form} />
    </Sheet>
  );
}
