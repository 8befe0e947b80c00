import { useWindowDimensions } from "react-native";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";

/** Whether the phone's text is so large that what stood side by side must stack. A browser zooms the whole page. */
export const useLargeText = () => useWindowDimensions().fontScale > MAX_BAR_TEXT_SCALE;
