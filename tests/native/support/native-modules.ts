// Stand-ins for the modules that need a phone. Where a library ships its own, that one is used.
require("@shopify/flash-list/jestSetup");
// That setup replaces FlashList with an export that the package does not have; only its measurements are wanted.
jest.dontMock("@shopify/flash-list");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-linking", () => ({ createURL: (path) => `intercom:/${path}`, openURL: jest.fn() }));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});

jest.mock("react-native-notify-kit", () => require("react-native-notify-kit/jest-mock"));
jest.mock("react-native-webrtc", () => require("./fake-webrtc"));
jest.mock("expo-notifications", () => require("./fake-notifications"));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: "DateTimePicker" }));

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));

jest.mock("expo-audio", () => {
  const player = { play: jest.fn(), pause: jest.fn(), remove() {}, release() {} };
  return { createAudioPlayer: () => player };
});

jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  startRingback: jest.fn(),
  stopRingback: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
