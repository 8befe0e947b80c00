import { useTranslation } from "react-i18next";
import { refusalOf } from "@shared/access/authority";
import { gatesApi, type AccessPoint } from "@shared/gates/api";
import { useOnline } from "../network/online";
import { useRecord } from "../queries/hooks";
import { useStandingIn } from "../session/me";
import { openGate, useOpenings, type Opening } from "./openings";

export interface Gate {
  id: string;
  name: string;
  /** `offline` is this device; `disconnected` is the gate's. */
  state: Opening["state"] | "idle" | "offline" | "disconnected";
  /** The state, for people. */
  words: string;
  disabled: boolean;
  open(): void;
}

/** For a manager all of a site's access points; for others, those they may open. */
export const useAccessPoints = (siteId: string, enabled = true) =>
  useRecord("access-points", gatesApi.list, { params: { id: siteId }, enabled });

/** The gates that one may open in a site, whether or not it is showing. If the plan stands in the way, `refusal` says so. */
export function useGates(siteId: string | undefined) {
  const { t } = useTranslation("gates");
  const standing = useStandingIn(siteId);
  const permitted = standing?.accessPointIds ?? [];
  const query = useAccessPoints(siteId ?? "", permitted.length > 0);
  const openings = useOpenings();
  const online = useOnline();

  function gateOf({ id, name, status }: AccessPoint): Gate {
    const resting = !online ? "offline" : status === "online" ? "idle" : "disconnected";
    const { state, words } = openings[id] ?? { state: resting, words: t(`opening.${resting}`) };
    return { id, name, state, words, disabled: resting !== "idle" || state === "opening", open: () => openGate(id) };
  }

  const [accessPointId] = permitted;
  const refusal = accessPointId ? refusalOf(standing, "gate.open", { accessPointId }) : undefined;
  const points = refusal ? [] : (query.data?.items ?? []);
  return { gates: points.filter(({ id }) => permitted.includes(id)).map(gateOf), refusal, query };
}
