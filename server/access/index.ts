export { announceChange, type Audience } from "./announce";
export { authorize, authorizeInUnit, authorizeUnderLock, demand, standingIn } from "./authorize";
export { loadPlaces } from "./places";
export { standingsOf } from "./standings";
