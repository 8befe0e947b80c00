import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { planRefusalOf } from "@shared/access/authority";
import { ALERT_BODY_LENGTH, ALERT_TITLE_LENGTH, alertsApi } from "@shared/alerts/api";
import { RecipientsField } from "@/components/alerts/recipients-field";
import { ChoicePills, EmptyState, Page, SubmitButton, TextField, UpgradePrompt } from "@/components/ui";
import { UnitField } from "@/components/units/unit-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { alertReach } from "@/lib/alerts/queries";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { useStanding } from "@/lib/session/me";

export function ComposeAlert() {
  const { t } = useTranslation("alerts");
  const navigation = useNavigation();
  const standing = useStanding();
  const { site } = standing;
  const { wholeSite, ownUnits, maySend } = alertReach(standing);
  const unpaid = planRefusalOf(standing, "alerts");

  const form = useSchemaForm({
    schema: alertsApi.send.body,
    defaults: { title: "", body: "", ...(wholeSite ? { scope: "site" } : { scope: "unit", unitId: ownUnits[0]?.id }) },
    save: (body) => request(alertsApi.send, { params: { id: site.id }, body }),
    onSaved({ recipientCount }) {
      showToast(t("sent", { count: recipientCount }));
      navigation.goBack();
    },
  });
  const { scope, unitId, title, body } = form.values;

  function address(nextScope: typeof scope, nextUnitId?: string) {
    form.set("scope", nextScope);
    form.set("unitId", nextUnitId);
    form.set("recipientIds", undefined);
  }

  if (unpaid || !maySend) {
    return (
      <Page title={t("compose")}>
        {unpaid ? (
          <UpgradePrompt refusal={unpaid} />
        ) : (
          <EmptyState icon="lock-outline" title={t("notAllowed.title")} hint={t("notAllowed.hint")} />
        )}
      </Page>
    );
  }

  const unitWord = site.type === "hotel" ? "room" : "unit";
  const unitField = { ...form.field("unitId"), onChange: (chosen: string) => address("unit", chosen) };
  return (
    <Page title={t("compose")} subtitle={site.name} footer={<SubmitButton form={form} icon="send" label={t("send")} />}>
      {wholeSite ? (
        <>
          <ChoicePills
            label={t("fields.scope")}
            options={[
              { value: "site", label: t("scopes.site") },
              { value: "unit", label: t(`scopes.${unitWord}`) },
            ]}
            value={scope}
            onChange={(chosen) => address(chosen)}
          />
          {scope === "unit" && <UnitField label={t(`fields.${unitWord}`)} {...unitField} />}
        </>
      ) : (
        <ChoicePills
          label={t("fields.scope")}
          options={ownUnits.map(({ id, label }) => ({ value: id, label }))}
          {...unitField}
        />
      )}
      {(scope === "site" || !!unitId) && (
        <RecipientsField unitId={unitId ?? undefined} {...form.field("recipientIds")} />
      )}
      <TextField
        label={t("fields.title")}
        hint={t("length", { used: title.length, most: ALERT_TITLE_LENGTH })}
        {...form.field("title")}
      />
      <TextField
        multiline
        label={t("fields.body")}
        hint={t("length", { used: body.length, most: ALERT_BODY_LENGTH })}
        {...form.field("body")}
      />
    </Page>
  );
}
