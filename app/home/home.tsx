import { useTranslation } from "react-i18next";
import { ReadinessBanner } from "@/components/calls/readiness-banner";
import { RecentCalls } from "@/components/calls/recent-calls";
import { GateButtons } from "@/components/gates/gate-buttons";
import { ActiveInvitations } from "@/components/invitations/active-invitations";
import { WaitingNotice } from "@/components/people/waiting-notice";
import { MyAvailability } from "@/components/recipients/my-availability";
import { SetupChecklist } from "@/components/sites/setup-checklist";
import { StayCard } from "@/components/stays/stay-card";
import { SubscriptionBanner } from "@/components/subscriptions/subscription-banner";
import { Page } from "@/components/ui";
import { useActiveStanding } from "@/lib/session/me";

export function Home() {
  const { t } = useTranslation();
  const standing = useActiveStanding();
  return (
    <Page title={standing?.site.name ?? t("appName")}>
      <WaitingNotice />
      <StayCard />
      {standing && (
        <>
          <ReadinessBanner />
          <SubscriptionBanner />
          <GateButtons />
          <SetupChecklist />
          <MyAvailability />
          <RecentCalls />
          <ActiveInvitations />
        </>
      )}
    </Page>
  );
}
