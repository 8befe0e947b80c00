import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { PrintedCard } from "./printed-pages";

/** Hands a picture of the sign to the share sheet, which offers the photo library and files. */
export async function saveSignImage(sign: { view: View; card: PrintedCard }) {
  const file = new File(Paths.cache, "qr-code.png");
  file.write(await captureRef(sign.view, { format: "png", result: "base64" }), { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png", dialogTitle: sign.card.title });
}
