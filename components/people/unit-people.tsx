import { useState } from "react";
import { useTranslation } from "react-i18next";
import { peopleApi } from "@shared/people/api";
import { recipientsApi } from "@shared/recipients/api";
import type { Unit } from "@shared/units/api";
import { Avatar, Card, ListRow, QueryState, Section } from "@/components/ui";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { InviteSheet } from "./invite-sheet";
import { MemberRow } from "./member-row";
import { MemberSheet } from "./member-sheet";
import { UnitInvites } from "./unit-invites";

/** For managers, who think of a move-in or a move-out by its unit. */
export function UnitPeople({ unit }: { unit: Unit }) {
  const { t } = useTranslation("people");
  const standing = useStanding();
  const people = useRecord("people", peopleApi.list, { params: { id: unit.siteId }, query: { unitId: unit.id } });
  const members = [...(people.data?.items ?? [])].sort((a, b) => a.since.localeCompare(b.since));
  const list = useRecord("recipients", recipientsApi.list, { params: { id: unit.id } }).data;
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = members.find(({ id }) => id === openId);

  return (
    <>
      <Section label={t("title")}>
        <QueryState query={people}>
          {() => (
            <Card>
              {members.map((person) => (
                <MemberRow inCard key={person.id} person={person} onPress={() => setOpenId(person.id)} />
              ))}
              <ListRow
                inCard
                leading={<Avatar icon="person-add-alt" />}
                title={t("invite.title")}
                titleTone="primary"
                chevron={false}
                onPress={() => setInviting(true)}
              />
            </Card>
          )}
        </QueryState>
      </Section>
      {list && <UnitInvites list={list} standing={standing} />}
      {inviting && <InviteSheet standing={standing} unit={unit} onClose={() => setInviting(false)} />}
      {opened && <MemberSheet person={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
