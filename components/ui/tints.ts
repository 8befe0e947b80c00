import type { Tone } from "@/constants/theme";

/** The pale ground on which a tone's text stands. */
export const tints: Record<Tone | "muted", string> = {
  primary: "bg-primary/10",
  success: "bg-success/10",
  warning: "bg-warning/10",
  danger: "bg-danger/10",
  muted: "bg-border/60",
};
