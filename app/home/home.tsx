import { ReadinessBanner } from "@/components/calls/readiness-banner";
import { RecentCalls } from "@/components/calls/recent-calls";
import { GateButtons } from "@/components/gates/gate-buttons";
import { SiteSwitcher } from "@/components/home/site-switcher";
import { ActiveInvitations } from "@/components/invitations/active-invitations";
import { RequestsNotice } from "@/components/people/requests-notice";
import { WaitingNotice } from "@/components/people/waiting-notice";
import { MyAvailability } from "@/components/recipients/my-availability";
import { SetupChecklist } from "@/components/sites/setup-checklist";
import { StayCard } from "@/components/stays/stay-card";
import { SubscriptionBanner } from "@/components/subscriptions/subscription-banner";
import { Page } from "@/components/ui";
import { useActiveStanding } from "@/lib/session/me";
import { Welcome } from "./welcome";

export function Home() {
  const standing = useActiveStanding();
  if (!standing) return <Welcome />;
  const { site, subscription } = standing;
  const planIsFine = subscription.status === "active";
  return (
    <Page key={site.id} title={site.name} heading={<SiteSwitcher />}>
      <ReadinessBanner />
      {!planIsFine && <SubscriptionBanner />}
      <WaitingNotice />
      <StayCard />
      <GateButtons />
      <RequestsNotice />
      <SetupChecklist />
      <MyAvailability />
      <RecentCalls />
      <ActiveInvitations />
      {planIsFine && <SubscriptionBanner />}
    </Page>
  );
}
