import { getConfig } from "expo/config";

// Linked without its Google files, Firebase breaks the native build.
const platforms = getConfig(__dirname).exp.extra.crashReports ? {} : { ios: null, android: null };

export default {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
    // It serves Android's foreground service alone. On iOS it would take the notification centre from expo-notifications.
    "react-native-notify-kit": { platforms: { ios: null } },
  },
};
