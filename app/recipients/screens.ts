import type { Screens } from "../navigation/types";
import { Recipients } from "./recipients";

export type RecipientRoutes = { Recipients: { unitId: string } };

export const recipientScreens: Screens<RecipientRoutes> = {
  Recipients: { path: "units/:unitId/recipients", component: Recipients },
};
