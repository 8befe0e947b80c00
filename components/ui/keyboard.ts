import { Platform } from "react-native";

/** In a browser, react-native-web lets Space press buttons alone, yet a switch, a box or a choice is expected to take it. */
export const pressedBySpaceToo = (press: () => void, disabled = false): object => ({
  onPress: () => press(),
  ...(Platform.OS === "web" && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " " || event.repeat || disabled) return;
      event.preventDefault();
      press();
    },
  }),
});

/** A browser's arrow keys scroll only what can take the focus, and a page of plain text has nothing else that can. */
export const scrolledByKeys = Platform.OS === "web" ? ({ tabIndex: 0 } as const) : {};
