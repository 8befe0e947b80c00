import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WEEKDAYS } from "@shared/api/week-fields";
import { isManager } from "@shared/access/authority";
import { id } from "@shared/api/fields";
import { invitationForm, invitationKinds, invitationsApi, type Invitation } from "@shared/invitations/api";
import type { Unit } from "@shared/units/api";
import { AccessPointPicker } from "@/components/gates/access-point-picker";
import {
  ChoicePills,
  DateField,
  FieldNote,
  Page,
  SelectField,
  SubmitButton,
  TextField,
  TimeField,
  TogglePills,
} from "@/components/ui";
import { UnitField } from "@/components/units/unit-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { DATE_FORMAT, inZone, weekdayName } from "@/lib/dates";
import { useStanding } from "@/lib/session/me";

type NamedUnit = Pick<Unit, "id" | "label">;

const schema = invitationForm.safeExtend({ unitId: id });

const optionOf = (unit: NamedUnit) => ({ value: unit.id, label: unit.label });

interface Props {
  /** Those to choose from; for a manager, the first page of them. */
  units: NamedUnit[];
  defaultUnitId: string | undefined;
  onSaved(invitation: Invitation): void;
}

export function InvitationForm({ units, defaultUnitId, onSaved }: Props) {
  const { t } = useTranslation("invitations");
  const standing = useStanding();
  const { site, accessPointIds } = standing;
  const today = inZone(site.timezone).format(DATE_FORMAT);
  const form = useSchemaForm({
    schema,
    defaults: {
      unitId: defaultUnitId,
      guestName: "",
      kind: "visitor",
      startDate: today,
      endDate: today,
      weekdays: WEEKDAYS,
      timeFrom: "00:00",
      timeTo: "24:00",
      accessPointIds: accessPointIds.length === 1 ? accessPointIds : [],
    },
    save: ({ unitId, ...body }) => request(invitationsApi.create, { params: { id: unitId }, body }),
    refreshes: ["invitations"],
    onSaved,
  });

  // The form is taller than a phone, so a field's error may be out of sight.
  const hasErrors = invitationForm.keyof().options.some((name) => form.field(name).error);
  const footer = (
    <>
      {hasErrors && <FieldNote error={t("checkFields")} />}
      <SubmitButton form={form} />
    </>
  );

  return (
    <Page title={t("create")} footer={footer}>
      <TextField label={t("name")} autoCapitalize="words" {...form.field("guestName")} />
      <ChoicePills
        label={t("kind")}
        options={invitationKinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        {...form.field("kind")}
      />
      {units.length > 1 &&
        (isManager(standing) ? (
          <UnitField
            label={t("unit")}
            valueLabel={units.find((unit) => unit.id === defaultUnitId)?.label}
            {...form.field("unitId")}
          />
        ) : (
          <SelectField label={t("unit")} options={units.map(optionOf)} {...form.field("unitId")} />
        ))}
      <View className="flex-row flex-wrap gap-3">
        <DateField className="flex-1" label={t("startDate")} {...form.field("startDate")} />
        <DateField className="flex-1" label={t("endDate")} {...form.field("endDate")} />
      </View>
      <TogglePills
        label={t("weekdays")}
        options={WEEKDAYS.map((weekday) => ({ value: weekday, label: weekdayName(weekday) }))}
        {...form.field("weekdays")}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          <TimeField className="flex-1" label={t("timeFrom")} {...form.field("timeFrom")} />
          <TimeField endOfDay className="flex-1" label={t("timeTo")} {...form.field("timeTo")} />
        </View>
        <FieldNote hint={t("siteTime", { zone: site.timezone.replaceAll("_", " ") })} />
      </View>
      <AccessPointPicker among={accessPointIds} {...form.field("accessPointIds")} />
    </Page>
  );
}
