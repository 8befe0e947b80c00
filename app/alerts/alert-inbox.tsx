import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { planRefusalOf } from "@shared/access/authority";
import { alertsApi } from "@shared/alerts/api";
import { AlertRow } from "@/components/alerts/alert-row";
import { Button, EmptyState, IconButton, Page, PagedList, UpgradePrompt } from "@/components/ui";
import { alertReach } from "@/lib/alerts/queries";
import { useOnline } from "@/lib/network/online";
import { usePagedList, useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

/** Marks what shows as read. Gives the alerts that were unread, so they stand out until the person leaves the tab. */
function useReading(alerts: { id: string; sentAt: string; unread: boolean }[]) {
  const online = useOnline();
  const { mutate: markRead } = useWrite(alertsApi.markRead, { refreshes: ["alerts"] });
  const [newIds, setNewIds] = useState<string[]>([]);

  useFocusEffect(useCallback(() => () => setNewIds([]), []));
  useFocusEffect(
    useCallback(() => {
      const unread = alerts.filter((alert) => alert.unread);
      if (!unread[0] || !online) return;
      setNewIds((earlier) => [...earlier, ...unread.map(({ id }) => id)]);
      markRead({ body: { upTo: unread[0].sentAt } });
    }, [alerts, online, markRead]),
  );
  return newIds;
}

export function AlertInbox() {
  const { t } = useTranslation("alerts");
  const navigation = useNavigation();
  const standing = useStanding();
  const inbox = usePagedList("alerts", alertsApi.inbox);
  const newIds = useReading(inbox.items);
  const unpaid = planRefusalOf(standing, "alerts");
  const maySend = !unpaid && alertReach(standing).maySend;
  const compose = () => navigation.navigate("ComposeAlert");

  return (
    <Page
      title={t("title")}
      scroll={false}
      actions={maySend && <IconButton icon="edit" label={t("compose")} onPress={compose} />}
    >
      <PagedList
        list={inbox}
        extraData={newIds}
        keyOf={({ id }) => id}
        renderItem={(alert) => <AlertRow alert={alert} isNew={alert.unread || newIds.includes(alert.id)} />}
        header={
          unpaid && (
            <View className="p-4">
              <UpgradePrompt compact refusal={unpaid} />
            </View>
          )
        }
        empty={
          <EmptyState icon="campaign" title={t("empty.title")} hint={t("empty.hint")}>
            {maySend && <Button label={t("send")} onPress={compose} />}
          </EmptyState>
        }
      />
    </Page>
  );
}
