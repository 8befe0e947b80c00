import type { IconName } from "./icon";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export const toggled = <Value>(values: Value[], value: Value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
