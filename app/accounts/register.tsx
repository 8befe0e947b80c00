import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { Entrance } from "@/components/accounts/entrance";
import { ServerChoice } from "@/components/accounts/server-choice";
import { Button, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { useServerAddress } from "@/lib/session/server-address";
import { beginSession } from "@/lib/session/store";

export function Register() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const noServer = useServerAddress(({ url }) => !url);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: accountsApi.register.body,
    defaults: { displayName: "", email: "", password: "" },
    save: (body) => request(accountsApi.register, { body }).then(beginSession),
  });

  return (
    <Entrance title={t("register.title")}>
      <ServerChoice />
      <TextField
        label={t("name")}
        hint={t("register.nameHint")}
        {...form.field("displayName")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => email.current?.focus()}
      />
      <TextField
        ref={email}
        kind="email"
        label={t("email")}
        {...form.field("email")}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        ref={password}
        kind="newPassword"
        label={t("password")}
        hint={t("passwordHint")}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("register.action")} disabled={noServer} />
      <Button worksOffline variant="plain" label={t("register.signIn")} onPress={navigation.goBack} />
    </Entrance>
  );
}
