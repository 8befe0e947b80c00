import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LABEL_LENGTH } from "@shared/units/api";
import { ReachWarning } from "@/components/qr-codes/reach-warning";
import { Banner, Button, Card, CardRow, Page, RadioList, TextField } from "@/components/ui";
import { messageOf } from "@/lib/api/errors";
import { showFailure } from "@/lib/feedback/toast";
import { printHtml } from "@/lib/qr-codes/print";
import { preparePrintRun, type SheetKind } from "@/lib/qr-codes/print-run";
import { useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

export function PrintSheets({ route: { params } }: ScreenProps<"PrintSheets">) {
  const { t } = useTranslation("qrCodes", { keyPrefix: "sheets" });
  const { site } = useStanding();
  const [sheet, setSheet] = useState<SheetKind>(params?.sheet === "slips" ? "slips" : "codes");
  const [search, setSearch] = useState("");
  const [prepared, setPrepared] = useState(0);
  const run = useMutation({
    mutationFn: (cursor: string | undefined) => preparePrintRun({ site, sheet, search, cursor }, setPrepared),
  });
  const { cards = [], html = "", nextCursor } = run.data ?? {};
  const [first] = cards;
  const options = [
    { value: "codes" as const, icon: "qr-code-2" as const, label: t("codes"), detail: t("codesHint") },
    { value: "slips" as const, icon: "how-to-reg" as const, label: t("slips"), detail: t("slipsHint") },
  ];

  function choose(nextSheet: SheetKind, nextSearch: string) {
    setSheet(nextSheet);
    setSearch(nextSearch);
    run.reset();
  }

  const footer = first ? (
    <>
      <Button worksOffline icon="print" label={t("print")} onPress={() => printHtml(html).catch(showFailure)} />
      {!!nextCursor && <Button variant="secondary" label={t("next")} onPress={() => run.mutate(nextCursor)} />}
    </>
  ) : (
    <Button
      label={run.isPending ? t("preparing", { count: prepared }) : t("prepare")}
      busy={run.isPending}
      // After a failure this takes up the same run again, and spares the slips that are printed already.
      onPress={() => run.mutate(run.isError ? run.variables : undefined)}
    />
  );

  return (
    <Page title={t("title")} footer={footer}>
      {run.error && <Banner tone="danger" message={messageOf(run.error)} />}
      {run.isSuccess && !first && <Banner title={t("none")} message={t(`noneHint.${sheet}`)} />}
      {first && (
        <Banner
          tone="success"
          title={t("ready", { count: cards.length })}
          message={t("span", { first: first.title, last: (cards.at(-1) ?? first).title })}
        />
      )}
      {first && <ReachWarning url={first.url} />}
      {site.type === "condominium" ? (
        <RadioList label={t("what")} options={options} value={sheet} onChange={(next) => choose(next, search)} />
      ) : (
        <Card>
          <CardRow icon="qr-code-2" title={t("codes")} detail={t("codesHint")} />
        </Card>
      )}
      <TextField
        kind="verbatim"
        label={t("only")}
        hint={t("onlyHint")}
        maxLength={LABEL_LENGTH}
        value={search}
        onChange={(next) => choose(sheet, next)}
      />
    </Page>
  );
}
