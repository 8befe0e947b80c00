import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const bytesOf = ({ uri }: DocumentPickerAsset) => new File(uri).arrayBuffer();

/** Hands the file to the share sheet, which offers to keep or send it. */
export async function saveCsv(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
