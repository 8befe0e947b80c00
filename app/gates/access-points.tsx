import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { AccessPoint } from "@shared/gates/api";
import { AccessPointRow } from "@/components/gates/access-point-row";
import { AccessPointSheet } from "@/components/gates/access-point-sheet";
import { DeviceAddressSheet, type DeviceAddress } from "@/components/gates/device-address-sheet";
import { Banner, Button, Card, EmptyState, Page, QueryState, Text, UpgradePrompt } from "@/components/ui";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { translateMessage } from "@/lib/i18n";
import { useRefusal, useStanding } from "@/lib/session/me";

export function AccessPoints() {
  const { t } = useTranslation("gates");
  const navigation = useNavigation();
  const points = useAccessPoints(useStanding().site.id);
  const refusal = useRefusal("gates.manage");
  const [editing, setEditing] = useState<{ point?: AccessPoint }>();
  const [address, setAddress] = useState<DeviceAddress>();
  const [addedName, setAddedName] = useState<string>();

  if (refusal?.code === "forbidden") {
    return (
      <Page title={t("points.title")}>
        <EmptyState icon="lock-outline" title={translateMessage(refusal.message)} />
      </Page>
    );
  }

  function closeEditor(made?: DeviceAddress) {
    if (made && !editing?.point) setAddedName(made.name);
    setEditing(undefined);
    setAddress(made);
  }

  function chooseWhoElse() {
    setAddedName(undefined);
    navigation.navigate("Permissions");
  }

  return (
    <Page
      title={t("points.title")}
      footer={!refusal && <Button icon="add" label={t("points.add")} onPress={() => setEditing({})} />}
    >
      {refusal && <UpgradePrompt compact refusal={refusal} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          worksOffline
          className="grow"
          variant="secondary"
          icon="key"
          label={t("points.permissions")}
          onPress={chooseWhoElse}
        />
        <Button
          compact
          worksOffline
          className="grow"
          variant="secondary"
          icon="history"
          label={t("log.title")}
          onPress={() => navigation.navigate("AccessLog")}
        />
      </View>
      {!!addedName && (
        <Banner title={t("points.onlyYou", { name: addedName })} message={t("points.onlyYouHint")}>
          <Button compact worksOffline label={t("points.chooseWho")} onPress={chooseWhoElse} />
        </Banner>
      )}
      <QueryState query={points}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="sensor-door" title={t("points.empty")} hint={t("points.emptyHint")} />
          ) : (
            <>
              <Card>
                {items.map((point) => (
                  <AccessPointRow key={point.id} point={point} onPress={() => setEditing({ point })} />
                ))}
              </Card>
              <Text variant="detail" className="px-1">
                {t("points.testHint")}
              </Text>
            </>
          )
        }
      </QueryState>
      {editing && <AccessPointSheet point={editing.point} onClose={closeEditor} />}
      {address && <DeviceAddressSheet {...address} onClose={() => setAddress(undefined)} />}
    </Page>
  );
}
