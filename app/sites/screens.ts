import type { Screens } from "../navigation/types";

export type SiteRoutes = { CreateSite: undefined; SiteSettings: undefined };

export const siteScreens: Screens<SiteRoutes> = {};
