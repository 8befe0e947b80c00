import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { canShare, copyText, shareText } from "@/lib/sharing";
import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";

interface Props {
  url: string;
  /** A code that can be typed in place of opening the link. */
  code?: string;
  /** Goes before the link when it is shared. */
  message?: string;
  /** The screen has another main action. */
  secondary?: boolean;
}

export function LinkPanel({ url, code, message, secondary }: Props) {
  const { t } = useTranslation();
  return (
    <Card padded>
      <Text selectable testID="link" variant="detail" tone="foreground">
        {url}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          worksOffline
          className="grow"
          variant={canShare || secondary ? "secondary" : "primary"}
          icon="content-copy"
          label={t("link.copy")}
          onPress={() => copyText(url)}
        />
        {canShare && (
          <Button
            compact
            worksOffline
            className="grow"
            variant={secondary ? "secondary" : "primary"}
            icon="share"
            label={t("link.share")}
            onPress={() => shareText(message ? `${message}\n${url}` : url)}
          />
        )}
      </View>
      {!!code && (
        <View className="items-center gap-1 border-t border-border pt-3">
          <Text variant="detail">{t("link.code")}</Text>
          <Text selectable testID="code" variant="heading" className="text-center tracking-widest">
            {code}
          </Text>
        </View>
      )}
    </Card>
  );
}
