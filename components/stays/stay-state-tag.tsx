import { useTranslation } from "react-i18next";
import type { StayState } from "@shared/stays/state";
import { Tag } from "@/components/ui";

const tones = { upcoming: "primary", inStay: "success", completed: "muted", cancelled: "danger" } as const;

export function StayStateTag({ state }: { state: StayState }) {
  const { t } = useTranslation("stays");
  return <Tag tone={tones[state]} label={t(`states.${state}`)} />;
}
