import { clsx } from "clsx";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { PrintedCard } from "@/lib/qr-codes/printed-pages";

/** It is a picture of paper, so the phone's text size leaves it alone. */
const Line = ({ className, children }: { className: string; children: string }) => (
  <Text allowFontScaling={false} className={clsx("w-full text-center text-call-ground", className)}>
    {children}
  </Text>
);

/** Dark on white in both themes: scanners need that, and it is what a saved image shows. */
export function DoorSign({ card: { url, title, subtitle, call }, ref }: { card: PrintedCard; ref: Ref<View> }) {
  const { t } = useTranslation("qrCodes");
  return (
    <View className="w-full max-w-sm self-center overflow-hidden rounded-2xl border border-border">
      <View ref={ref} collapsable={false} className="items-center bg-on-solid p-4">
        <Line className="text-[18px] font-bold">{title}</Line>
        {!!subtitle && <Line className="text-[13px]">{subtitle}</Line>}
        <View accessible role="img" aria-label={t("picture", { name: title })} className="p-4">
          <QRCode value={url} size={184} />
        </View>
        <Line className="text-[15px] font-semibold">{call}</Line>
      </View>
    </View>
  );
}
