import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Standing } from "@shared/access/standing";
import type { IssuedClaim, Person } from "@shared/people/api";
import { RadioList, Sheet, SubmitButton, Text, TextField } from "@/components/ui";
import { UnitField } from "@/components/units/unit-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { inviteForm, offerableRoles, sendInvite } from "@/lib/people/invite-form";
import { placeableKind, roleName } from "@/lib/people/places";
import { useMe } from "@/lib/session/me";
import { useOnlyUnit } from "@/lib/units/use-only-unit";
import { IssuedInvite } from "./issued-invite";

interface Props {
  standing: Standing;
  /** Without one, the form asks which unit, and also offers the manager role. */
  unit?: Person["unit"];
  onClose(): void;
}

export function InviteSheet({ standing, unit, onClose }: Props) {
  const { t } = useTranslation("people");
  const { site } = standing;
  const sendsMail = useMe()?.server.mail;
  const roles = offerableRoles(standing, unit);
  const { onlyUnit } = useOnlyUnit();
  const [knownUnit] = useState(unit ?? onlyUnit);
  const [claim, setClaim] = useState<IssuedClaim>();
  const form = useSchemaForm({
    schema: inviteForm,
    defaults: { email: "", role: roles[0], unitId: knownUnit?.id ?? "" },
    save: (values) => sendInvite(site.id, values),
    refreshes: ["recipients", "people"],
    onSaved: setClaim,
  });
  const kind = unit?.kind ?? placeableKind(site) ?? "residence";
  const roleOptions = roles.map((role) => ({
    value: role,
    label: roleName({ role, unit: { kind } }),
    detail: t(`roleHints.${role}`),
  }));

  return (
    <Sheet title={t(claim ? "invite.ready" : "invite.title")} onClose={() => form.leave(onClose)}>
      {claim ? (
        <IssuedInvite claim={claim} email={form.values.email.trim()} siteName={site.name} onDone={onClose} />
      ) : (
        <>
          {unit && roles.length === 1 && <Text tone="muted">{t("invite.inTurn", { unit: unit.label })}</Text>}
          <TextField
            kind="email"
            autoComplete="off"
            label={t("invite.email")}
            hint={t(sendsMail ? "invite.mailHint" : "invite.shareHint")}
            {...form.field("email")}
            onSubmitEditing={form.submit}
          />
          {roles.length > 1 && <RadioList label={t("role")} options={roleOptions} {...form.field("role")} />}
          {!knownUnit && form.values.role !== "manager" && (
            <UnitField
              label={t("unit")}
              kind={form.values.role === "resident" ? "residence" : placeableKind(site)}
              {...form.field("unitId")}
            />
          )}
          <SubmitButton form={form} label={t("invite.action")} />
        </>
      )}
    </Sheet>
  );
}
