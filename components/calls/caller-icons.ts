import type { Caller } from "@shared/socket/events";
import type { IconName } from "@/components/ui";

/** The icon comes from the server's word on who calls, so a visitor cannot dress as a neighbour. */
export const callerIcons: Record<Caller["kind"], IconName> = {
  visitorWeb: "doorbell",
  guest: "hotel",
  resident: "person",
  staff: "badge",
};
