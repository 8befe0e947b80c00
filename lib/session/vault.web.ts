import type { Vault } from "./types";

const KEY = "session";

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  onChangedElsewhere: (listener) =>
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) listener();
    }),
};
