import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_APPROVALS, peopleApi, type Person } from "@shared/people/api";
import { sitesApi } from "@shared/sites/api";
import { JoinCodeCard } from "@/components/sites/join-code-card";
import { BarText, Button, CheckRow, EmptyState, IconButton, PagedList, Text, toggled } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { usePagedList, useRecord, useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export const useJoinRequests = () =>
  usePagedList("people", peopleApi.joinRequests, { params: { id: useStanding().site.id } });

function NoRequests() {
  const { t } = useTranslation("people");
  const site = useRecord("sites", sitesApi.read, { params: { id: useStanding().site.id } }).data;
  return (
    <View className="px-4">
      <EmptyState icon="how-to-reg" title={t("requests.none")} />
      {site && <JoinCodeCard site={site} />}
    </View>
  );
}

export function RequestList() {
  const { t } = useTranslation("people");
  const params = { id: useStanding().site.id };
  const list = useJoinRequests();
  const [ticked, setTicked] = useState<string[]>([]);
  const loadedIds = list.items.map(({ id }) => id);
  const chosenIds = loadedIds.filter((id) => ticked.includes(id));
  const membershipIds = chosenIds.slice(0, MAX_APPROVALS);

  const decline = useWrite(peopleApi.endMembership, { refreshes: ["people"] });
  const approve = useWrite(peopleApi.approve, {
    refreshes: ["people"],
    onSuccess({ approved: count, fullUnits }) {
      if (fullUnits.length === 0) showToast(t("requests.approved", { count }));
      else showToast(t("requests.full", { count, units: fullUnits.join(", ") }), "danger");
    },
  });

  async function askToDecline({ id, displayName: name }: Person) {
    const question = { title: t("requests.declineTitle", { name }), action: t("requests.decline"), destructive: true };
    if (await confirm(question)) decline.mutate({ params: { id } });
  }

  const renderRequest = (person: Person) => (
    <View className="flex-row items-center border-b border-border pl-1 pr-2">
      <View className="flex-1">
        <CheckRow
          title={person.displayName}
          detail={t("requests.detail", { unit: person.unit?.label ?? "", email: person.email })}
          value={ticked.includes(person.id)}
          onChange={() => setTicked(toggled(ticked, person.id))}
        />
      </View>
      <IconButton
        icon="close"
        color="danger-text"
        label={t("requests.declineNamed", { name: person.displayName })}
        onPress={() => askToDecline(person)}
      />
    </View>
  );

  const allChosen = chosenIds.length === loadedIds.length;
  return (
    <>
      <PagedList
        list={list}
        extraData={ticked}
        keyOf={({ id }) => id}
        renderItem={renderRequest}
        header={
          loadedIds.length > 0 ? (
            <Text variant="detail" className="px-5 pb-1">
              {t("requests.hint")}
            </Text>
          ) : undefined
        }
        empty={<NoRequests />}
      />
      {loadedIds.length > 0 && (
        <BarText>
          <View className="flex-row flex-wrap gap-2 border-t border-border bg-surface px-4 py-3">
            <Button
              worksOffline
              variant="secondary"
              label={t(allChosen ? "requests.selectNone" : "requests.selectAll")}
              onPress={() => setTicked(allChosen ? [] : loadedIds)}
            />
            <Button
              className="grow"
              label={
                membershipIds.length > 0
                  ? t("requests.approveCount", { count: membershipIds.length })
                  : t("requests.approve")
              }
              disabled={membershipIds.length === 0}
              busy={approve.isPending}
              onPress={() => approve.mutate({ params, body: { membershipIds } })}
            />
          </View>
        </BarText>
      )}
    </>
  );
}
