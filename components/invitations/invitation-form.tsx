import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WEEKDAYS } from "@shared/api/week-fields";
import { isManager } from "@shared/access/authority";
import { invitationKinds, invitationsApi, type Invitation } from "@shared/invitations/api";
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
import { weekdayName } from "@/lib/dates";
import { draftOf, draftSchema } from "@/lib/invitations/draft";
import { useStanding } from "@/lib/session/me";
import { timeZoneLabel } from "@/lib/sites/time-zones";

type NamedUnit = Pick<Unit, "id" | "label">;

const optionOf = (unit: NamedUnit) => ({ value: unit.id, label: unit.label });

interface Props {
  /** The one to edit; with none, the form makes one. */
  invitation?: Invitation;
  /** Those that a new one can call; for a manager, the first page of them. */
  units?: NamedUnit[];
  defaultUnitId?: string;
  onSaved(invitation: Invitation): void;
}

export function InvitationForm({ invitation, units = [], defaultUnitId, onSaved }: Props) {
  const { t } = useTranslation("invitations");
  const standing = useStanding();
  const { site, accessPointIds } = standing;
  const form = useSchemaForm({
    schema: draftSchema(site.timezone),
    defaults: { ...draftOf(invitation, standing), unitId: invitation?.unitId ?? defaultUnitId },
    save: ({ unitId, ...body }) =>
      invitation
        ? request(invitationsApi.edit, { params: { id: invitation.id }, body })
        : request(invitationsApi.create, { params: { id: unitId }, body }),
    refreshes: ["invitations"],
    onSaved,
  });

  return (
    <Page
      title={t(invitation ? "editTitle" : "create")}
      subtitle={invitation && t("sameLink")}
      footer={<SubmitButton form={form} />}
    >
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
        <FieldNote hint={t("siteTime", { zone: timeZoneLabel(site.timezone) })} />
      </View>
      <AccessPointPicker among={accessPointIds} {...form.field("accessPointIds")} />
    </Page>
  );
}
