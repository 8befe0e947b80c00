import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { accountsApi } from "@shared/accounts/api";
import { Entrance } from "@/components/accounts/entrance";
import { Button, EmptyState, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";

export function ForgotPassword() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const [reply, setReply] = useState<{ mailed: boolean }>();
  const form = useSchemaForm({
    schema: accountsApi.requestPasswordReset.body,
    defaults: { email: "" },
    save: (body) => request(accountsApi.requestPasswordReset, { body }),
    onSaved: setReply,
    guarded: false,
  });

  const outcome = reply?.mailed ? "sent" : "noMail";
  return (
    <Entrance title={t("forgot.title")}>
      {reply ? (
        <EmptyState
          icon={reply.mailed ? "mark-email-read" : "support-agent"}
          title={t(`forgot.${outcome}`)}
          hint={t(`forgot.${outcome}Hint`, { email: form.values.email })}
        >
          <Button worksOffline label={t("forgot.back")} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <Text tone="muted">{t("forgot.hint")}</Text>
          <TextField kind="email" label={t("email")} {...form.field("email")} onSubmitEditing={form.submit} />
          <SubmitButton form={form} label={t("forgot.action")} />
        </>
      )}
    </Entrance>
  );
}
