import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unitsApi } from "@shared/units/api";
import { Card, Text } from "@/components/ui";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

/** Asks the server how far the import has come, for as long as it is shown. */
export function ImportProgress() {
  const { t } = useTranslation("units");
  const { id } = useStanding().site;
  const { data } = useRecord("units", unitsApi.importProgress, {
    params: { id },
    transient: true,
    refetchInterval: 300,
  });
  const { done = 0, total = 0 } = data ?? {};
  // The server's counts are 0 both before and after it stores the units.
  const [hasStored, setHasStored] = useState(false);
  if (total > 0 && !hasStored) setHasStored(true);
  const text =
    total > 0 ? t("progress.storing", { done, total }) : t(`progress.${hasStored ? "finishing" : "checking"}`);
  const percent = total > 0 ? Math.round((100 * done) / total) : hasStored ? 100 : 0;
  return (
    <Card padded>
      <Text variant="strong">{text}</Text>
      <View
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-border"
      >
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </Card>
  );
}
