import { useTranslation } from "react-i18next";
import { peopleApi, type Person, type UnitRole } from "@shared/people/api";
import { emptiesWithItsResidents } from "@shared/people/residence";
import { confirm } from "../feedback/confirm";
import { showToast } from "../feedback/toast";
import { useWrite } from "../queries/hooks";
import { useStanding } from "../session/me";
import { useUserId } from "../session/store";
import { goHome } from "./go-home";

/** What a manager can do with a membership. Whatever is hard to undo asks first. */
export function useMemberActions({ id, userId, displayName: name, role, unit }: Person, onDone: () => void) {
  const { t } = useTranslation("people");
  const { site } = useStanding();
  const isOwnManagerRole = userId === useUserId() && role === "manager";
  const change = useWrite(peopleApi.changeMembership, { refreshes: ["people"] });
  const appoint = useWrite(peopleApi.appointManager, {
    refreshes: ["people"],
    onSuccess() {
      onDone();
      showToast(t("member.appointed", { name }));
    },
  });
  const handOver = useWrite(peopleApi.handOver, { refreshes: ["me"], onSuccess: goHome });
  const end = useWrite(peopleApi.endMembership, {
    refreshes: ["people", "me"],
    onSuccess: isOwnManagerRole ? goHome : onDone,
  });

  const mayVacate = role === "resident" && unit && emptiesWithItsResidents(site.type, unit.kind);
  const ifLast = mayVacate ? t("member.ifLast", { unit: unit.label }) : undefined;
  const context = role === "resident" || role === "manager" ? role : undefined;
  const endLabel = t("member.end", { context });

  return {
    endLabel,
    busy: [change, appoint, handOver, end].some(({ isPending }) => isPending),
    setRole: (next: UnitRole) => change.mutate({ params: { id }, body: { role: next } }),

    async move(unitId: string) {
      const title = t("member.moveTitle", { name, unit: unit?.label ?? "" });
      if (unitId === unit?.id || !(await confirm({ title, message: ifLast, action: t("member.moveAction") }))) return;
      change.mutate({ params: { id }, body: { unitId } });
    },

    async appoint() {
      const question = { title: t("member.appointTitle", { name }), message: t("member.appointHint") };
      if (await confirm({ ...question, action: t("member.appointAction") })) {
        appoint.mutate({ params: { id: site.id, userId } });
      }
    },

    async handOver() {
      const question = {
        title: t("member.handOverTitle", { name, site: site.name }),
        message: t("member.handOverHint"),
      };
      if (await confirm({ ...question, action: t("member.handOverAction"), destructive: true })) {
        handOver.mutate({ params: { id: site.id }, body: { userId } });
      }
    },

    async end() {
      const title = t("member.endTitle", { name, context });
      const message = [t("member.endHint", { context: role === "manager" ? role : undefined }), ifLast]
        .filter(Boolean)
        .join(" ");
      if (await confirm({ title, message, action: endLabel, destructive: true })) end.mutate({ params: { id } });
    },
  };
}
