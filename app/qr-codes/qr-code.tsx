import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { qrCodesApi } from "@shared/qr-codes/api";
import { unitsApi } from "@shared/units/api";
import { DoorSign } from "@/components/qr-codes/door-sign";
import { ReachWarning } from "@/components/qr-codes/reach-warning";
import { Button, Card, EmptyState, LinkPanel, Page, QueryFallback, QueryState, Text } from "@/components/ui";
import { PauseCallsRow } from "@/components/units/pause-calls-row";
import { confirm } from "@/lib/feedback/confirm";
import { showFailure, showToast } from "@/lib/feedback/toast";
import { printHtml } from "@/lib/qr-codes/print";
import { signCard, signHtml, type PrintedCard } from "@/lib/qr-codes/printed-pages";
import { saveSignImage } from "@/lib/qr-codes/save-image";
import { useCodeOwner } from "@/lib/qr-codes/use-code-owner";
import { useRecord, useWrite } from "@/lib/queries/hooks";
import { useCan, useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

export function QrCodePage({ route: { params } }: ScreenProps<"QrCode">) {
  const { t } = useTranslation("qrCodes");
  const { site } = useStanding();
  const { unitId, isWholeHome, loading } = useCodeOwner(params?.unitId);
  const unit = useRecord("units", unitsApi.read, { params: { id: unitId ?? "" }, enabled: !!unitId });
  const codes = useRecord("qr-codes", qrCodesApi.current, {
    params: { id: site.id },
    query: { unitId },
    enabled: !loading,
  });
  const mayMake = useCan(unitId ? "unit.manage" : "site.manage", { unit: unit.data });
  const make = useWrite(qrCodesApi.create, { refreshes: ["qr-codes"] });
  const order = { params: { id: site.id }, body: { unitId } };
  const label = isWholeHome ? undefined : unit.data?.label;
  const about = label ? t("about.unit", { name: label }) : t(`about.${site.type}`);

  async function askToRegenerate() {
    const question = { title: t("regenerateTitle"), message: t("regenerateMessage"), action: t("regenerateAction") };
    if (await confirm({ ...question, destructive: true }))
      make.mutate(order, { onSuccess: () => showToast(t("regenerated")) });
  }

  return (
    <Page title={t("title")} subtitle={label}>
      {loading || (unitId && !unit.data) ? (
        <QueryFallback query={unit} />
      ) : (
        <QueryState query={codes}>
          {({ items: [code] }) =>
            code ? (
              <>
                <Sign card={signCard(site.name, code.url, label)} />
                <Text variant="detail" className="text-center">
                  {about}
                </Text>
                {mayMake && unit.data && (
                  <Card>
                    <PauseCallsRow unit={unit.data} />
                  </Card>
                )}
                {mayMake && (
                  <View className="gap-2">
                    <Button
                      variant="danger"
                      icon="refresh"
                      label={t("regenerate")}
                      busy={make.isPending}
                      onPress={askToRegenerate}
                    />
                    <Text variant="detail" className="text-center">
                      {t("regenerateHint")}
                    </Text>
                  </View>
                )}
              </>
            ) : (
              <EmptyState icon="qr-code-2" title={t("none")} hint={mayMake ? about : t("askResident")}>
                {mayMake && <Button label={t("make")} busy={make.isPending} onPress={() => make.mutate(order)} />}
              </EmptyState>
            )
          }
        </QueryState>
      )}
    </Page>
  );
}

function Sign({ card }: { card: PrintedCard }) {
  const { t } = useTranslation("qrCodes");
  const view = useRef<View>(null);
  const print = () => signHtml(card).then(printHtml).catch(showFailure);
  const save = () => view.current && saveSignImage({ view: view.current, card }).catch(showFailure);
  return (
    <>
      <ReachWarning url={card.url} />
      <DoorSign ref={view} card={card} />
      <View className="flex-row flex-wrap gap-2">
        <Button worksOffline className="grow" icon="print" label={t("print")} onPress={print} />
        <Button worksOffline className="grow" variant="secondary" icon="save-alt" label={t("save")} onPress={save} />
      </View>
      <LinkPanel secondary url={card.url} message={t("shareMessage", { name: card.title })} />
    </>
  );
}
