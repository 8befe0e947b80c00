import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import type { Reporter } from "./types";

export function loadReporter(): Reporter | undefined {
  if (!Constants.expoConfig?.extra?.crashReports) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a build that left it out
  const { getCrashlytics, recordError, setUserId }: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  return {
    record: (error) => recordError(crashlytics, error),
    identify: (userId) => void setUserId(crashlytics, userId),
  };
}
