import { useTranslation } from "react-i18next";
import { z } from "zod";
import { sitesApi, type Site } from "@shared/sites/api";
import { searchKeyOf } from "@shared/units/labels";
import { Banner, Sheet, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { navigationRef } from "@/lib/navigation";

export function DeleteSiteSheet({ site: { id, name }, onClose }: { site: Site; onClose(): void }) {
  const { t } = useTranslation("sites", { keyPrefix: "remove" });
  const form = useSchemaForm({
    schema: z.object({ name: z.string().refine((typed) => searchKeyOf(typed) === searchKeyOf(name), t("mismatch")) }),
    defaults: { name: "" },
    guarded: false,
    async save() {
      await request(sitesApi.remove, { params: { id } });
      // Through the ref, since the server's news of the deletion may have closed this screen already.
      navigationRef.navigate("Tabs", { screen: "Home" }, { pop: true });
      showToast(t("done", { name }));
    },
    refreshes: ["me"],
  });
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <Banner tone="warning" message={t("warning", { name })} />
      <TextField kind="verbatim" label={t("typeName")} {...form.field("name")} />
      <SubmitButton form={form} variant="destructive" label={t("action")} />
    </Sheet>
  );
}
