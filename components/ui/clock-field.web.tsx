import { clsx } from "clsx";
import type { ClockFieldProps } from "./clock-field-props";
import { Field, inputBox } from "./field";

export function ClockField({ mode, value, onChange, ...frame }: ClockFieldProps) {
  return (
    <Field {...frame}>
      <input
        type={mode}
        max={mode === "date" ? "2999-12-31" : undefined}
        aria-label={frame.label}
        aria-invalid={!!frame.error}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(
          inputBox(frame.error),
          "w-full min-w-0 px-3 font-sans text-[16px] text-foreground [color-scheme:light_dark]",
        )}
      />
    </Field>
  );
}
