import type { Screens } from "../navigation/types";
import { CreateSite } from "./create-site";
import { SiteSettings } from "./site-settings";

export type SiteRoutes = { CreateSite: undefined; SiteSettings: undefined };

export const siteScreens: Screens<SiteRoutes> = {
  CreateSite: { path: "new-site", component: CreateSite, siteless: true },
  SiteSettings: { path: "site", component: SiteSettings },
};
