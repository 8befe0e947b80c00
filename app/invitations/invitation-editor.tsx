import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isManager } from "@shared/access/authority";
import { invitationsApi, type Invitation } from "@shared/invitations/api";
import { unitsApi } from "@shared/units/api";
import { InvitationDetails } from "@/components/invitations/invitation-details";
import { InvitationForm } from "@/components/invitations/invitation-form";
import { Banner, Button, EmptyState, isReadable, Page, QueryFallback, UpgradePrompt } from "@/components/ui";
import { showToast } from "@/lib/feedback/toast";
import { useInviting } from "@/lib/invitations/use-inviting";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

function EditInvitation({ id }: { id: string }) {
  const { t } = useTranslation("invitations");
  const navigation = useNavigation();
  const query = useRecord("invitations", invitationsApi.read, { params: { id } });
  // Saving replaces every term, so the form must not start from a stored copy that is being loaded again.
  const [loaded, setLoaded] = useState(false);
  if (!loaded && !query.isFetching) setLoaded(true);

  function finish() {
    showToast(t("edited"));
    navigation.goBack();
  }

  if (query.data && loaded && isReadable(query)) return <InvitationForm invitation={query.data} onSaved={finish} />;
  return (
    <Page title={t("editTitle")}>
      <QueryFallback query={query} />
    </Page>
  );
}

function NewInvitation() {
  const { t } = useTranslation(["invitations", "common"]);
  const navigation = useNavigation();
  const standing = useStanding();
  const { ownUnits, refusal } = useInviting();
  const manages = isManager(standing);
  const siteUnits = useRecord("units", unitsApi.list, { params: { id: standing.site.id }, enabled: manages });
  const units = manages ? siteUnits.data?.items : ownUnits;
  const [saved, setSaved] = useState<Invitation>();

  if (saved) {
    return (
      <Page
        title={saved.guestName}
        footer={<Button worksOffline label={t("common:done")} onPress={navigation.goBack} />}
      >
        <Banner tone="success" title={t("ready", { name: saved.guestName })} message={t("readyHint")} />
        <InvitationDetails invitation={saved} />
      </Page>
    );
  }

  const instead = (content: ReactNode) => <Page title={t("create")}>{content}</Page>;
  if (refusal?.code === "upgrade_required") return instead(<UpgradePrompt refusal={refusal} />);
  if (refusal) return instead(<EmptyState icon="lock-outline" title={t("notPermitted")} />);
  if (standing.accessPointIds.length === 0) {
    return instead(
      <EmptyState icon="sensor-door" title={t("noPoints")} hint={t(manages ? "noPointsManagerHint" : "noPointsHint")}>
        {manages && <Button worksOffline label={t("toPoints")} onPress={() => navigation.navigate("AccessPoints")} />}
      </EmptyState>,
    );
  }
  if (!units) return instead(<QueryFallback query={siteUnits} />);
  if (units.length === 0)
    return instead(
      <EmptyState icon="home" title={t("noUnits")} hint={t("noUnitsHint")}>
        <Button label={t("toUnits")} onPress={() => navigation.navigate("AddUnits")} />
      </EmptyState>,
    );

  const defaultUnit = units.length === 1 ? units[0] : units.find(({ id }) => id === ownUnits[0]?.id);
  return <InvitationForm units={units} defaultUnitId={defaultUnit?.id} onSaved={setSaved} />;
}

export function InvitationEditor({ route: { params } }: ScreenProps<"InvitationEditor">) {
  return params?.invitationId ? <EditInvitation id={params.invitationId} /> : <NewInvitation />;
}
