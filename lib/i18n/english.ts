import { accountTexts } from "../accounts/texts";
import { alertTexts } from "../alerts/texts";
import { callTexts } from "../calls/texts";
import { gateTexts } from "../gates/texts";
import { homeTexts } from "../home/texts";
import { invitationTexts } from "../invitations/texts";
import { peopleTexts } from "../people/texts";
import { permissionTexts } from "../permissions/texts";
import { qrCodeTexts } from "../qr-codes/texts";
import { recipientTexts } from "../recipients/texts";
import { ringingTexts } from "../ringing/texts";
import { settingTexts } from "../settings/texts";
import { siteTexts } from "../sites/texts";
import { stayTexts } from "../stays/texts";
import { subscriptionTexts } from "../subscriptions/texts";
import { unitTexts } from "../units/texts";
import { commonTexts } from "./texts";

/** One namespace for each area. */
export const english = {
  common: commonTexts,
  calls: callTexts,
  ringing: ringingTexts,
  sites: siteTexts,
  units: unitTexts,
  qrCodes: qrCodeTexts,
  people: peopleTexts,
  recipients: recipientTexts,
  gates: gateTexts,
  permissions: permissionTexts,
  invitations: invitationTexts,
  stays: stayTexts,
  alerts: alertTexts,
  subscriptions: subscriptionTexts,
  accounts: accountTexts,
  home: homeTexts,
  settings: settingTexts,
};
