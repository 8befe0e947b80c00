import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { callFilters, type Call, type CallFilter } from "@shared/calls/api";
import { CallRow } from "@/components/calls/call-row";
import { CallStory } from "@/components/calls/call-story";
import { ChoicePills, EmptyState, Page, PagedList, SectionLabel, Tag } from "@/components/ui";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { useCalls, useCallSummary, useMarkSeenOnArrival, withDayHeadings } from "@/lib/calls/history";
import { useStanding } from "@/lib/session/me";

export function CallHistory() {
  const { t } = useTranslation("calls");
  const navigation = useNavigation();
  const wide = useWideLayout();
  const { site } = useStanding();
  const [filter, setFilter] = useState<CallFilter>("all");
  const [chosenId, setChosenId] = useState<string>();
  const calls = useCalls(site.id, filter);
  const rows = useMemo(() => withDayHeadings(calls.items, site.timezone), [calls.items, site.timezone]);
  const { holding } = useCallSummary(site.id);
  useMarkSeenOnArrival(site.id);

  // A wide screen has room for a call's timeline beside the list.
  const shownId = wide ? (calls.items.find(({ id }) => id === chosenId) ?? calls.items[0])?.id : undefined;
  const open = ({ id }: Call) => (wide ? setChosenId(id) : navigation.navigate("CallDetail", { callId: id }));
  const filters = callFilters.filter((value) => value !== "outgoing" || site.type !== "home");

  return (
    <Page
      wide
      scroll={false}
      title={t("title")}
      actions={holding > 0 && <Tag tone="warning" label={t("holding", { count: holding })} />}
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <ChoicePills<CallFilter>
            filter
            className="px-4 pt-2"
            label={t("filters.label")}
            options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <PagedList
            key={filter}
            list={{ ...calls, items: rows }}
            extraData={shownId}
            keyOf={(row) => (typeof row === "string" ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={(row) =>
              typeof row === "string" ? (
                <SectionLabel label={row} className="px-5 pb-1 pt-4" />
              ) : (
                <View className={clsx(row.id === shownId && "bg-surface")}>
                  <CallRow call={row} onPress={() => open(row)} />
                  {row.id === shownId && <View className="absolute inset-y-0 left-0 w-1 bg-primary" />}
                </View>
              )
            }
            empty={<EmptyState icon="call" title={t(`empty.${filter}.title`)} hint={t(`empty.${filter}.hint`)} />}
          />
        </View>
        {!!shownId && (
          <View className="flex-1 border-l border-border">
            <ScrollView tabIndex={0} contentContainerClassName="grow gap-4 p-4">
              <CallStory callId={shownId} />
            </ScrollView>
          </View>
        )}
      </View>
    </Page>
  );
}
