import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ImportResult } from "@shared/units/api";
import { ChoicePills, Page } from "@/components/ui";
import { FileForm } from "@/components/units/file-form";
import { ImportOutcome } from "@/components/units/import-outcome";
import { OneUnitForm } from "@/components/units/one-unit-form";
import { RangeForm } from "@/components/units/range-form";
import { useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

const ways = ["one", "range", "file"] as const;

export function AddUnits({ route: { params } }: ScreenProps<"AddUnits">) {
  const { t } = useTranslation("units");
  const { type } = useStanding().site;
  const [way, setWay] = useState<(typeof ways)[number]>("one");
  const [result, setResult] = useState<ImportResult>();
  const service = params?.kind === "serviceUnit";
  const options = ways.map((value) => ({ value, label: t(`add.${value}`) }));

  return (
    <Page title={t(service ? "add.service" : `list.add.${type}`)}>
      {result ? (
        <ImportOutcome result={result} />
      ) : (
        <>
          {type !== "home" && !service && (
            <ChoicePills filter label={t("add.how")} options={options} value={way} onChange={(next) => setWay(next)} />
          )}
          {way === "one" && <OneUnitForm service={service} />}
          {way === "range" && <RangeForm onImported={setResult} />}
          {way === "file" && <FileForm onImported={setResult} />}
        </>
      )}
    </Page>
  );
}
