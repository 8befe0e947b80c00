import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, CardRow } from "@/components/ui";
import { useCan } from "@/lib/session/me";
import { useJoinRequests } from "./request-list";

/** Tells a manager that people are waiting to be let in. */
export const RequestsNotice = () => (useCan("site.manage") ? <WaitingRequests /> : null);

function WaitingRequests() {
  const { t } = useTranslation("people");
  const { navigate } = useNavigation();
  const count = useJoinRequests().data?.pages[0]?.total;
  if (!count) return null;
  return (
    <Card>
      <CardRow
        icon="how-to-reg"
        tone="warning"
        title={t("requests.waiting", { count })}
        detail={t("requests.waitingHint")}
        onPress={() => navigate("People", { view: "requests" })}
      />
    </Card>
  );
}
