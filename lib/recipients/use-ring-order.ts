import { AccessibilityInfo } from "react-native";
import { recipientsApi, type RecipientList } from "@shared/recipients/api";
import { showFailure } from "../feedback/toast";
import { i18n } from "../i18n";
import { refreshTopics } from "../queries/client";
import { useWrite } from "../queries/hooks";
import { withMoved } from "./ordering";

/** The list in the order last asked for, which shows at once and falls back if the server refuses it. */
export function useRingOrder({ unit, items }: RecipientList) {
  const write = useWrite(recipientsApi.reorder, {
    refreshes: ["recipients"],
    onError(error) {
      showFailure(error);
      void refreshTopics("recipients");
    },
  });
  const asked = write.isPending ? write.variables.body.userIds : [];
  const ordered = [...items].sort((a, b) => asked.indexOf(a.userId) - asked.indexOf(b.userId));
  const derived = ordered.filter(({ source }) => source !== "own");
  const own = ordered.filter(({ source }) => source === "own");

  /** `index` counts among the unit's own rows. */
  function move(userId: string, index: number) {
    const recipient = own.find((candidate) => candidate.userId === userId);
    if (!recipient || !own[index] || own[index] === recipient) return;
    const shownIds = [...derived, ...own].map((row) => row.userId);
    const userIds = withMoved(shownIds, userId, derived.length + index);
    write.mutate({ params: { id: unit.id }, body: { userIds } });
    const moved = { name: recipient.displayName, position: derived.length + index + 1, count: userIds.length };
    AccessibilityInfo.announceForAccessibility(i18n.t("recipients:moved", moved));
  }

  return { derived, own, move };
}

export type RingOrder = ReturnType<typeof useRingOrder>;
