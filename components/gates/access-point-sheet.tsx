import { useTranslation } from "react-i18next";
import { accessPointForm, gatesApi, type AccessPoint } from "@shared/gates/api";
import { Button, Sheet, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { confirm } from "@/lib/feedback/confirm";
import { useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import type { DeviceAddress } from "./device-address-sheet";

interface Props {
  /** None for a new one. */
  point?: AccessPoint;
  /** With the device's address, when one was just made. */
  onClose(address?: DeviceAddress): void;
}

function DestructiveActions({ point: { id, name }, onClose }: Required<Props>) {
  const { t } = useTranslation(["gates", "common"]);
  const replace = useWrite(gatesApi.replaceSecret, { refreshes: ["access-points"], onSuccess: onClose });
  const remove = useWrite(gatesApi.remove, { refreshes: ["access-points", "me"], onSuccess: () => onClose() });

  async function askToReplace() {
    const title = t("address.replaceTitle", { name });
    const question = { title, message: t("address.replaceMessage"), action: t("address.replaceAction") };
    if (await confirm({ ...question, destructive: true })) replace.mutate({ params: { id } });
  }

  async function askToRemove() {
    const question = { title: t("remove.title", { name }), message: t("remove.message"), action: t("common:delete") };
    if (await confirm({ ...question, destructive: true })) remove.mutate({ params: { id } });
  }

  return (
    <>
      <Button variant="secondary" label={t("address.replace")} busy={replace.isPending} onPress={askToReplace} />
      <Button variant="danger" label={t("remove.action")} busy={remove.isPending} onPress={askToRemove} />
    </>
  );
}

export function AccessPointSheet({ point, onClose }: Props) {
  const { t } = useTranslation("gates");
  const { site } = useStanding();
  const form = useSchemaForm({
    schema: accessPointForm,
    defaults: { name: point?.name ?? "", deviceId: point?.deviceId ?? "" },
    save: (body): Promise<DeviceAddress | undefined> =>
      point
        ? request(gatesApi.edit, { params: { id: point.id }, body }).then(() => undefined)
        : request(gatesApi.add, { params: { id: site.id }, body }),
    refreshes: ["access-points", "me"],
    onSaved: onClose,
  });

  return (
    <Sheet title={point?.name ?? t("points.add")} onClose={() => form.leave(onClose)}>
      <TextField label={t("points.name")} placeholder={t("points.namePlaceholder")} {...form.field("name")} />
      <TextField
        kind="verbatim"
        label={t("points.deviceId")}
        hint={t("points.deviceIdHint")}
        onSubmitEditing={form.submit}
        {...form.field("deviceId")}
      />
      <SubmitButton form={form} />
      {point && <DestructiveActions point={point} onClose={onClose} />}
    </Sheet>
  );
}
