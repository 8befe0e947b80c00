import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, CardRow } from "../ui";

/** The two ways to a place in a site. */
export function SiteChoices({ onChoose }: { onChoose?(): void }) {
  const { t } = useTranslation("home");
  const navigation = useNavigation();

  function open(route: "EnterCode" | "CreateSite") {
    onChoose?.();
    navigation.navigate(route);
  }

  return (
    <Card>
      <CardRow icon="vpn-key" title={t("enterCode")} detail={t("enterCodeHint")} onPress={() => open("EnterCode")} />
      <CardRow
        icon="add-home"
        tone="success"
        title={t("createSite")}
        detail={t("createSiteHint")}
        onPress={() => open("CreateSite")}
      />
    </Card>
  );
}
