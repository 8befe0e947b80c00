import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HOUR } from "@shared/durations";
import { invitationsApi } from "@shared/invitations/api";
import { Button, Card, CardRow, Section } from "@/components/ui";
import { useInviting } from "@/lib/invitations/use-inviting";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { InvitationRow } from "./invitation-row";
import { InvitationSheet } from "./invitation-sheet";

const SHOWN_ON_HOME = 3;

export function ActiveInvitations() {
  const { t } = useTranslation("invitations");
  const navigation = useNavigation();
  const { site, accessPointIds } = useStanding();
  const mayInvite = !useInviting().refusal && accessPointIds.length > 0;
  const [openId, setOpenId] = useState<string>();
  // Nothing announces an expiry, and a desk leaves Home open for days.
  const { data } = useRecord("invitations", invitationsApi.list, {
    params: { id: site.id },
    query: { state: "active" },
    refetchInterval: HOUR,
  });
  const active = data?.items ?? [];
  const opened = active.find(({ id }) => id === openId);
  if (active.length === 0 && !mayInvite) return null;

  return (
    <Section
      label={t(active.length > 0 ? "active" : "title")}
      action={
        active.length > 0 && (
          <Button
            compact
            worksOffline
            variant="plain"
            label={t("seeAll")}
            spokenLabel={t("seeAllSpoken")}
            onPress={() => navigation.navigate("Invitations")}
          />
        )
      }
    >
      <Card>
        {active.slice(0, SHOWN_ON_HOME).map((invitation) => (
          <InvitationRow inCard key={invitation.id} invitation={invitation} onPress={() => setOpenId(invitation.id)} />
        ))}
        {mayInvite && (
          <CardRow icon="add-link" title={t("create")} onPress={() => navigation.navigate("InvitationEditor")} />
        )}
      </Card>
      {opened && <InvitationSheet invitation={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
