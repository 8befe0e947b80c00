import { chromium } from "playwright-core";
import { findProgram } from "../../scripts/find-program.mjs";

// Chromium heeds only the last --disable-features, so Playwright's own list is repeated here.
const OFF_IN_PLAYWRIGHT = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

// Each new device would load two pages for an address bar that nobody sees, and start a renderer that it never uses.
const WASTEFUL = ["WebUIOmniboxPopup", "WebUIOmniboxAimPopup", "SpareRendererForSitePerProcess"];

/** Chromium with a fake camera, which shows a moving picture, and a fake microphone, which beeps. */
export const launchChromium = (extraArgs = []) =>
  chromium.launch({
    executablePath: findProgram("chromium"),
    args: [
      `--disable-features=${[...OFF_IN_PLAYWRIGHT, ...WASTEFUL]}`,
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--allow-loopback-in-peer-connection",
      ...extraArgs,
    ],
  });

export const PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
