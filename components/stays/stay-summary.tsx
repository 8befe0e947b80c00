import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IssuedClaim } from "@shared/people/api";
import { staysApi, type EditedReservation, type Reservation } from "@shared/stays/api";
import { Button, Card, Text } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { useWrite } from "@/lib/queries/hooks";
import { useCan, useStanding } from "@/lib/session/me";
import { actionsOn, claimOf, type StayAction } from "@/lib/stays/actions";
import { guestOf, periodOf } from "@/lib/stays/words";
import { StayStateTag } from "./stay-state-tag";

const variants = { checkIn: "primary", checkOut: "secondary", reissueClaim: "secondary", cancel: "danger" } as const;

interface Props {
  stay: Reservation;
  onClaim(claim: IssuedClaim): void;
  onChanged(): void;
  /** Outside the editor, the way to it. */
  onEdit?(): void;
}

function ActionButton({ action, stay, onClaim, onChanged }: Props & { action: StayAction }) {
  const { t } = useTranslation("stays");
  const names = { guest: guestOf(stay), room: stay.roomLabel };
  const write = useWrite(staysApi[action], {
    refreshes: ["stays"],
    onSuccess(changed: EditedReservation) {
      const claim = claimOf(changed);
      if (claim) return onClaim(claim);
      if (action !== "reissueClaim") showToast(t(`${action}.done`, names));
      onChanged();
    },
  });

  async function ask() {
    const question = t(`${action}.confirm`, { returnObjects: true, ...names });
    const destructive = action === "checkOut" || action === "cancel";
    if (await confirm({ ...question, destructive })) write.mutate({ params: { id: stay.id } });
  }

  return (
    <Button
      compact
      className="grow"
      variant={variants[action]}
      label={t(`${action}.action`)}
      busy={write.isPending}
      onPress={ask}
    />
  );
}

/** A stay as the desk sees it, with what can be done about it now. */
export function StaySummary(props: Props) {
  const { t } = useTranslation("stays");
  const { stay, onEdit } = props;
  const { timezone } = useStanding().site;
  const paid = useCan("stays.manage");
  // Cancelling is rare, so it is left to the editor.
  const actions = actionsOn(stay, paid).filter((action) => !onEdit || action !== "cancel");
  const isLive = stay.state === "upcoming" || stay.state === "inStay";

  return (
    <Card padded>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full">
            {guestOf(stay)}
          </Text>
          <StayStateTag state={stay.state} />
        </View>
        <Text variant="detail" tone="foreground">
          {periodOf(stay, timezone)}
        </Text>
        {isLive && <Text variant="detail">{t(stay.guestUserId ? "claimed" : "unclaimed")}</Text>}
      </View>
      {isLive && (
        <View className="flex-row flex-wrap gap-2">
          {onEdit && (
            <Button
              compact
              worksOffline
              className="grow"
              variant="secondary"

              label={t(stay.state === "inStay" ? "extendOrMove" : "editOrCancel")}
              onPress={onEdit}
            />
          )}
          {actions.map((action) => (
            <ActionButton key={action} action={action} {...props} />
          ))}
        </View>
      )}
    </Card>
  );
}
