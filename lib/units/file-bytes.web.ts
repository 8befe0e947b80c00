import type { DocumentPickerAsset } from "expo-document-picker";

export const bytesOf = ({ file }: DocumentPickerAsset) => new Response(file).arrayBuffer();
