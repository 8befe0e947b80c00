import { useNavigation } from "@react-navigation/native";
import { Card, CardRow } from "@/components/ui";
import { isOnlyGuest } from "@/lib/home/tabs";
import { useStanding } from "@/lib/session/me";
import { describeSubscription } from "@/lib/subscriptions/words";

/** For all who live or work in the site. A hotel's plan is no concern of its guests. */
export function SubscriptionBanner() {
  const standing = useStanding();
  const navigation = useNavigation();
  if (isOnlyGuest(standing)) return null;

  const { title, message, tone } = describeSubscription(standing);
  return (
    <Card>
      <CardRow
        icon="workspace-premium"
        tone={tone}
        title={title}
        titleTone={tone === "primary" ? undefined : tone}
        detail={message}
        onPress={() => navigation.navigate("Subscription")}
      />
    </Card>
  );
}
