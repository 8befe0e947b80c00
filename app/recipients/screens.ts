import type { Screens } from "../navigation/types";

export type RecipientRoutes = { Recipients: { unitId: string } };

export const recipientScreens: Screens<RecipientRoutes> = {};
