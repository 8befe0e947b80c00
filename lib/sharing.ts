import * as Clipboard from "expo-clipboard";
import { Platform, Share } from "react-native";
import { showFailure, showToast } from "./feedback/toast";
import { i18n } from "./i18n";

export const canShare = Platform.OS !== "web" || "share" in navigator;

export async function copyText(text: string, confirmation: string = i18n.t("link.copied")) {
  if (await Clipboard.setStringAsync(text)) showToast(confirmation);
  else showToast(i18n.t("link.notCopied"), "danger");
}

export async function shareText(message: string) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects when the person closes its share sheet.
    if (!(error instanceof Error && error.name === "AbortError")) showFailure(error);
  }
}
