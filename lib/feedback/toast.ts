import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { SECOND } from "@shared/durations";
import { messageOf, RequestError } from "../api/errors";
import { reportError } from "../crash-reports";

interface Toast {
  message: string;
  tone: "success" | "danger" | "primary";
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ toast: undefined });
}

export function showToast(message: string, tone: Toast["tone"] = "success") {
  clearTimeout(timer);
  timer = setTimeout(hideToast, (tone === "success" ? 3 : 6) * SECOND);
  useToast.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(error: unknown) {
  if (!(error instanceof RequestError)) reportError(error);
  showToast(messageOf(error), "danger");
}
