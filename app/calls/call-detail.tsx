import { useTranslation } from "react-i18next";
import { CallStory } from "@/components/calls/call-story";
import { Page } from "@/components/ui";
import type { ScreenProps } from "../navigation/types";

export function CallDetail({ route: { params } }: ScreenProps<"CallDetail">) {
  const { t } = useTranslation("calls");
  return (
    <Page title={t("detail.title")}>
      <CallStory callId={params.callId} />
    </Page>
  );
}
