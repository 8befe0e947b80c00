import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unitsApi, type ImportResult } from "@shared/units/api";
import { labelsOfRange, unitRange } from "@shared/units/ranges";
import { Banner, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { useStanding } from "@/lib/session/me";
import { fileOfRange } from "@/lib/units/csv";
import { ImportProgress } from "./import-progress";

const abridged = (labels: string[]) =>
  (labels.length > 5 ? [...labels.slice(0, 3), "…", labels.at(-1)] : labels).join(", ");

export function RangeForm({ onImported }: { onImported(result: ImportResult): void }) {
  const { t } = useTranslation("units", { keyPrefix: "range" });
  const { id, type } = useStanding().site;
  const form = useSchemaForm({
    schema: unitRange,
    defaults: { prefix: "", firstFloor: "1", lastFloor: "", firstDoor: "", lastDoor: "" },
    save: (range) => request(unitsApi.import, { params: { id }, body: fileOfRange(range) }),
    refreshes: ["units"],
    onSaved: onImported,
  });
  const range = unitRange.safeParse(form.values).data;
  const labels = range && labelsOfRange(range);

  return (
    <>
      <View className="flex-row gap-3">
        <TextField className="flex-1" kind="number" label={t("firstFloor")} {...form.field("firstFloor")} />
        <TextField className="flex-1" kind="number" label={t("lastFloor")} {...form.field("lastFloor")} />
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <TextField className="flex-1" kind="code" label={t("firstDoor")} {...form.field("firstDoor")} />
          <TextField className="flex-1" kind="code" label={t("lastDoor")} {...form.field("lastDoor")} />
        </View>
        <Text variant="detail">{t("doorsHint")}</Text>
      </View>
      <TextField label={t("prefix")} placeholder={t("prefixExample")} {...form.field("prefix")} />
      {form.isSubmitting ? (
        <ImportProgress />
      ) : (
        labels && (
          <Banner
            icon="grid-view"
            title={t("summary", { count: labels.length, context: type === "hotel" ? type : undefined })}
            message={abridged(labels)}
          />
        )
      )}
      <SubmitButton form={form} label={t("action")} />
    </>
  );
}
