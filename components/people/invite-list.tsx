import { useState } from "react";
import { useTranslation } from "react-i18next";
import { peopleApi, type Invite } from "@shared/people/api";
import { Button, EmptyState, PagedList } from "@/components/ui";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { InviteRow, PendingInviteSheet } from "./pending-invite";

export function InviteList({ onInvite }: { onInvite(): void }) {
  const { t } = useTranslation("people");
  const { site } = useStanding();
  const list = usePagedList("people", peopleApi.invites, { params: { id: site.id } });
  const [opened, setOpened] = useState<Invite>();
  return (
    <>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(invite) => <InviteRow invite={invite} site={site} onPress={() => setOpened(invite)} />}
        empty={
          <EmptyState icon="mail-outline" title={t("invite.none")} hint={t("invite.noneHint")}>
            <Button label={t("invite.first")} onPress={onInvite} />
          </EmptyState>
        }
      />
      {opened && <PendingInviteSheet invite={opened} site={site} onClose={() => setOpened(undefined)} />}
    </>
  );
}
