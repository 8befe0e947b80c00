import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { Brand } from "@/components/accounts/brand";
import { Entrance } from "@/components/accounts/entrance";
import { ServerChoice } from "@/components/accounts/server-choice";
import { SignInNotice } from "@/components/calls/sign-in-notice";
import { Banner, Button, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { signIn } from "@/lib/accounts/sign-in";
import { useServerAddress } from "@/lib/session/server-address";
import { useSession } from "@/lib/session/store";

export function SignIn() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const noServer = useServerAddress(({ url }) => !url);
  const ended = useSession((state) => state.endedByServer);
  const password = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: accountsApi.login.body,
    defaults: { email: "", password: "" },
    save: signIn,
    guarded: false,
  });

  return (
    <Entrance title={t("signIn.title")} heading={<Brand />}>
      {ended && <Banner tone="warning" icon="logout" title={t("signIn.ended")} message={t("signIn.endedHint")} />}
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
      <Button
        variant="plain"
        className="-my-2"
        label={t("signIn.forgot")}
        disabled={noServer}
        onPress={() => navigation.navigate("ForgotPassword")}
      />
      <View className="gap-2 border-t border-border pt-4">
        <Text tone="muted" className="text-center">
          {t("signIn.new")}
        </Text>
        <Button
          worksOffline
          variant="secondary"
          label={t("signIn.register")}
          onPress={() => navigation.navigate("Register")}
        />
      </View>
      <SignInNotice />
    </Entrance>
  );
}
