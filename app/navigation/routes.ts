import type { NavigatorScreenParams } from "@react-navigation/native";
import type { TabName } from "@/lib/home/tabs";
import { accountScreens, type AccountRoutes, type SignedOutRoutes } from "../accounts/screens";
import { alertScreens, type AlertRoutes } from "../alerts/screens";
import { callScreens, type CallRoutes } from "../calls/screens";
import { gateScreens, type GateRoutes } from "../gates/screens";
import { invitationScreens, type InvitationRoutes } from "../invitations/screens";
import { peopleScreens, type PeopleRoutes } from "../people/screens";
import { permissionScreens, type PermissionRoutes } from "../permissions/screens";
import { qrCodeScreens, type QrCodeRoutes } from "../qr-codes/screens";
import { recipientScreens, type RecipientRoutes } from "../recipients/screens";
import { siteScreens, type SiteRoutes } from "../sites/screens";
import { stayScreens, type StayRoutes } from "../stays/screens";
import { subscriptionScreens, type SubscriptionRoutes } from "../subscriptions/screens";
import { unitScreens, type UnitRoutes } from "../units/screens";

export type TabRoutes = Record<TabName, undefined>;

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignedOutRoutes &
  AccountRoutes &
  AlertRoutes &
  CallRoutes &
  GateRoutes &
  InvitationRoutes &
  PeopleRoutes &
  PermissionRoutes &
  QrCodeRoutes &
  RecipientRoutes &
  SiteRoutes &
  StayRoutes &
  SubscriptionRoutes &
  UnitRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}

export const signedInScreens = {
  ...accountScreens,
  ...alertScreens,
  ...callScreens,
  ...gateScreens,
  ...invitationScreens,
  ...peopleScreens,
  ...permissionScreens,
  ...qrCodeScreens,
  ...recipientScreens,
  ...siteScreens,
  ...stayScreens,
  ...subscriptionScreens,
  ...unitScreens,
};
