import { clsx } from "clsx";
import { createContext, useContext, type ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";

const variants = {
  display: "text-[30px] font-bold leading-[36px]",
  title: "text-[22px] font-bold leading-[28px]",
  heading: "text-[18px] font-bold leading-[24px]",
  strong: "text-[15px] font-semibold leading-[21px]",
  body: "text-[15px] leading-[21px]",
  detail: "text-[13px] leading-[18px]",
  label: "text-[12px] font-semibold leading-[16px]",
  overline: "text-[11px] font-bold uppercase leading-[16px] tracking-[0.8px]",
};

const tones = {
  foreground: "text-foreground",
  muted: "text-muted",
  primary: "text-primary-text",
  success: "text-success-text",
  warning: "text-warning-text",
  danger: "text-danger-text",
  "on-solid": "text-on-solid",
  call: "text-call-text",
  "call-muted": "text-call-muted",
};

export type TextTone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

export const MaxTextScale = createContext<number | undefined>(undefined);

/** Around a header, a footer or anything else that never scrolls away: it limits how large the text in it grows. */
export const BarText = ({ children }: { children: ReactNode }) => (
  <MaxTextScale value={MAX_BAR_TEXT_SCALE}>{children}</MaxTextScale>
);

/** Size and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({ variant = "body", tone, className, ...props }: Props) {
  const quiet = variant === "detail" || variant === "label" || variant === "overline";
  const colour = tones[tone ?? (quiet ? "muted" : "foreground")];
  const maxScale = useContext(MaxTextScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={clsx("min-w-0", variants[variant], colour, className)}
      {...props}
    />
  );
}
