import type { Screens } from "../navigation/types";

export type InvitationRoutes = { Invitations: undefined; InvitationEditor: undefined };

export const invitationScreens: Screens<InvitationRoutes> = {};
