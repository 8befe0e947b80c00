import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { failedWith, isWithdrawn, messageOf } from "@/lib/api/errors";
import { useOnline } from "@/lib/network/online";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Spinner } from "./spinner";
import { UpgradePrompt } from "./upgrade-prompt";

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What is stored stays readable when a reload fails, unless it is withdrawn. */
export const isReadable = ({ data, error }: Loadable<unknown>) => data !== undefined && !isWithdrawn(error);

/** Why a query has nothing to show: it is loading, it failed, or the device is offline. */
export function QueryFallback({ query: { error, refetch } }: { query: Loadable<unknown> }) {
  const { t } = useTranslation();
  if (!useOnline()) return <EmptyState icon="cloud-off" title={t("offline.title")} hint={t("offline.hint")} />;
  if (!error) {
    return (
      <View className="grow items-center justify-center p-10">
        <Spinner />
      </View>
    );
  }
  if (failedWith(error, "upgrade_required")) return <UpgradePrompt refusal={error} />;
  if (failedWith(error, "forbidden"))
    return <EmptyState icon="lock-outline" title={t("notAllowed")} hint={error.message} />;
  return (
    <EmptyState icon="error-outline" title={t("loadFailed")} hint={messageOf(error)}>
      <Button variant="secondary" label={t("tryAgain")} onPress={refetch} />
    </EmptyState>
  );
}

export function QueryState<Data>({ query, children }: { query: Loadable<Data>; children(data: Data): ReactNode }) {
  return query.data !== undefined && isReadable(query) ? children(query.data) : <QueryFallback query={query} />;
}
