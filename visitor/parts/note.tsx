/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";

export const Note = ({ children }: { children: ComponentChildren }) => (
  <p class="note" role="alert">
    {children}
  </p>
);
