import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { accountsApi } from "@shared/accounts/api";
import { Entrance } from "@/components/accounts/entrance";
import { Button, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { beginSession, forgetSession, useUserId } from "@/lib/session/store";
import type { ScreenProps } from "../navigation/types";

export function ResetPassword({ route: { params } }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const signedOut = !useUserId();
  const form = useSchemaForm({
    schema: accountsApi.resetPassword.body,
    defaults: { token: params.token, password: "" },
    async save(body) {
      const signedIn = await request(accountsApi.resetPassword, { body });
      // Whoever was signed in here makes way, even the same person: the reset has ended that session.
      await forgetSession();
      await beginSession(signedIn);
    },
    guarded: false,
  });

  return (
    <Entrance title={t("reset.title")}>
      <Text tone="muted">{t("reset.hint")}</Text>
      <TextField
        kind="newPassword"
        label={t("newPassword")}
        hint={t("passwordHint")}
        {...form.field("password")}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("reset.action")} />
      {signedOut && !!form.failure() && (
        <Button
          variant="plain"
          label={t("reset.again")}
          onPress={() => navigation.dispatch(StackActions.replace("ForgotPassword"))}
        />
      )}
    </Entrance>
  );
}
