import { useTranslation } from "react-i18next";
import type { Invitation } from "@shared/invitations/api";
import { Avatar, ListRow, Tag } from "@/components/ui";
import { describeSchedule } from "@/lib/invitations/schedule";
import { useStanding } from "@/lib/session/me";

const tones = { active: "success", expired: "muted", revoked: "danger" } as const;

interface Props {
  invitation: Invitation;
  /** On Home, where all are active and none needs a tag. */
  inCard?: boolean;
  onPress(): void;
}

export function InvitationRow({ invitation, inCard, onPress }: Props) {
  const { t } = useTranslation("invitations");
  const { guestName, state } = invitation;
  const { dates, times } = describeSchedule(invitation, useStanding().site.timezone);
  return (
    <ListRow
      inCard={inCard}
      leading={<Avatar name={guestName} />}
      title={guestName}
      detail={`${dates}\n${times}`}
      trailing={!inCard && <Tag label={t(`states.${state}`)} tone={tones[state]} />}
      onPress={onPress}
    />
  );
}
