import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { DATE_FORMAT, inZone, TIME_FORMAT } from "@/lib/dates";
import { ClockField } from "./clock-field";
import type { ClockFieldProps } from "./clock-field-props";
import { FieldNote, type FieldProps } from "./field";

/** In a row of two, a field wraps before its digits are cut off. */
function LegibleField({ className, ...props }: ClockFieldProps) {
  return <ClockField {...props} className={clsx(useLargeText() ? "min-w-[240px]" : "min-w-[130px]", className)} />;
}

/** Its value is "YYYY-MM-DD". */
export const DateField = (props: FieldProps<string>) => <LegibleField mode="date" {...props} />;

/** Its value is "HH:mm". With `endOfDay`, midnight is "24:00". */
export function TimeField({ endOfDay, value, onChange, ...frame }: FieldProps<string> & { endOfDay?: boolean }) {
  return (
    <LegibleField
      {...frame}
      mode="time"
      value={value === "24:00" ? "00:00" : value}
      onChange={(time) => onChange(endOfDay && time === "00:00" ? "24:00" : time)}
    />
  );
}

function readingOf(instant: string | null | undefined, zone: string) {
  const moment = instant ? inZone(zone, instant) : undefined;
  return { instant, date: moment?.format(DATE_FORMAT) ?? "", time: moment?.format(TIME_FORMAT) ?? "" };
}

/** Its value is an ISO 8601 instant, shown on the zone's wall clock; or "" while a part is missing. */
export function DateTimeField({ zone, value, onChange, label, hint, error }: FieldProps<string> & { zone: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(() => readingOf(value, zone));
  const { date, time } = typed.instant === value ? typed : readingOf(value, zone);

  function change(parts: { date: string; time: string }) {
    const instant = parts.date && parts.time && inZone(zone, `${parts.date}T${parts.time}`).format();
    setTyped({ ...parts, instant });
    onChange(instant);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <DateField
          className="flex-[4]"
          label={t("datePart", { label })}
          value={date}
          onChange={(next) => change({ date: next, time })}
        />
        <TimeField
          className="flex-[3]"
          label={t("timePart", { label })}
          value={time}
          onChange={(next) => change({ date, time: next })}
        />
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
