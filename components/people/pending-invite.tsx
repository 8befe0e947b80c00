import { useTranslation } from "react-i18next";
import type { Standing } from "@shared/access/standing";
import { peopleApi, type Invite } from "@shared/people/api";
import { Avatar, Button, ListRow, Sheet, Text, type ListRowProps } from "@/components/ui";
import { formatDate } from "@/lib/dates";
import { showToast } from "@/lib/feedback/toast";
import { placeName, roleName } from "@/lib/people/places";
import { useWrite } from "@/lib/queries/hooks";
import { IssuedInvite } from "./issued-invite";

interface Props {
  invite: Invite;
  site: Standing["site"];
}

/** In a card it stands in its own unit's list, and so leaves the unit out. */
export function InviteRow({ invite, site, ...row }: Props & Pick<ListRowProps, "inCard" | "onPress">) {
  const { t } = useTranslation("people");
  const place = row.inCard ? roleName(invite) : placeName(invite);
  return (
    <ListRow
      {...row}
      leading={<Avatar icon={invite.email ? "mail-outline" : "receipt-long"} tone="warning" />}
      title={invite.email ?? t("invite.slip")}
      detail={t("invite.expires", { place, date: formatDate(invite.expiresAt, site.timezone) })}
    />
  );
}

export function PendingInviteSheet({ invite, site, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation("people");
  const parts = { params: { id: invite.id } };
  const renew = useWrite(peopleApi.renewInvite, { refreshes: ["recipients", "people"] });
  const withdraw = useWrite(peopleApi.withdrawInvite, {
    refreshes: ["recipients", "people"],
    onSuccess() {
      onClose();
      showToast(t("invite.withdrawn"));
    },
  });

  return (
    <Sheet title={renew.data ? t("invite.ready") : (invite.email ?? t("invite.slip"))} onClose={onClose}>
      {renew.data ? (
        <IssuedInvite claim={renew.data} email={invite.email} siteName={site.name} onDone={onClose} />
      ) : (
        <>
          <Text tone="muted">{t("invite.pending")}</Text>
          <Button icon="refresh" label={t("invite.renew")} busy={renew.isPending} onPress={() => renew.mutate(parts)} />
          <Button
            variant="danger"
            label={t("invite.withdraw")}
            busy={withdraw.isPending}
            onPress={() => withdraw.mutate(parts)}
          />
        </>
      )}
    </Sheet>
  );
}
