import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isManager } from "@shared/access/authority";
import { Button, Card, EmptyState, Section } from "@/components/ui";
import { useCalls } from "@/lib/calls/history";
import { tabsFor } from "@/lib/home/tabs";
import { useStanding } from "@/lib/session/me";
import { CallRow } from "./call-row";

const SHOWN = 3;

export function RecentCalls() {
  const { t } = useTranslation("calls");
  const navigation = useNavigation();
  const standing = useStanding();
  const { items, data } = useCalls(standing.site.id, "all");
  if (!data) return null;
  if (items.length === 0) {
    const title = t(isManager(standing) ? "empty.all.title" : "recent.none");
    return <EmptyState icon="history" title={title} hint={t("empty.all.hint")} />;
  }
  const seeAll = tabsFor(standing).includes("Calls") && (
    <Button
      worksOffline
      compact
      variant="plain"
      label={t("recent.all")}
      spokenLabel={t("recent.allSpoken")}
      onPress={() => navigation.navigate("Tabs", { screen: "Calls" })}
    />
  );
  return (
    <Section label={t("recent.title")} action={seeAll}>
      <Card>
        {items.slice(0, SHOWN).map((call) => (
          <CallRow
            inCard
            key={call.id}
            call={call}
            onPress={() => navigation.navigate("CallDetail", { callId: call.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
