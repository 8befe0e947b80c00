import type { Screens } from "../navigation/types";
import { InvitationEditor } from "./invitation-editor";
import { Invitations } from "./invitations";

export type InvitationRoutes = { Invitations: undefined; InvitationEditor: { invitationId?: string } | undefined };

export const invitationScreens: Screens<InvitationRoutes> = {
  Invitations: { path: "invitations", component: Invitations },
  InvitationEditor: { path: "invitation", component: InvitationEditor },
};
