import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InviteList } from "@/components/people/invite-list";
import { InviteSheet } from "@/components/people/invite-sheet";
import { MemberList } from "@/components/people/member-list";
import { RequestList, useJoinRequests } from "@/components/people/request-list";
import { ChoicePills, IconButton, Page } from "@/components/ui";
import { useCan, useStanding } from "@/lib/session/me";
import type { ScreenProps } from "../navigation/types";

const views = ["members", "requests", "invites"] as const;

export function People({ route: { params } }: ScreenProps<"People">) {
  const { t } = useTranslation("people");
  const standing = useStanding();
  const manages = useCan("site.manage");
  const count = useJoinRequests().data?.pages[0]?.total ?? 0;
  const [view, setView] = useState<(typeof views)[number]>(params?.view ?? "members");
  const [inviting, setInviting] = useState(false);
  const options = views.map((value) => ({
    value,
    label: value === "requests" && count > 0 ? t("requestsWithCount", { count }) : t(`tabs.${value}`),
  }));

  return (
    <Page
      scroll={false}
      title={t("title")}
      subtitle={standing.site.name}
      actions={
        manages && <IconButton icon="person-add-alt" label={t("invite.title")} onPress={() => setInviting(true)} />
      }
    >
      <ChoicePills
        filter
        className="px-4 py-2"
        label={t("show")}
        options={options}
        value={view}
        onChange={(next) => setView(next)}
      />
      {view === "members" && <MemberList />}
      {view === "requests" && <RequestList />}
      {view === "invites" && <InviteList onInvite={() => setInviting(true)} />}
      {inviting && <InviteSheet standing={standing} onClose={() => setInviting(false)} />}
    </Page>
  );
}
