import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const defaults = { cameraOn: true, stayReady: false, keepAwake: false };

/** How this device takes calls, whoever is signed in on it. */
export const useRingPreferences = create<typeof defaults>()(
  persist(() => defaults, { name: "ring-preferences", storage: createJSONStorage(() => AsyncStorage) }),
);
