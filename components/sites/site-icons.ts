import type { SiteType } from "@shared/sites/types";
import type { IconName } from "@/components/ui";

export const siteIcons: Record<SiteType, IconName> = { home: "home", condominium: "apartment", hotel: "hotel" };
