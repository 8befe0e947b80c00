import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SelectField, type FieldProps } from "@/components/ui";
import { timeZoneLabel, timeZoneOptions } from "@/lib/sites/time-zones";

export function TimeZoneField(field: Omit<FieldProps<string>, "label">) {
  const { t } = useTranslation("sites");
  const [options] = useState(timeZoneOptions);
  return (
    <SelectField
      {...field}
      label={t("timezone")}
      hint={t("timezoneHint")}
      options={options}
      valueLabel={timeZoneLabel(field.value ?? "")}
    />
  );
}
