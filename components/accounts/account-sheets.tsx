import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { Sheet, SubmitButton, TextField } from "../ui";

export function RenameSheet({ displayName, onClose }: { displayName: string; onClose(): void }) {
  const { t } = useTranslation("accounts");
  const form = useSchemaForm({
    schema: accountsApi.rename.body,
    defaults: { displayName },
    save: (body) => request(accountsApi.rename, { body }),
    refreshes: ["me"],
    onSaved: onClose,
  });
  return (
    <Sheet title={t("account.rename")} onClose={() => form.leave(onClose)}>
      <TextField autoFocus label={t("name")} {...form.field("displayName")} onSubmitEditing={form.submit} />
      <SubmitButton form={form} />
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation("accounts");
  const newPassword = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: accountsApi.changePassword.body,
    defaults: { currentPassword: "", newPassword: "" },
    save: (body) => request(accountsApi.changePassword, { body }),
    onSaved() {
      onClose();
      showToast(t("account.passwordChanged"));
    },
  });
  return (
    <Sheet title={t("account.changePassword")} onClose={() => form.leave(onClose)}>
      <TextField
        autoFocus
        kind="password"
        label={t("account.currentPassword")}
        {...form.field("currentPassword")}
        enterKeyHint="next"
        onSubmitEditing={() => newPassword.current?.focus()}
      />
      <TextField
        ref={newPassword}
        kind="newPassword"
        label={t("newPassword")}
        hint={t("passwordHint")}
        {...form.field("newPassword")}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}
