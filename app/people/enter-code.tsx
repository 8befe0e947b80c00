import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { peopleApi } from "@shared/people/api";
import { Button, Page, SubmitButton, Text, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { codeIn, lookUpCode, type JoinOffer } from "@/lib/people/code-lookup";
import { goHome } from "@/lib/people/go-home";

function AskToJoin({ offer: { code, siteName, asksForUnit }, onBack }: { offer: JoinOffer; onBack(): void }) {
  const { t } = useTranslation("people");
  const form = useSchemaForm({
    schema: peopleApi.requestToJoin.body,
    defaults: { code, unitLabel: "" },
    save: (body) => request(peopleApi.requestToJoin, { body }),
    refreshes: ["me"],
    onSaved: goHome,
  });
  return (
    <Page title={t("join.title")} footer={<SubmitButton form={form} label={t("join.action")} />}>
      <Text variant="heading">{siteName}</Text>
      <Text tone="muted">{t("join.hint")}</Text>
      {asksForUnit && (
        <TextField
          autoFocus
          kind="verbatim"
          label={t("join.unit")}
          hint={t("join.unitHint")}
          {...form.field("unitLabel")}
          onSubmitEditing={form.submit}
        />
      )}
      <Button worksOffline variant="plain" label={t("join.otherCode")} onPress={onBack} />
    </Page>
  );
}

export function EnterCode() {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const [offer, setOffer] = useState<JoinOffer>();
  const form = useSchemaForm({
    schema: peopleApi.claim.body,
    defaults: { code: "" },
    save: ({ code }) => lookUpCode(code),
    onSaved: ({ code, join }) => (join ? setOffer(join) : navigation.navigate("Claim", { code })),
    guarded: false,
  });

  if (offer) return <AskToJoin offer={offer} onBack={() => setOffer(undefined)} />;
  return (
    <Page title={t("code.title")} footer={<SubmitButton form={form} label={t("code.next")} />}>
      <TextField
        autoFocus
        kind="code"
        label={t("code.label")}
        hint={t("code.hint")}
        {...form.field("code")}
        onChange={(typed) => form.set("code", codeIn(typed))}
        onSubmitEditing={form.submit}
      />
    </Page>
  );
}
