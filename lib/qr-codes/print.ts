import { printAsync } from "expo-print";

export async function printHtml(html: string) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the person closes its print sheet.
    if (!(error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE")) throw error;
  }
}
