import { useTranslation } from "react-i18next";
import { HowItWorks } from "@/components/home/how-it-works";
import { SiteChoices } from "@/components/home/site-choices";
import { WaitingNotice } from "@/components/people/waiting-notice";
import { StayCard } from "@/components/stays/stay-card";
import { Page, Section } from "@/components/ui";
import { useMe } from "@/lib/session/me";

/** Home for someone who holds no place: they are new, await approval, or are a guest outside their stay. */
export function Welcome() {
  const { t } = useTranslation("home");
  const me = useMe();
  const isNew = !me?.memberships.length;
  return (
    <Page title={t("welcome.title", { name: me?.user.displayName.split(" ")[0] ?? "" })}>
      <WaitingNotice />
      <StayCard />
      <Section label={t(isNew ? "welcome.question" : "welcome.more")}>
        <SiteChoices />
      </Section>
      {isNew && <HowItWorks />}
    </Page>
  );
}
