import { useTranslation } from "react-i18next";
import { Banner, Button } from "@/components/ui";
import { useRingWarnings } from "@/lib/ringing/use-ring-warnings";

/** Says so whenever this device would not ring, before a courier finds out. */
export function ReadinessBanner() {
  const { t } = useTranslation("ringing");
  return useRingWarnings().map(({ cause, remedy }) => (
    <Banner
      key={cause}
      tone="warning"
      icon="notifications-off"
      title={t(`warnings.${cause}.title`)}
      message={t(`warnings.${cause}.hint`)}
    >
      <Button worksOffline compact label={t(`warnings.${cause}.action`)} onPress={remedy} />
    </Banner>
  ));
}
