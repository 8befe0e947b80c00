/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";

export const Note = ({ tone, children }: { tone: "success" | "warning"; children: ComponentChildren }) => (
  <p class={`note ${tone}`} role="alert">
    {children}
  </p>
);
