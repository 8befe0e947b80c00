import type { Screens, Tab } from "../navigation/types";

export type UnitRoutes = { UnitList: undefined; Unit: { unitId: string }; AddUnits: undefined };

export const unitScreens: Screens<UnitRoutes> = {};

export const unitsTab: Tab = { component: () => null };
