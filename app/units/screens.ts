import type { Screens, Tab } from "../navigation/types";
import { AddUnits } from "./add-units";
import { UnitDetail } from "./unit-detail";
import { UnitList } from "./unit-list";

export type UnitRoutes = {
  UnitList: undefined;
  Unit: { unitId: string };
  AddUnits: { kind?: "serviceUnit" } | undefined;
};

export const unitScreens: Screens<UnitRoutes> = {
  UnitList: { path: "units", component: UnitList },
  Unit: { path: "units/:unitId", component: UnitDetail },
  AddUnits: { path: "add-units", component: AddUnits },
};

export const unitsTab: Tab = { component: UnitList };
