import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { SECOND } from "@shared/durations";
import { mediaFor } from "@shared/sites/types";
import { ReadinessBanner } from "@/components/calls/readiness-banner";
import { Banner, Card, CardRow, Page, Section, SwitchRow, Text } from "@/components/ui";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { allowHeadsets, headsetsNeedPermission } from "@/lib/calls/device/headsets";
import { hasShortcuts } from "@/lib/calls/device/shortcuts";
import { showToast } from "@/lib/feedback/toast";
import { useOnline } from "@/lib/network/online";
import { backgroundService } from "@/lib/ringing/background-service";
import { useRingPreferences } from "@/lib/ringing/preferences";
import { sendTestRing } from "@/lib/ringing/test-ring";
import { useRingWarnings } from "@/lib/ringing/use-ring-warnings";
import { useMe } from "@/lib/session/me";

const LATER_SECONDS = 5;

/** Asked again on each return from the system's settings. */
const useSystemSetting = (name: string, ask: () => Promise<boolean> | undefined) =>
  useQuery({
    queryKey: [name],
    queryFn: async () => (await ask()) ?? false,
    staleTime: 0,
    networkMode: "always",
    meta: { transient: true },
  }).data;

export function RingSettings() {
  const { t } = useTranslation("ringing");
  const me = useMe();
  const preferences = useRingPreferences();
  const batteryRestricted = useSystemSetting("battery-restricted", () => backgroundService?.isBatteryRestricted());
  const headsetsBlocked = useSystemSetting("headsets-blocked", headsetsNeedPermission);
  const showsKeys = useWideLayout() && hasShortcuts;
  const online = useOnline();
  const allIsWell = useRingWarnings().length === 0 && online;
  const onlyWhileOpen = Platform.OS === "ios" && !me?.server.pushGateway;
  const takesVideo = me?.standings.some(({ site }) => mediaFor(site.type) === "video");

  function testLater() {
    sendTestRing(LATER_SECONDS * SECOND);
    showToast(t("test.waiting", { count: LATER_SECONDS }));
  }

  const switchOf = (name: keyof typeof preferences) => ({
    worksOffline: true,
    title: t(`${name}.title`),
    detail: t(`${name}.hint`),
    value: preferences[name],
    onChange: (value: boolean) => useRingPreferences.setState({ [name]: value }),
  });

  return (
    <Page title={t("title")}>
      <ReadinessBanner />
      {onlyWhileOpen && <Banner title={t("iphone.title")} message={t("iphone.hint")} />}
      {allIsWell && !onlyWhileOpen && (
        <Banner tone="success" title={t("ready")} message={Platform.OS === "web" ? t("browser") : undefined} />
      )}
      <Section label={t("test.section")}>
        <Card>
          <CardRow
            chevron={false}
            icon="ring-volume"
            title={t("test.now")}
            detail={t("test.nowHint")}
            onPress={() => sendTestRing()}
          />
          <CardRow
            chevron={false}
            icon="timer"
            title={t("test.later", { count: LATER_SECONDS })}
            detail={t("test.laterHint")}
            onPress={testLater}
          />
        </Card>
      </Section>
      <Section label={t("options")}>
        <Card>
          {backgroundService && <SwitchRow icon="phonelink-ring" {...switchOf("stayReady")} />}
          {preferences.stayReady && batteryRestricted && (
            <CardRow
              icon="battery-alert"
              tone="warning"
              title={t("battery.title")}
              detail={t("battery.hint")}
              onPress={() => void backgroundService?.openBatterySettings()}
            />
          )}
          {headsetsBlocked && (
            <CardRow
              icon="bluetooth-audio"
              title={t("headsets.title")}
              detail={t("headsets.hint")}
              onPress={allowHeadsets}
            />
          )}
          <SwitchRow icon="light-mode" {...switchOf("keepAwake")} />
          {takesVideo && <SwitchRow icon="videocam" {...switchOf("cameraOn")} />}
        </Card>
      </Section>
      {showsKeys && <Text variant="detail">{t("keys")}</Text>}
    </Page>
  );
}
