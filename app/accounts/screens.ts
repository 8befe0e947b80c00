import type { Screens } from "../navigation/types";

export type AccountRoutes = { Account: undefined };

export const accountScreens: Screens<AccountRoutes> = {};
