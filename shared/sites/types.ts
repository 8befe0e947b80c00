export const siteTypes = ["home", "condominium", "hotel"] as const;
export type SiteType = (typeof siteTypes)[number];

export const unitKinds = ["residence", "room", "serviceUnit"] as const;
export type UnitKind = (typeof unitKinds)[number];

export const roles = ["manager", "resident", "recipient", "guest"] as const;
export type Role = (typeof roles)[number];

export type Media = "audio" | "video";

export const mediaFor = (siteType: SiteType): Media => (siteType === "hotel" ? "audio" : "video");
