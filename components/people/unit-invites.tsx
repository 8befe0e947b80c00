import { useState } from "react";
import { useTranslation } from "react-i18next";
import { can } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import type { Invite } from "@shared/people/api";
import type { RecipientList } from "@shared/recipients/api";
import { Card, Section } from "@/components/ui";
import { InviteRow, PendingInviteSheet } from "./pending-invite";

export function UnitInvites({ list: { unit, invited }, standing }: { list: RecipientList; standing: Standing }) {
  const { t } = useTranslation("people");
  const { site } = standing;
  const [opened, setOpened] = useState<Invite>();
  const mayChange = ({ role }: Invite) => can(standing, role === "recipient" ? "unit.manage" : "site.manage", { unit });
  return (
    <>
      {invited.length > 0 && (
        <Section label={t("tabs.invites")}>
          <Card>
            {invited.map((invite) => (
              <InviteRow
                inCard
                key={invite.id}
                {...{ invite, site }}
                onPress={mayChange(invite) ? () => setOpened(invite) : undefined}
              />
            ))}
          </Card>
        </Section>
      )}
      {opened && <PendingInviteSheet invite={opened} site={site} onClose={() => setOpened(undefined)} />}
    </>
  );
}
