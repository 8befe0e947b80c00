import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { WEEKDAYS } from "@shared/api/week-fields";
import { recipientsApi, type Recipient } from "@shared/recipients/api";
import { crossesMidnight, MAX_QUIET_PERIODS, quietHoursSchema } from "@shared/recipients/quiet-hours";
import { Button, Card, Sheet, SubmitButton, Text, TimeField, TogglePills } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { weekdayName } from "@/lib/dates";

const schema = z.object({ quietHours: quietHoursSchema });
const EVERY_NIGHT = { weekdays: WEEKDAYS, timeFrom: "22:00", timeTo: "07:00" };

interface Props {
  unitId: string;
  recipient: Recipient;
  timezone: string;
  onClose(): void;
}

export function QuietHoursSheet({ unitId, recipient: { userId, quietHours }, timezone, onClose }: Props) {
  const { t } = useTranslation("recipients");
  const form = useSchemaForm({
    schema,
    defaults: { quietHours: quietHours.length > 0 ? quietHours : [EVERY_NIGHT] },
    save: (body) => request(recipientsApi.update, { params: { id: unitId, userId }, body }),
    refreshes: ["recipients"],
    onSaved: onClose,
  });
  const periods = form.values.quietHours;
  const days = WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }));
  const remove = (index: number) =>
    form.set(
      "quietHours",
      periods.filter((_, other) => other !== index),
    );

  return (
    <Sheet title={t("quiet.title")} onClose={() => form.leave(onClose)}>
      <Text variant="detail">{t("quiet.hint", { zone: timezone.replace(/_/g, " ") })}</Text>
      {periods.map((period, index) => (
        <Card key={index}>
          <View className="gap-3 p-2.5">
            <View className="flex-row flex-wrap gap-3">
              <TimeField className="flex-1" label={t("quiet.from")} {...form.field(`quietHours.${index}.timeFrom`)} />
              <TimeField
                endOfDay
                className="flex-1"
                label={t("quiet.until")}
                hint={crossesMidnight(period) ? t("quiet.nextDay") : undefined}
                {...form.field(`quietHours.${index}.timeTo`)}
              />
            </View>
            <TogglePills label={t("quiet.days")} options={days} {...form.field(`quietHours.${index}.weekdays`)} />
            <Button compact worksOffline variant="danger" label={t("quiet.remove")} onPress={() => remove(index)} />
          </View>
        </Card>
      ))}
      {periods.length < MAX_QUIET_PERIODS && (
        <Button
          compact
          worksOffline
          variant="plain"
          icon="add"
          label={t("quiet.add")}
          onPress={() => form.set("quietHours", [...periods, EVERY_NIGHT])}
        />
      )}
      <SubmitButton form={form} />
    </Sheet>
  );
}
