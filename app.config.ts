import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";
import { palette } from "./theme.config.cjs";
import packageJson from "./package.json";

const applicationId = process.env.APP_ID ?? "org.example.intercom";
const googleFiles = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };
const withFirebase = Object.values(googleFiles).every((file) => existsSync(file));

const cameraPermission = "The person you are talking to sees you during a video call.";
const microphonePermission = "The person you are talking to hears you during a call.";

const foregroundService = {
  types: ["specialUse", "microphone"],
  specialUseSubtype: "Keeps the connection to the user's own intercom server open, so that a visitor's call rings",
};

const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "static" } }],
];

const config: ExpoConfig = {
  name: "Intercom",
  slug: "residential-intercom",
  version: packageJson.version,
  scheme: "intercom",
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      UIBackgroundModes: ["audio", "remote-notification"],
      NSLocalNetworkUsageDescription: "A call connects directly when the other person is on the same network.",
    },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    ...(withFirebase && { googleServicesFile: googleFiles.ios }),
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: palette.primary.light,
    },
    permissions: ["BLUETOOTH_CONNECT", "POST_NOTIFICATIONS", "VIBRATE"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.SCHEDULE_EXACT_ALARM"],
    ...(withFirebase && { googleServicesFile: googleFiles.android }),
  },
  web: { output: "single", favicon: "./assets/images/mark.png" },
  experiments: { baseUrl: "/app" },
  extra: { crashReports: withFirebase },
  plugins: [
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", sounds: ["./assets/sounds/ring.wav"] }],
    ["react-native-notify-kit", { android: { foregroundService } }],
    ...(withFirebase ? firebasePlugins : []),
  ],
};

export default config;
