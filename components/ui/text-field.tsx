import { clsx } from "clsx";
import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { IconButton } from "./button";
import { Field, inputBox, type FieldProps } from "./field";
import { Icon } from "./icon";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

const keypads = {
  text: {},
  email: { ...verbatim, inputMode: "email", autoComplete: "email" },
  password: { ...verbatim, autoComplete: "current-password" },
  newPassword: { ...verbatim, autoComplete: "new-password" },
  url: { ...verbatim, inputMode: "url" },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
  number: { inputMode: "numeric" },
  verbatim,
} satisfies Record<string, TextInputProps>;

const typed = "min-w-0 flex-1 py-3 text-[16px] text-foreground web:outline-none";

interface Props extends FieldProps<string>, Omit<TextInputProps, "value" | "onChange"> {
  kind?: keyof typeof keypads;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, className, value, onChange, kind = "text", ...input }: Props) {
  const { t } = useTranslation();
  const colorOf = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === "password" || kind === "newPassword";
  return (
    <Field {...{ label, hint, error, className }}>
      <View className={clsx(inputBox(error, focused), "flex-row items-center")}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colorOf("muted")}
          textAlignVertical={input.multiline ? "top" : "center"}
          // Next moves on to another field, and the keyboard would drop and rise again in between.
          submitBehavior={input.enterKeyHint === "next" ? "submit" : undefined}
          className={clsx(typed, "rounded-xl px-3.5", input.multiline && "min-h-28")}
          {...keypads[kind]}
          {...input}
        />
        {secret && (
          <IconButton
            worksOffline
            color="muted"
            icon={revealed ? "visibility-off" : "visibility"}
            label={t(revealed ? "hidePassword" : "showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

interface SearchProps extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing" | "className"> {
  label?: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange, className, ...input }: SearchProps) {
  const { t } = useTranslation();
  const colorOf = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(inputBox(undefined, focused), "flex-row items-center gap-2 pl-3", className)}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t("search")}
        placeholder={label ?? t("search")}
        placeholderTextColor={colorOf("muted")}
        enterKeyHint="search"
        maxLength={60}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className={typed}
        {...verbatim}
        {...input}
      />
      {!!value && (
        <IconButton worksOffline icon="close" color="muted" label={t("clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  );
}
