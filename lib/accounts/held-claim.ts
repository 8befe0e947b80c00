import { create } from "zustand";

/** The code of a claim link that was opened while signed out. It waits here until its person has got in. */
export const useHeldClaim = create<{ code?: string }>(() => ({}));

export const holdClaim = (code: string | undefined) => useHeldClaim.setState({ code });
