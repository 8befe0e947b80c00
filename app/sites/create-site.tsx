import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { sitesApi } from "@shared/sites/api";
import { siteTypes } from "@shared/sites/types";
import { siteIcons } from "@/components/sites/site-icons";
import { TimeZoneField } from "@/components/sites/time-zone-field";
import { Page, RadioList, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { switchSite } from "@/lib/session/me";
import { deviceTimeZone } from "@/lib/sites/time-zones";

export function CreateSite() {
  const { t } = useTranslation(["sites", "common"]);
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: sitesApi.create.body,
    defaults: { name: "", type: "home", timezone: deviceTimeZone() },
    save: (body) => request(sitesApi.create, { body }),
    refreshes: ["me"],
    onSaved(site) {
      switchSite(site.id);
      navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "SiteSettings" }] });
    },
  });
  const types = siteTypes.map((type) => ({
    value: type,
    label: t(`common:siteTypes.${type}`),
    detail: t(`create.${type}`),
    icon: siteIcons[type],
  }));

  return (
    <Page title={t("create.title")} footer={<SubmitButton form={form} label={t("create.title")} />}>
      <TextField
        label={t("name")}
        hint={t("nameHint")}
        placeholder={t(`create.example.${form.values.type}`)}
        autoCapitalize="words"
        {...form.field("name")}
      />
      <RadioList label={t("create.type")} hint={t("create.typeIsFinal")} options={types} {...form.field("type")} />
      <TimeZoneField {...form.field("timezone")} />
    </Page>
  );
}
