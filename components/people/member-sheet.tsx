import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unitRole, type Person } from "@shared/people/api";
import { Button, Card, CardRow, ChoicePills, SelectSheet, Sheet, Text } from "@/components/ui";
import { formatDate } from "@/lib/dates";
import { placeName, roleName } from "@/lib/people/places";
import { useMemberActions } from "@/lib/people/use-member-actions";
import { useStanding } from "@/lib/session/me";
import { useUserId } from "@/lib/session/store";
import { useUnitChoices } from "./use-unit-choices";

export function MemberSheet({ person, onClose }: { person: Person; onClose(): void }) {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const { site } = useStanding();
  const { unit, role } = person;
  const isOther = person.userId !== useUserId();
  const actions = useMemberActions(person, onClose);
  const [moving, setMoving] = useState(false);
  const units = useUnitChoices(site, moving);

  function openList(unitId: string) {
    onClose();
    navigation.navigate("Recipients", { unitId });
  }

  return (
    <Sheet title={person.displayName} onClose={onClose}>
      <View className="px-1">
        <Text selectable>{person.email}</Text>
        <Text variant="detail">
          {t("member.since", { place: placeName(person), date: formatDate(person.since, site.timezone) })}
        </Text>
      </View>
      {unit?.kind === "residence" && (
        <ChoicePills
          label={t("role")}
          options={unitRole.options.map((value) => ({ value, label: roleName({ role: value }) }))}
          value={role === "resident" ? role : "recipient"}
          onChange={actions.setRole}
        />
      )}
      {(unit || isOther) && (
        <Card>
          {unit && (
            <CardRow
              icon="format-list-numbered"
              title={t("member.openList", { unit: unit.label })}
              onPress={() => openList(unit.id)}
            />
          )}
          {unit && <CardRow icon="swap-horiz" title={t("member.move")} onPress={() => setMoving(true)} />}
          {role !== "manager" && isOther && (
            <CardRow icon="admin-panel-settings" title={t("member.appoint")} onPress={actions.appoint} />
          )}
          {isOther && <CardRow icon="vpn-key" title={t("member.handOver")} onPress={actions.handOver} />}
        </Card>
      )}
      <Button variant="danger" label={actions.endLabel} busy={actions.busy} onPress={actions.end} />
      {moving && (
        <SelectSheet
          title={t("member.move")}
          {...units}
          value={unit?.id}
          onChoose={(option) => actions.move(option).then(() => setMoving(false))}
          onClose={() => setMoving(false)}
        />
      )}
    </Sheet>
  );
}
