import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { staysApi, type OwnStay } from "@shared/stays/api";
import { Button, Card, Text } from "@/components/ui";
import { formatDateTime } from "@/lib/dates";
import { tabsFor } from "@/lib/home/tabs";
import { useRecord } from "@/lib/queries/hooks";
import { useActiveStanding, useMe } from "@/lib/session/me";
import { StayStateTag } from "./stay-state-tag";
import { VisitorPageButton } from "./visitor-page-button";

function OneStay({ stay }: { stay: OwnStay }) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const standing = useActiveStanding();
  const hasServicesTab = standing?.site.id === stay.siteId && tabsFor(standing).includes("Services");
  return (
    <Card padded>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="detail">{stay.siteName}</Text>
          <Text role="heading" aria-level={2} variant="title">
            {t("own.room", { room: stay.roomLabel })}
          </Text>
        </View>
        <StayStateTag state={stay.state} />
      </View>
      <View className="flex-row gap-3">
        {(["checkIn", "checkOut"] as const).map((edge) => (
          <View key={edge} className="flex-1">
            <Text variant="label">{t(`own.${edge}`)}</Text>
            <Text>{formatDateTime(stay[edge], stay.timezone)}</Text>
          </View>
        ))}
      </View>
      {stay.state !== "inStay" && <VisitorPageButton stay={stay} />}
      {stay.state === "inStay" && hasServicesTab && (
        <Button
          worksOffline
          icon="room-service"
          label={t("own.callService")}
          onPress={() => navigation.navigate("Tabs", { screen: "Services" })}
        />
      )}
    </Card>
  );
}

/** A guest's own stays, in any hotel. */
export function StayCard() {
  const isGuest = useMe()?.memberships.some(({ role }) => role === "guest") ?? false;
  const stays = useRecord("stays", staysApi.own, { enabled: isGuest }).data?.items;
  return isGuest && stays?.map((stay) => <OneStay key={stay.id} stay={stay} />);
}
