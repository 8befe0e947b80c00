import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { invitationsApi, type Invitation } from "@shared/invitations/api";
import { Button, Sheet } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { showToast } from "@/lib/feedback/toast";
import { useInviting } from "@/lib/invitations/use-inviting";
import { useWrite } from "@/lib/queries/hooks";
import { useUserId } from "@/lib/session/store";
import { InvitationDetails } from "./invitation-details";

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const { t } = useTranslation("invitations");
  const navigation = useNavigation();
  const { id, guestName, state, createdBy } = invitation;
  const { refusal } = useInviting();
  const mayEdit = useUserId() === createdBy && !refusal;
  const revoke = useWrite(invitationsApi.revoke, {
    refreshes: ["invitations"],
    onSuccess() {
      onClose();
      showToast(t("revoked"));
    },
  });

  function edit() {
    onClose();
    navigation.navigate("InvitationEditor", { invitationId: id });
  }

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
        <View className="flex-row flex-wrap gap-2">
          {mayEdit && <Button className="grow" variant="secondary" icon="edit" label={t("edit")} onPress={edit} />}
          <Button
            className="grow"
            variant="danger"
            icon="link-off"
            label={t("revoke")}
            busy={revoke.isPending}
            onPress={askToRevoke}
          />
        </View>
      )}
    </Sheet>
  );
}
