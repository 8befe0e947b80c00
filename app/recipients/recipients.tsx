import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { can } from "@shared/access/authority";
import { SECOND } from "@shared/durations";
import { recipientsApi, type RecipientList } from "@shared/recipients/api";
import { InviteSheet } from "@/components/people/invite-sheet";
import { UnitInvites } from "@/components/people/unit-invites";
import { RingOrderSection, WhoRingsFirst } from "@/components/recipients/ring-order";
import { Avatar, Button, Card, ListRow, Page, QueryState, Section } from "@/components/ui";
import { useRecord, useWrite } from "@/lib/queries/hooks";
import { wordsFor } from "@/lib/recipients/wording";
import { useStanding, useStandingIn } from "@/lib/session/me";
import { useUserId } from "@/lib/session/store";
import type { ScreenProps } from "../navigation/types";

// Devices come and go, and quiet hours begin, with no event to announce it.
const STATUS_INTERVAL_MS = 5 * SECOND;

function Unlisted({ list: { unit, items, unlisted } }: { list: RecipientList }) {
  const { t } = useTranslation(["recipients", "common"]);
  const me = useUserId();
  const enlist = useWrite(recipientsApi.enlist, { refreshes: ["recipients"] });
  return (
    <Section label={t("unlisted")}>
      <Card>
        {unlisted.map(({ userId, displayName }) => (
          <ListRow
            inCard
            key={userId}
            leading={<Avatar name={displayName} />}
            title={userId === me ? t("you", { name: displayName }) : displayName}
            detail={items.some((item) => item.userId === userId) ? t("onlyStandsIn") : undefined}
            actions={
              <Button
                compact
                variant="secondary"
                label={t("common:add")}
                spokenLabel={t("enlist", { name: displayName })}
                disabled={enlist.isPending}
                onPress={() => enlist.mutate({ params: { id: unit.id, userId } })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export function Recipients({ route: { params } }: ScreenProps<"Recipients">) {
  const { t } = useTranslation("recipients");
  const refetchInterval = useIsFocused() ? STATUS_INTERVAL_MS : undefined;
  const query = useRecord("recipients", recipientsApi.list, { params: { id: params.unitId }, refetchInterval });
  const unit = query.data?.unit;
  // A link may lead to a unit of a site other than the one that is showing.
  const showing = useStanding();
  const standing = useStandingIn(query.data?.siteId) ?? showing;
  const manages = !!unit && can(standing, "unit.manage", { unit });
  const [inviting, setInviting] = useState(false);
  const page = useRef<ScrollView>(null);

  return (
    <Page
      title={t("title", unit ? wordsFor(unit) : {})}
      subtitle={unit?.label}
      scrollRef={page}
      footer={manages && <Button icon="person-add-alt" label={t("invite")} onPress={() => setInviting(true)} />}
    >
      <QueryState query={query}>
        {(list) => (
          <>
            <WhoRingsFirst list={list} />
            <RingOrderSection list={list} standing={standing} page={page} />
            <UnitInvites list={list} standing={standing} />
            {manages && list.unlisted.length > 0 && <Unlisted list={list} />}
          </>
        )}
      </QueryState>
      {inviting && <InviteSheet standing={standing} unit={unit} onClose={() => setInviting(false)} />}
    </Page>
  );
}
