import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { PrintedCard } from "@/lib/qr-codes/printed-pages";

/** Dark on white in both themes: scanners need that, and it is what a saved image shows. */
export function DoorSign({ card: { url, title, subtitle, call }, ref }: { card: PrintedCard; ref: Ref<View> }) {
  const { t } = useTranslation("qrCodes");
  return (
    <View className="w-full max-w-sm self-center overflow-hidden rounded-2xl border border-border">
      <View ref={ref} collapsable={false} className="items-center bg-on-solid p-4">
        <Text className="text-center text-[18px] font-bold text-call-ground">{title}</Text>
        {!!subtitle && <Text className="text-center text-[13px] text-call-ground">{subtitle}</Text>}
        <View accessible role="img" aria-label={t("picture", { name: title })} className="p-4">
          <QRCode value={url} size={184} />
        </View>
        <Text className="text-center text-[15px] font-semibold text-call-ground">{call}</Text>
      </View>
    </View>
  );
}
