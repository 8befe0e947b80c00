type Tone = "primary" | "success" | "warning" | "danger";

export type ColorToken =
  | Tone
  | `${Tone}-text`
  | `${"primary" | "danger" | "on"}-solid`
  | `call-${"ground" | "top" | "text" | "muted" | "answer"}`
  | "background"
  | "surface"
  | "foreground"
  | "muted"
  | "border";

export const palette: Record<ColorToken, { light: string; dark: string }>;
