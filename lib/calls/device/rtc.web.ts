export { browserRtc as rtc } from "@shared/calls/browser-rtc";
