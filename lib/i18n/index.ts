import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { english } from "./english";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english & { messages: Record<string, string> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources: { en: english },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The server and the schemas speak English. A translation's `messages` namespace is keyed by those sentences. */
export function translateMessage(message: string) {
  const translated: unknown = i18n.getResource(i18n.language, "messages", message, { keySeparator: false });
  return typeof translated === "string" ? translated : message;
}
