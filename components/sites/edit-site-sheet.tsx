import { useTranslation } from "react-i18next";
import { sitesApi, type Site } from "@shared/sites/api";
import { Sheet, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { TimeZoneField } from "./time-zone-field";

export function EditSiteSheet({ site, onClose }: { site: Site; onClose(): void }) {
  const { t } = useTranslation("sites");
  const form = useSchemaForm({
    schema: sitesApi.edit.body,
    defaults: { name: site.name, timezone: site.timezone },
    save: (body) => request(sitesApi.edit, { params: { id: site.id }, body }),
    refreshes: ["sites", "me"],
    onSaved: onClose,
  });
  return (
    <Sheet title={t("settings.edit")} onClose={() => form.leave(onClose)}>
      <TextField label={t("name")} hint={t("nameHint")} {...form.field("name")} onSubmitEditing={form.submit} />
      <TimeZoneField {...form.field("timezone")} />
      <SubmitButton form={form} />
    </Sheet>
  );
}
