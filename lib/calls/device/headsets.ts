import { Linking, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12 = 31;
const PERMISSION = "android.permission.BLUETOOTH_CONNECT";

/** Without it a call passes a Bluetooth headset by, and nothing says why. */
export const headsetsNeedPermission = async () =>
  Platform.OS === "android" && Platform.Version >= ANDROID_12 && !(await PermissionsAndroid.check(PERMISSION));

export async function allowHeadsets() {
  if ((await PermissionsAndroid.request(PERMISSION)) === "never_ask_again") await Linking.openSettings();
}
