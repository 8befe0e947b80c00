import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Sheet, Text } from "@/components/ui";
import { copyText } from "@/lib/sharing";

export interface DeviceAddress {
  name: string;
  deviceUrl: string;
}

export function DeviceAddressSheet({ name, deviceUrl, onClose }: DeviceAddress & { onClose(): void }) {
  const { t } = useTranslation(["gates", "common"]);
  return (
    <Sheet title={t("address.title", { name })} onClose={onClose}>
      <Banner tone="warning" title={t("address.once")} message={t("address.hint")} />
      <Card padded>
        <Text selectable testID="device-address" variant="detail" tone="foreground">
          {deviceUrl}
        </Text>
      </Card>
      <Button
        worksOffline
        icon="content-copy"
        label={t("address.copy")}
        onPress={() => copyText(deviceUrl, t("address.copied"))}
      />
      <Button worksOffline variant="secondary" label={t("common:done")} onPress={onClose} />
    </Sheet>
  );
}
