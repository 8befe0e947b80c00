import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Standing } from "@shared/access/standing";
import { qrCodesApi } from "@shared/qr-codes/api";
import { recipientsApi } from "@shared/recipients/api";
import { unitsApi } from "@shared/units/api";
import { useAccessPoints } from "../gates/use-gates";
import { useRecord } from "../queries/hooks";
import { onSignOut } from "../session/store";

const useHidden = create<{ siteIds: string[] }>()(
  persist(() => ({ siteIds: [] as string[] }), {
    name: "hidden-checklists",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useHidden.setState({ siteIds: [] }));

export const hideChecklist = (siteId: string) =>
  void useHidden.setState(({ siteIds }) => ({ siteIds: [...siteIds, siteId] }));

/** How far a site's set-up has come. Undefined while that loads, and once there is nothing left to show. */
export function useSetupProgress({ id, type }: Standing["site"]) {
  const hidden = useHidden(({ siteIds }) => siteIds.includes(id));
  const units = useRecord("units", unitsApi.list, { params: { id } }).data?.items;
  const homeUnitId = type === "home" ? units?.[0]?.id : undefined;
  const enabled = !hidden && !!homeUnitId;
  const siteCodes = useRecord("qr-codes", qrCodesApi.current, { params: { id }, enabled: !hidden }).data;
  const unitCodes = useRecord("qr-codes", qrCodesApi.current, {
    params: { id },
    query: { unitId: homeUnitId },
    enabled,
  }).data;
  const roster = useRecord("recipients", recipientsApi.list, { params: { id: homeUnitId ?? "" }, enabled }).data;
  const gates = useAccessPoints(id, !hidden).data;
  if (!units || (hidden && units.length > 0)) return undefined;
  if (!hidden && (!siteCodes || (enabled && (!unitCodes || !roster)))) return undefined;

  const peopleAnswer = {
    home: !!roster && roster.items.length + roster.invited.length > 1,
    condominium: units.some(({ kind, standInOnly }) => kind === "residence" && !standInOnly),
    hotel: units.some(({ kind }) => kind === "serviceUnit"),
  };
  const done = {
    unit: units.length > 0,
    code: !!siteCodes?.items.length || !!unitCodes?.items.length,
    people: peopleAnswer[type],
    gate: !!gates?.items.length,
  };
  // Many sites have no gate, so that step does not keep the list open.
  return done.unit && done.code && done.people ? undefined : { done, homeUnitId };
}
