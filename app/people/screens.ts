import type { Screens } from "../navigation/types";
import { Claim } from "./claim";
import { EnterCode } from "./enter-code";
import { People } from "./people";

export type PeopleRoutes = { People: { view?: "requests" } | undefined; EnterCode: undefined; Claim: { code: string } };

export const peopleScreens: Screens<PeopleRoutes> = {
  People: { path: "people", component: People },
  EnterCode: { path: "code", component: EnterCode, siteless: true },
  Claim: { path: "c/:code", component: Claim, siteless: true },
};
