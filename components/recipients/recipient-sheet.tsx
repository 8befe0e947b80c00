import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { can } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import { recipientsApi, type Recipient, type RecipientList } from "@shared/recipients/api";
import { Button, Card, CardRow, Section, Sheet, SwitchRow, Text } from "@/components/ui";
import { useLargeText } from "@/hooks/use-large-text";
import { confirm } from "@/lib/feedback/confirm";
import { useWrite } from "@/lib/queries/hooks";
import type { RingOrder } from "@/lib/recipients/use-ring-order";
import { describeQuietHours, wordsFor } from "@/lib/recipients/wording";
import { useUserId } from "@/lib/session/store";
import { QuietHoursSheet } from "./quiet-hours-sheet";

interface Props {
  recipient: Recipient;
  unit: RecipientList["unit"];
  standing: Standing;
  order: RingOrder;
  onClose(): void;
}

function MoveButtons({ recipient, order: { own, derived, move } }: Pick<Props, "recipient" | "order">) {
  const { t } = useTranslation("recipients");
  const index = own.indexOf(recipient);
  const className = useLargeText() ? "w-full" : "grow basis-36";
  const look = { compact: true, variant: "secondary", className } as const;
  const to = (target: number) => ({
    disabled: target === index || !own[target],
    onPress: () => move(recipient.userId, target),
  });
  return (
    <Section label={t("place", { position: derived.length + index + 1, count: derived.length + own.length })}>
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} icon="arrow-upward" label={t("moveUp")} {...to(index - 1)} />
        <Button {...look} icon="arrow-downward" label={t("moveDown")} {...to(index + 1)} />
        {derived.length === 0 && <Button {...look} icon="star-outline" label={t("makePrimary")} {...to(0)} />}
        {own.length > 2 && (
          <Button {...look} icon="vertical-align-bottom" label={t("moveLast")} {...to(own.length - 1)} />
        )}
      </View>
    </Section>
  );
}

function RemoveButton({ recipient, unit, onClose }: Pick<Props, "recipient" | "unit" | "onClose">) {
  const { t } = useTranslation("recipients");
  const navigation = useNavigation();
  const { userId, displayName, keepsPlace } = recipient;
  const context = userId === useUserId() ? "self" : undefined;
  const leavesUnit = !!context && !keepsPlace;
  const remove = useWrite(recipientsApi.remove, {
    refreshes: ["recipients", "me"],
    onSuccess() {
      onClose();
      if (leavesUnit) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    },
  });

  async function ask() {
    const confirmed = await confirm({
      title: t("remove.title", { name: displayName, context }),
      message: t(keepsPlace ? "remove.keepsPlace" : "remove.losesPlace", { unit: unit.label, context }),
      action: t("remove.action"),
      destructive: true,
    });
    if (confirmed) remove.mutate({ params: { id: unit.id, userId } });
  }

  return <Button variant="danger" label={t("remove.fromList")} busy={remove.isPending} onPress={ask} />;
}

export function RecipientSheet({ recipient, unit, standing, order, onClose }: Props) {
  const { t } = useTranslation("recipients");
  const navigation = useNavigation();
  const [editsQuietHours, setEditsQuietHours] = useState(false);
  const update = useWrite(recipientsApi.update, { refreshes: ["recipients"] });
  const isOwnRow = recipient.source === "own";
  const hasOthers = order.own.length > 1;

  const mayMoveOut = recipient.role === "resident" && can(standing, "site.manage");

  function openUnit() {
    onClose();
    navigation.navigate("Unit", { unitId: unit.id }, { pop: true });
  }

  return (
    <Sheet title={recipient.displayName} onClose={onClose}>
      <Card>
        <SwitchRow
          icon="ring-volume"
          title={t("switch", wordsFor(unit))}
          detail={isOwnRow ? undefined : t("standInSwitchHint")}
          value={update.isPending ? update.variables.body.available : recipient.available}
          onChange={(available) =>
            update.mutate({ params: { id: unit.id, userId: recipient.userId }, body: { available } })
          }
        />
        {isOwnRow && (
          <CardRow
            icon="bedtime"
            title={t("quiet.title")}
            detail={describeQuietHours(recipient.quietHours)}
            onPress={() => setEditsQuietHours(true)}
          />
        )}
        {mayMoveOut && <CardRow icon="logout" title={t("moveOut")} detail={t("moveOutHint")} onPress={openUnit} />}
      </Card>
      {isOwnRow && hasOthers && can(standing, "unit.manage", { unit }) && <MoveButtons {...{ recipient, order }} />}
      {isOwnRow && hasOthers && <RemoveButton {...{ recipient, unit, onClose }} />}
      {isOwnRow && !hasOthers && <Text variant="detail">{t("remove.last")}</Text>}
      {editsQuietHours && (
        <QuietHoursSheet
          unitId={unit.id}
          recipient={recipient}
          timezone={standing.site.timezone}
          onClose={() => setEditsQuietHours(false)}
        />
      )}
    </Sheet>
  );
}
