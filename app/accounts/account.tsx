import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { PasswordSheet, RenameSheet } from "@/components/accounts/account-sheets";
import { Avatar, Banner, Button, Card, CardRow, Page } from "@/components/ui";
import { askToSignOut } from "@/lib/accounts/sign-out";
import { messageOf } from "@/lib/api/errors";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { useWrite } from "@/lib/queries/hooks";
import { useMe } from "@/lib/session/me";
import { forgetSession } from "@/lib/session/store";

function DeleteAccount() {
  const { t } = useTranslation("accounts");
  const [refusal, setRefusal] = useState<string>();
  const deletion = useWrite(accountsApi.deleteAccount, {
    // It may list sites to hand over first, which is more than a toast can hold.
    onError: (error) => setRefusal(messageOf(error)),
    onSuccess: () => void forgetSession().then(() => showToast(t("delete.done"))),
  });

  async function ask() {
    const question = { title: t("delete.title"), message: t("delete.message"), action: t("delete.confirm") };
    if (await confirm({ ...question, destructive: true })) deletion.mutate({});
  }

  return (
    <View className="mt-auto gap-4 pt-4">
      {!!refusal && <Banner tone="danger" message={refusal} />}
      <Button variant="danger" label={t("delete.action")} busy={deletion.isPending} onPress={ask} />
    </View>
  );
}

export function Account() {
  const { t } = useTranslation("accounts");
  const user = useMe()?.user;
  const [sheet, setSheet] = useState<"name" | "password">();
  const close = () => setSheet(undefined);
  if (!user) return null;

  return (
    <Page title={t("account.title")}>
      <Card>
        <CardRow leading={<Avatar name={user.displayName} />} title={user.displayName} detail={user.email} />
        <CardRow icon="badge" title={t("account.rename")} onPress={() => setSheet("name")} />
        <CardRow icon="lock-outline" title={t("account.changePassword")} onPress={() => setSheet("password")} />
      </Card>
      <Button worksOffline variant="secondary" icon="logout" label={t("signOut.action")} onPress={askToSignOut} />
      <DeleteAccount />
      {sheet === "name" && <RenameSheet displayName={user.displayName} onClose={close} />}
      {sheet === "password" && <PasswordSheet onClose={close} />}
    </Page>
  );
}
