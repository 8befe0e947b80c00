export { announceChange, type Audience } from "./announce";
export { authorize, authorizeInUnit, demand, standingIn } from "./authorize";
export { loadPlaces } from "./places";
export { standingsOf } from "./standings";
