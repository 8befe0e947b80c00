import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportResult } from "@shared/units/api";
import { ChoicePills, Page } from "@/components/ui";
import { FileForm } from "@/components/units/file-form";
import { ImportOutcome } from "@/components/units/import-outcome";
import { OneUnitForm } from "@/components/units/one-unit-form";
import { RangeForm } from "@/components/units/range-form";
import { useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

const ways = ["one", "range", "file"] as const;

/** Stays mounted while hidden, so that what was typed, and an import under way, outlive a look at another way. */
function Pane({ shown, children }: { shown: boolean; children: ReactNode }) {
  return (
    <View className={shown ? "gap-4" : "hidden"} aria-hidden={!shown}>
      {children}
    </View>
  );
}

export function AddUnits({ route: { params } }: ScreenProps<"AddUnits">) {
  const { t } = useTranslation("units");
  const { type } = useStanding().site;
  const [way, setWay] = useState<(typeof ways)[number]>("one");
  const [result, setResult] = useState<ImportResult>();
  const service = params?.kind === "serviceUnit";
  const inBulk = type !== "home" && !service;
  const options = ways.map((value) => ({ value, label: t(`add.${value}`) }));

  return (
    <Page title={t(service ? "add.service" : `list.add.${type}`)}>
      {result ? (
        <ImportOutcome result={result} />
      ) : (
        <>
          {inBulk && (
            <ChoicePills filter label={t("add.how")} options={options} value={way} onChange={(next) => setWay(next)} />
          )}
          <Pane shown={way === "one"}>
            <OneUnitForm service={service} autoFocus={!inBulk} />
          </Pane>
          {inBulk && (
            <>
              <Pane shown={way === "range"}>
                <RangeForm onImported={setResult} />
              </Pane>
              <Pane shown={way === "file"}>
                <FileForm onImported={setResult} />
              </Pane>
            </>
          )}
        </>
      )}
    </Page>
  );
}
