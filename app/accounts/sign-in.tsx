import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Image, View, type TextInput } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import mark from "@/assets/images/mark.png";
import { Entrance } from "@/components/accounts/entrance";
import { ServerChoice } from "@/components/accounts/server-choice";
import { SignInNotice } from "@/components/calls/sign-in-notice";
import { Button, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { signIn } from "@/lib/accounts/sign-in";
import { useServerAddress } from "@/lib/session/server-address";

export function SignIn() {
  const { t } = useTranslation(["accounts", "common"]);
  const navigation = useNavigation();
  const noServer = useServerAddress(({ url }) => !url);
  const password = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: accountsApi.login.body,
    defaults: { email: "", password: "" },
    save: signIn,
    guarded: false,
  });

  return (
    <Entrance title={t("signIn.title")}>
      <View className="flex-row items-center gap-3 py-2">
        <Image aria-hidden source={mark} style={{ width: 56, height: 56 }} />
        <View className="flex-1">
          <Text variant="heading">{t("common:appName")}</Text>
          <Text tone="muted">{t("signIn.pitch")}</Text>
        </View>
      </View>
      <ServerChoice />
      <TextField
        kind="email"
        label={t("email")}
        {...form.field("email")}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        ref={password}
        kind="password"
        label={t("password")}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("signIn.title")} disabled={noServer} />
      <View className="gap-1">
        <Button
          worksOffline
          variant="secondary"
          label={t("signIn.register")}
          onPress={() => navigation.navigate("Register")}
        />
        <Button
          variant="plain"
          label={t("signIn.forgot")}
          disabled={noServer}
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </View>
      <SignInNotice />
    </Entrance>
  );
}
