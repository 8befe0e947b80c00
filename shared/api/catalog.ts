import { accountsApi } from "../accounts/api";
import { alertsApi } from "../alerts/api";
import { callsApi } from "../calls/api";
import { gatesApi } from "../gates/api";
import { invitationsApi } from "../invitations/api";
import { operationsApi } from "../operations/api";
import { peopleApi } from "../people/api";
import { permissionsApi } from "../permissions/api";
import { qrCodesApi } from "../qr-codes/api";
import { recipientsApi } from "../recipients/api";
import { sitesApi } from "../sites/api";
import { staysApi } from "../stays/api";
import { subscriptionsApi } from "../subscriptions/api";
import { unitsApi } from "../units/api";
import { visitsApi } from "../visits/api";
import type { Endpoint } from "./endpoint";

/** Every REST call, by area. */
export const endpointsByArea: Record<string, Record<string, Endpoint>> = {
  accounts: accountsApi,
  sites: sitesApi,
  units: unitsApi,
  people: peopleApi,
  recipients: recipientsApi,
  qrCodes: qrCodesApi,
  visits: visitsApi,
  calls: callsApi,
  gates: gatesApi,
  permissions: permissionsApi,
  invitations: invitationsApi,
  stays: staysApi,
  alerts: alertsApi,
  subscriptions: subscriptionsApi,
  operations: operationsApi,
};
