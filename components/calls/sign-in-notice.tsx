import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Banner } from "@/components/ui";

export function SignInNotice() {
  const { t } = useTranslation("ringing");
  return Platform.OS === "ios" ? <Banner icon="phone-iphone" message={t("iphone.atSignIn")} /> : null;
}
