import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** What `form.field(name)` gives, with the frame's texts. */
export interface FieldProps<Value> extends FieldFrame {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export const inputBox = (error?: string, focused?: boolean) =>
  clsx(
    "min-h-12 rounded-xl border bg-surface",
    error ? "border-danger" : focused ? "border-primary" : "border-muted/40",
  );

export function FieldNote({ hint, error }: Pick<FieldFrame, "hint" | "error">) {
  if (!error) return hint ? <Text variant="detail">{hint}</Text> : null;
  return (
    <Text role="alert" variant="detail" tone="danger">
      {error}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, className, children }: FieldFrame & { children: ReactNode }) {
  return (
    <View className={clsx("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

interface OpenerProps extends FieldFrame {
  shown: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a picker. */
export function OpenerField({ shown, placeholder, icon = "expand-more", onPress, ...frame }: OpenerProps) {
  const { t } = useTranslation();
  const text = shown ?? placeholder ?? t("choose");
  return (
    <Field {...frame}>
      <Pressable
        role="button"
        aria-label={t("labelled", { label: frame.label, value: text })}
        onPress={() => onPress()}
        className={clsx(inputBox(frame.error), "flex-row items-center gap-2 px-3.5 py-2 active:opacity-60")}
      >
        <Text tone={shown ? "foreground" : "muted"} numberOfLines={2} className="flex-1">
          {text}
        </Text>
        <Icon name={icon} color="muted" />
      </Pressable>
    </Field>
  );
}
