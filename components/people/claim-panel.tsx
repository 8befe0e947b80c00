import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { IssuedClaim } from "@shared/people/api";
import { LinkPanel, Text } from "@/components/ui";
import { usePalette } from "@/hooks/use-palette";

/** A claim as a QR code, a link and a code to type. `message` goes before the link when it is shared. */
export function ClaimPanel({ claim, note, message }: { claim: IssuedClaim; note: string; message?: string }) {
  const { t } = useTranslation("people");
  const colorOf = usePalette();
  return (
    <>
      <Text variant="detail">{note}</Text>
      <View accessible role="img" aria-label={t("invite.qr")} className="self-center rounded-2xl bg-on-solid p-4">
        <QRCode
          value={claim.claimUrl}
          size={132}
          color={colorOf("call-ground")}
          backgroundColor={colorOf("on-solid")}
        />
      </View>
      <LinkPanel url={claim.claimUrl} code={claim.claimCode} message={message} />
    </>
  );
}
