export { announceChange, type Audience } from "./announce";
export { authorize, authorizeInUnit, authorizeUnderLock, demand, standingIn } from "./authorize";
export { loadPlaces } from "./places";
export { lockSite } from "./site-lock";
export { standingsOf } from "./standings";
