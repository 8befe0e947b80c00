import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { DATE_FORMAT, formatDate, inZone, TIME_FORMAT } from "@/lib/dates";
import { Button } from "./button";
import type { ClockFieldProps } from "./clock-field-props";
import { OpenerField } from "./field";
import { Sheet } from "./sheet";

// The picker works in UTC, where every reading exists whatever the phone's own clocks do that day.
const ZONE = "UTC";

export function ClockField({ mode, value, onChange, ...frame }: ClockFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === "date";
  const choose = (date: Date) => onChange(inZone(ZONE, date).format(isDate ? DATE_FORMAT : TIME_FORMAT));

  function open() {
    const start = inZone(ZONE, isDate ? value || undefined : `2000-01-01T${value || "12:00"}`).toDate();
    if (Platform.OS !== "android") return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      timeZoneName: ZONE,
      onValueChange: (_, date) => choose(date),
    });
  }

  const shown = value ? (isDate ? formatDate(value, ZONE) : value) : undefined;
  return (
    <>
      <OpenerField {...frame} shown={shown} icon={isDate ? "event" : "schedule"} onPress={open} />
      {draft && (
        <Sheet title={frame.label} onClose={() => setDraft(undefined)}>
          <NativePicker
            mode={mode}
            display={isDate ? "inline" : "spinner"}
            value={draft}
            timeZoneName={ZONE}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button
            worksOffline
            label={t("done")}
            onPress={() => {
              choose(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
