import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { chooseServer, serverChoice } from "@/lib/accounts/choose-server";
import { serverIsChangeable, useServerAddress } from "@/lib/session/server-address";
import { Card, CardRow, Sheet, SubmitButton, TextField } from "../ui";

function ServerSheet({ address, onClose }: { address: string; onClose(): void }) {
  const { t } = useTranslation("accounts");
  const form = useSchemaForm({ schema: serverChoice, defaults: { address }, save: chooseServer, onSaved: onClose });
  return (
    <Sheet title={t("server.title")} onClose={() => form.leave(onClose)}>
      <TextField
        autoFocus
        kind="url"
        label={t("server.label")}
        hint={t("server.hint")}
        {...form.field("address")}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("server.action")} />
    </Sheet>
  );
}

/** Which server this phone talks to. The web build has no choice. */
export function ServerChoice() {
  const { t } = useTranslation("accounts");
  const { url } = useServerAddress();
  const [editing, setEditing] = useState(false);
  if (!serverIsChangeable) return null;
  return (
    <>
      <Card>
        <CardRow
          icon="dns"
          tone={url ? "primary" : "warning"}
          title={t("server.title")}
          detail={url || t("server.missing")}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && <ServerSheet address={url} onClose={() => setEditing(false)} />}
    </>
  );
}
