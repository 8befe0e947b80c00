import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { staysApi, type EditedReservation, type Reservation } from "@shared/stays/api";
import { Button } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { useWrite } from "@/lib/queries/hooks";
import { useCan } from "@/lib/session/me";

interface Props {
  stay: Reservation;
  onDone(stay: EditedReservation): void;
}

function StayAction({ action, stay, onDone }: Props & { action: "reissueClaim" | "checkOut" | "cancel" }) {
  const { t } = useTranslation("stays");
  const write = useWrite(staysApi[action], { refreshes: ["stays"], onSuccess: onDone });
  const destructive = action !== "reissueClaim";

  async function ask() {
    const question = t(`${action}.confirm`, { returnObjects: true });
    if (await confirm({ ...question, destructive })) write.mutate({ params: { id: stay.id } });
  }

  return (
    <Button
      variant={destructive ? "danger" : "secondary"}
      label={t(`${action}.action`)}
      busy={write.isPending}
      onPress={ask}
    />
  );
}

export function StayActions(props: Props) {
  const mayIssue = useCan("stays.manage");
  const { state } = props.stay;
  if (state === "completed" || state === "cancelled") return null;
  return (
    <View className="gap-2 pt-2">
      {mayIssue && <StayAction action="reissueClaim" {...props} />}
      {state === "inStay" && <StayAction action="checkOut" {...props} />}
      <StayAction action="cancel" {...props} />
    </View>
  );
}
