import { accountsFeature } from "./accounts";
import { alertsFeature } from "./alerts";
import { callsFeature } from "./calls";
import { gatesFeature } from "./gates";
import { invitationsFeature } from "./invitations";
import { operationsFeature } from "./operations";
import { peopleFeature } from "./people";
import { permissionsFeature } from "./permissions";
import type { FeatureFactory } from "./platform/feature";
import { qrCodesFeature } from "./qr-codes";
import { recipientsFeature } from "./recipients";
import { sitesFeature } from "./sites";
import { staysFeature } from "./stays";
import { subscriptionsFeature } from "./subscriptions";
import { unitsFeature } from "./units";
import { visitorPageFeature } from "./visitor-page";
import { visitsFeature } from "./visits";

export const featureFactories: FeatureFactory[] = [
  operationsFeature,
  accountsFeature,
  sitesFeature,
  unitsFeature,
  peopleFeature,
  recipientsFeature,
  qrCodesFeature,
  visitsFeature,
  visitorPageFeature,
  callsFeature,
  gatesFeature,
  permissionsFeature,
  invitationsFeature,
  staysFeature,
  alertsFeature,
  subscriptionsFeature,
];
