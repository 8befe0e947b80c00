import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { refusalOf, type Action, type Subject } from "@shared/access/authority";
import type { Standing } from "@shared/access/standing";
import { accountsApi } from "@shared/accounts/api";
import { MINUTE } from "@shared/durations";
import { useRecord } from "../queries/hooks";
import { onSignOut } from "./store";

export const useMeQuery = () => useRecord("me", accountsApi.me);

/** GET /me. Undefined only until its first reply, which every screen waits for. */
export const useMe = () => useMeQuery().data;

const useChosenSite = create<{ siteId?: string }>()(
  persist(() => ({}), { name: "active-site", storage: createJSONStorage(() => AsyncStorage) }),
);

export const switchSite = (siteId: string | undefined) => void useChosenSite.setState({ siteId });

onSignOut(() => switchSite(undefined));

export const useStandingIn = (siteId: string | undefined) => useMe()?.standings.find(({ site }) => site.id === siteId);

/** The standing in the site that is showing; none for someone who holds no place yet. */
export function useActiveStanding() {
  const first = useMe()?.standings[0];
  return useStandingIn(useChosenSite((chosen) => chosen.siteId)) ?? first;
}

/** For the tabs, which stay mounted while someone is signed in. */
export function useKeepStandingCurrent() {
  // A standing also changes with no announcement, when a stay begins or ends or a plan runs out.
  const me = useRecord("me", accountsApi.me, { refetchInterval: MINUTE }).data;
  const firstSiteId = me?.standings[0]?.site.id;
  // Once chosen, the site that is showing stays when the person gains a place in another.
  useEffect(() => {
    if (firstSiteId && !useChosenSite.getState().siteId) switchSite(firstSiteId);
  }, [firstSiteId]);
}

export const StandingContext = createContext<Standing | undefined>(undefined);

/** The active standing, within a screen or a Home section that is only shown when there is one. */
export function useStanding() {
  const standing = useContext(StandingContext);
  if (!standing) throw new Error("useStanding needs a site: use useActiveStanding in a siteless screen");
  return standing;
}

export const useRefusal = (action: Action, subject?: Subject) => refusalOf(useActiveStanding(), action, subject);

export const useCan = (action: Action, subject?: Subject) => !useRefusal(action, subject);
