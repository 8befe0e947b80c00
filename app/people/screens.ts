import type { Screens } from "../navigation/types";

export type PeopleRoutes = { People: undefined; EnterCode: undefined; Claim: { code: string } };

export const peopleScreens: Screens<PeopleRoutes> = {};
