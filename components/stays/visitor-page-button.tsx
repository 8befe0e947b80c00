import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import type { OwnStay } from "@shared/stays/api";
import { Button } from "@/components/ui";
import { showFailure } from "@/lib/feedback/toast";

/** The desk can always be reached this way: outside the stay, and whatever the hotel's plan. */
export function VisitorPageButton({ stay }: { stay: OwnStay }) {
  const { t } = useTranslation("stays");
  return (
    <Button
      compact
      variant="secondary"
      icon="open-in-new"
      label={t("own.visitorPage")}
      onPress={() => openURL(stay.visitorPageUrl).catch(showFailure)}
    />
  );
}
