import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { ImportResult } from "@shared/units/api";
import { ReachWarning } from "@/components/qr-codes/reach-warning";
import { Banner, Button, EmptyState } from "@/components/ui";
import { showFailure } from "@/lib/feedback/toast";
import { printHtml } from "@/lib/qr-codes/print";
import { sheetsHtml, slipCard } from "@/lib/qr-codes/printed-pages";
import { useStanding } from "@/lib/session/me";

export function ImportOutcome({ result: { created, unchanged, invited } }: { result: ImportResult }) {
  const { t } = useTranslation(["units", "common"]);
  const navigation = useNavigation();
  const { name } = useStanding().site;
  const mailed = invited?.every((claim) => claim.mailed);
  const printSlips = useMutation({
    mutationFn: async () => printHtml(await sheetsHtml((invited ?? []).map((slip) => slipCard(name, slip)))),
    onError: (error) => showFailure(error),
  });

  return (
    <>
      {invited && (
        <Banner
          tone={mailed ? "primary" : "warning"}
          title={t("result.invited", { count: invited.length })}
          message={t(mailed ? "result.mailed" : "result.notMailed")}
        >
          <Button
            compact
            worksOffline
            icon="print"
            label={t("result.printSlips")}
            busy={printSlips.isPending}
            onPress={printSlips.mutate}
          />
        </Banner>
      )}
      {invited?.[0] && <ReachWarning url={invited[0].claimUrl} />}
      <EmptyState
        icon="task-alt"
        title={created > 0 ? t("result.created", { count: created }) : t("result.nothing")}
        hint={unchanged > 0 ? t("result.unchanged", { count: unchanged }) : undefined}
      >
        <Button worksOffline label={t("common:done")} onPress={navigation.goBack} />
        <Button
          variant="plain"
          icon="print"
          label={t("result.printSheets")}
          onPress={() => navigation.dispatch(StackActions.replace("PrintSheets"))}
        />
      </EmptyState>
    </>
  );
}
