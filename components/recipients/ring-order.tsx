import { useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { can, isManager } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import type { Recipient, RecipientList } from "@shared/recipients/api";
import { Banner, Card, Section, Text } from "@/components/ui";
import { useOnline } from "@/lib/network/online";
import { useRingOrder } from "@/lib/recipients/use-ring-order";
import { useUserId } from "@/lib/session/store";
import { RecipientRow } from "./recipient-row";
import { RecipientSheet } from "./recipient-sheet";
import { SortableOnDemand } from "./sortable-on-demand";

export function WhoRingsFirst({ list: { items, ringsFirst } }: { list: RecipientList }) {
  const { t } = useTranslation("recipients");
  const first = items.find(({ userId }) => userId === ringsFirst);
  if (!useOnline()) return null;
  if (first) return <Banner tone="success" icon="ring-volume" message={t("ringsFirst", { name: first.displayName })} />;
  const holds = items.some(({ status }) => status === "busy");
  return <Banner tone="warning" title={t("nobodyRings")} message={t(holds ? "everyoneBusy" : "nobodyRingsHint")} />;
}

interface Props {
  list: RecipientList;
  standing: Standing;
  page: RefObject<ScrollView | null>;
}

export function RingOrderSection({ list, standing, page }: Props) {
  const { t } = useTranslation("recipients");
  const { unit } = list;
  const me = useUserId();
  const order = useRingOrder(list);
  const { derived, own, move } = order;
  const [openUserId, setOpenUserId] = useState<string>();
  const opened = list.items.find(({ userId }) => userId === openUserId);
  const manages = can(standing, "unit.manage", { unit });
  const draggable = useOnline() && manages && own.length > 1;

  function opener({ userId, source }: Recipient) {
    const mayEdit = source === "own" ? manages || userId === me : source === "standIn" && isManager(standing);
    return mayEdit ? () => setOpenUserId(userId) : undefined;
  }

  return (
    <Section label={t("order")}>
      {own.length > 0 && (
        <Text variant="detail" className="px-1">
          {t(draggable ? "dragHint" : "orderHint")}
        </Text>
      )}
      <Card>
        {derived.map((recipient) => (
          <RecipientRow position={1} key={recipient.userId} {...{ recipient, unit }} onPress={opener(recipient)} />
        ))}
        {own.length > 0 && (
          <SortableOnDemand
            items={own}
            keyOf={({ userId }) => userId}
            draggable={draggable}
            page={page}
            onDrop={move}
            renderItem={(recipient, index) => (
              <RecipientRow
                {...{ recipient, unit }}
                position={derived.length + index + 1}
                onPress={opener(recipient)}
                onMove={draggable ? (steps) => move(recipient.userId, index + steps) : undefined}
              />
            )}
          />
        )}
      </Card>
      {derived.map(({ source }) => (
        <Text key={source} variant="detail" className="px-1">
          {t(source === "guest" ? "guestHint" : "standInHint", { unit: unit.label })}
        </Text>
      ))}
      {opened && (
        <RecipientSheet recipient={opened} {...{ unit, standing, order }} onClose={() => setOpenUserId(undefined)} />
      )}
    </Section>
  );
}
