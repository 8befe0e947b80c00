import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DOUBLE_TAP_MS } from "@shared/double-tap";
import { Banner, Button } from "@/components/ui";
import { useOnline } from "@/lib/network/online";
import { reconnectNow } from "@/lib/realtime/socket";
import { useRingWarnings } from "@/lib/ringing/use-ring-warnings";

/** Says so whenever this device would not ring, before a courier finds out. */
export function ReadinessBanner() {
  const { t } = useTranslation("ringing");
  const online = useOnline();
  const warnings = useRingWarnings();
  const [lingering, setLingering] = useState<typeof warnings>();

  /** A warning that went at once would pull a gate's button under the second half of a double tap. */
  function apply(remedy: () => void) {
    setLingering(warnings);
    setTimeout(() => setLingering(undefined), DOUBLE_TAP_MS);
    remedy();
  }

  // Every page already says that nothing rings offline, which leaves only the remedy to offer.
  if (!online) return <Button worksOffline compact variant="secondary" label={t("reconnect")} onPress={reconnectNow} />;
  return (lingering ?? warnings).map(({ cause, remedy }) => (
    <Banner
      key={cause}
      tone="warning"
      icon="notifications-off"
      title={t(`warnings.${cause}.title`)}
      message={t(`warnings.${cause}.hint`)}
    >
      <Button worksOffline compact label={t(`warnings.${cause}.action`)} onPress={() => apply(remedy)} />
    </Banner>
  ));
}
