// A browser's gestures need no root, so their library is fetched only by the screen that uses it.
export { View as GestureRoot } from "react-native";
