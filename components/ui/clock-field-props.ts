import type { FieldProps } from "./field";

/** The value is "YYYY-MM-DD" or "HH:mm": a reading of a calendar or a clock, in no zone. */
export interface ClockFieldProps extends FieldProps<string> {
  mode: "date" | "time";
}
