import { useUnreadAlertCount } from "@/lib/alerts/queries";
import type { Screens, Tab } from "../navigation/types";
import { AlertInbox } from "./alert-inbox";
import { ComposeAlert } from "./compose-alert";

export type AlertRoutes = { ComposeAlert: undefined };

export const alertScreens: Screens<AlertRoutes> = { ComposeAlert: { path: "alerts/new", component: ComposeAlert } };

export const alertsTab: Tab = { component: AlertInbox, useBadge: useUnreadAlertCount };
