import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { alertsApi } from "@shared/alerts/api";
import {
  BarText,
  Button,
  CheckRow,
  EmptyState,
  OpenerField,
  PagedList,
  SearchField,
  Sheet,
  Text,
  toggled,
} from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

interface Props {
  unitId?: string;
  /** Undefined means everyone in the scope. */
  value: string[] | undefined;
  onChange(userIds: string[] | undefined): void;
  error?: string;
}

function RecipientsSheet({ unitId, value = [], onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation(["alerts", "common"]);
  const [search, setSearch] = useState("");
  const people = usePagedList("people", alertsApi.audience, {
    params: { id: useStanding().site.id },
    query: { unitId, q: useDebounced(search) },
    transient: true,
  });

  function toggle(userId: string) {
    const chosen = toggled(value, userId);
    onChange(chosen.length > 0 ? chosen : undefined);
  }

  return (
    <Sheet title={t("recipients.label")} onClose={onClose} scroll={false}>
      <SearchField className="mx-4 mb-2" value={search} onChange={setSearch} />
      <PagedList
        list={people}
        extraData={value}
        keyOf={({ userId }) => userId}
        renderItem={({ userId, displayName }) => (
          <CheckRow title={displayName} value={value.includes(userId)} onChange={() => toggle(userId)} />
        )}
        empty={<EmptyState icon="search-off" title={t(search ? "common:noMatches" : "recipients.none")} />}
      />
      <View className="gap-2 p-4">
        <BarText>
          <Text variant="detail">{t("recipients.hint")}</Text>
          <Button worksOffline label={t("common:done")} onPress={onClose} />
        </BarText>
      </View>
    </Sheet>
  );
}

export function RecipientsField(props: Props) {
  const { t } = useTranslation("alerts");
  const [open, setOpen] = useState(false);
  const shown = props.value ? t("recipients.chosen", { count: props.value.length }) : t("recipients.everyone");
  return (
    <>
      <OpenerField label={t("recipients.label")} shown={shown} error={props.error} onPress={() => setOpen(true)} />
      {open && <RecipientsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
