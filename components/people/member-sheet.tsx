import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unitRole, type Person } from "@shared/people/api";
import { Button, Card, CardRow, ChoicePills, Sheet, Text } from "@/components/ui";
import { UnitField } from "@/components/units/unit-field";
import { formatDate } from "@/lib/dates";
import { placeableKind, placeName, roleName } from "@/lib/people/places";
import { useMemberActions } from "@/lib/people/use-member-actions";
import { useStanding } from "@/lib/session/me";
import { useUserId } from "@/lib/session/store";
import { useOnlyUnit } from "@/lib/units/use-only-unit";

export function MemberSheet({ person, onClose }: { person: Person; onClose(): void }) {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const { site } = useStanding();
  const { unit, role } = person;
  const isOther = person.userId !== useUserId();
  const { onlyUnit } = useOnlyUnit();
  const actions = useMemberActions(person, onClose);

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
      {unit && !onlyUnit && (
        <UnitField
          label={t("unit")}
          hint={t("member.moveHint")}
          kind={placeableKind(site)}
          value={unit.id}
          valueLabel={unit.label}
          onChange={actions.move}
        />
      )}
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
          {role !== "manager" && isOther && (
            <CardRow
              icon="admin-panel-settings"
              title={t("member.appoint")}
              detail={t("member.appointDetail")}
              onPress={actions.appoint}
            />
          )}
          {isOther && (
            <CardRow
              icon="vpn-key"
              title={t("member.handOver")}
              detail={t("member.handOverDetail")}
              onPress={actions.handOver}
            />
          )}
        </Card>
      )}
      <Button variant="danger" label={actions.endLabel} busy={actions.busy} onPress={actions.end} />
    </Sheet>
  );
}
