import { useTranslation } from "react-i18next";
import { invitationsApi, type Invitation } from "@shared/invitations/api";
import { Button, Sheet } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { useWrite } from "@/lib/queries/hooks";
import { InvitationDetails } from "./invitation-details";

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const { t } = useTranslation("invitations");
  const { id, guestName, state } = invitation;
  const revoke = useWrite(invitationsApi.revoke, {
    refreshes: ["invitations"],
    onSuccess() {
      onClose();
      showToast(t("revoked"));
    },
  });

  async function askToRevoke() {
    const question = {
      title: t("revokeTitle", { name: guestName }),
      message: t("revokeMessage"),
      action: t("revokeAction"),
    };
    if (await confirm({ ...question, destructive: true })) revoke.mutate({ params: { id } });
  }

  return (
    <Sheet title={guestName} onClose={onClose}>
      <InvitationDetails invitation={invitation} />
      {state === "active" && (
        <Button variant="danger" label={t("revoke")} busy={revoke.isPending} onPress={askToRevoke} />
      )}
    </Sheet>
  );
}
