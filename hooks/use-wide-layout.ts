import { useWindowDimensions } from "react-native";
import { WIDE_FROM } from "@/constants/theme";

export const useWideLayout = () => useWindowDimensions().width >= WIDE_FROM;
