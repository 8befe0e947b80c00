import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { SiteChoices } from "@/components/home/site-choices";
import { Avatar, Card, CardRow, Page, Section, Text } from "@/components/ui";
import { useActiveStanding, useMe } from "@/lib/session/me";
import { serverUrl } from "@/lib/session/server-address";
import { SiteSections } from "./site-sections";

export function Settings() {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const user = useMe()?.user;
  const standing = useActiveStanding();
  if (!user) return null;

  return (
    <Page title={t("common:tabs.Settings")}>
      <Card>
        <CardRow
          leading={<Avatar name={user.displayName} />}
          title={t("account")}
          detail={user.email}
          onPress={() => navigation.navigate("Account")}
        />
        <CardRow
          icon="ring-volume"
          tone="success"
          title={t("ringing")}
          detail={t("ringingHint")}
          onPress={() => navigation.navigate("RingSettings")}
        />
      </Card>
      {standing && <SiteSections />}
      <Section label={t(standing ? "otherSites" : "firstSite")}>
        <SiteChoices />
      </Section>
      <Text variant="detail" className="text-center">
        {t("version", {
          version: Constants.expoConfig?.version ?? "",
          server: serverUrl().replace(/^https?:\/\//, ""),
        })}
      </Text>
    </Page>
  );
}
