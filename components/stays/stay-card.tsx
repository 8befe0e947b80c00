import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { planRefusalOf } from "@shared/access/authority";
import { staysApi, type OwnStay } from "@shared/stays/api";
import { Button, Card, Text } from "@/components/ui";
import { useLargeText } from "@/hooks/use-large-text";
import { formatDateTime } from "@/lib/dates";
import { tabsFor } from "@/lib/home/tabs";
import { useRecord } from "@/lib/queries/hooks";
import { useActiveStanding, useMe, useStandingIn } from "@/lib/session/me";
import { StayStateTag } from "./stay-state-tag";
import { VisitorPageButton } from "./visitor-page-button";

function OneStay({ stay }: { stay: OwnStay }) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const large = useLargeText();
  const standing = useActiveStanding();
  const hasServicesTab = standing?.site.id === stay.siteId && tabsFor(standing).includes("Services");
  const inHotel = useStandingIn(stay.siteId);
  const callsFromApp = stay.state === "inStay" && !!inHotel && !planRefusalOf(inHotel, "hotel");
  return (
    <Card padded>
      <View className={clsx("items-start gap-2", !large && "flex-row")}>
        <View className={large ? "w-full" : "flex-1"}>
          <Text variant="detail">{stay.siteName}</Text>
          <Text role="heading" aria-level={2} variant="title">
            {t("room", { room: stay.roomLabel })}
          </Text>
        </View>
        <StayStateTag state={stay.state} />
      </View>
      <View className={clsx("gap-3", !large && "flex-row")}>
        {(["checkIn", "checkOut"] as const).map((edge) => (
          <View key={edge} className={clsx(!large && "flex-1")}>
            <Text variant="label">{t(`editor.${edge}`)}</Text>
            <Text>{formatDateTime(stay[edge], stay.timezone)}</Text>
          </View>
        ))}
      </View>
      {stay.state !== "inStay" && <Text variant="detail">{t(`own.${stay.state}`)}</Text>}
      {!callsFromApp && <VisitorPageButton stay={stay} />}
      {callsFromApp && hasServicesTab && (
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
