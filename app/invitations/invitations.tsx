import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { invitationsApi } from "@shared/invitations/api";
import { InvitationRow } from "@/components/invitations/invitation-row";
import { InvitationSheet } from "@/components/invitations/invitation-sheet";
import { Button, EmptyState, Page, PagedList, UpgradePrompt } from "@/components/ui";
import { useInviting } from "@/lib/invitations/use-inviting";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export function Invitations() {
  const { t } = useTranslation("invitations");
  const navigation = useNavigation();
  const { refusal } = useInviting();
  const list = usePagedList("invitations", invitationsApi.list, { params: { id: useStanding().site.id } });
  const [openId, setOpenId] = useState<string>();
  const opened = list.items.find(({ id }) => id === openId);

  return (
    <Page
      title={t("title")}
      scroll={false}
      footer={
        !refusal && <Button icon="add" label={t("create")} onPress={() => navigation.navigate("InvitationEditor")} />
      }
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(invitation) => <InvitationRow invitation={invitation} onPress={() => setOpenId(invitation.id)} />}
        header={
          refusal?.code === "upgrade_required" ? (
            <View className="p-4">
              <UpgradePrompt compact refusal={refusal} />
            </View>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="add-link"
            title={t("empty")}
            hint={t(refusal?.code === "forbidden" ? "notPermitted" : "emptyHint")}
          />
        }
      />
      {opened && <InvitationSheet invitation={opened} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
}
