import { create } from "zustand";

/** `askable` has not been granted, but the system would still put the question. */
export type NotificationPermission = "granted" | "askable" | "refused" | "unsupported";

interface RingObstacles {
  /** Undefined until the system has said. */
  notifications?: NotificationPermission;
  /** A browser keeps a tab silent until someone has clicked or typed in it. */
  soundBlocked: boolean;
}

/** What the device itself may put in the way of a ring. */
export const useRingObstacles = create<RingObstacles>(() => ({ soundBlocked: false }));
