import { useNavigation } from "@react-navigation/native";
import { isManager } from "@shared/access/authority";
import { Card, CardRow } from "@/components/ui";
import { useStanding } from "@/lib/session/me";
import { describeSubscription } from "@/lib/subscriptions/words";

/** Managers always see it; everyone else once gates are about to stop. */
export function SubscriptionBanner() {
  const standing = useStanding();
  const navigation = useNavigation();
  if (standing.subscription.status === "active" && !isManager(standing)) return null;

  const { title, message, tone } = describeSubscription(standing.subscription, standing.site.timezone);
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
