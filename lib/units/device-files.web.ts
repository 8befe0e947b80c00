import type { DocumentPickerAsset } from "expo-document-picker";

export const bytesOf = ({ file }: DocumentPickerAsset) => new Response(file).arrayBuffer();

export async function saveCsv(name: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
