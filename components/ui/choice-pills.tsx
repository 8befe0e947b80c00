import { clsx } from "clsx";
import { Pressable, ScrollView, View } from "react-native";
import { Field, type FieldProps } from "./field";
import { pressedBySpaceToo } from "./keyboard";
import { toggled, type Option } from "./options";
import { BarText, Text } from "./text";

interface PillProps {
  role: "radio" | "checkbox";
  label: string;
  chosen: boolean;
  /** Takes an equal share of its row, in place of its label's width. */
  even?: boolean;
  onPress(): void;
}

function Pill({ role, label, chosen, even, onPress }: PillProps) {
  const look = chosen ? "border-primary-solid bg-primary-solid" : "border-border bg-surface";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      {...pressedBySpaceToo(onPress)}
      className={clsx("min-h-11 max-w-full justify-center py-1 active:opacity-60", even && "min-w-11 grow px-0.5")}
    >
      <View className={clsx("items-center rounded-[28px] border py-2", even ? "px-0.5" : "min-w-11 px-3.5", look)}>
        <Text variant="detail" tone={chosen ? "on-solid" : "foreground"} className="max-w-full font-semibold">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

type Key = string | number;

/** One of a few options. As a `filter` above a list, it is one row that scrolls, and its label is only spoken. */
export function ChoicePills<Value extends Key>(
  props: FieldProps<Value> & { options: Option<Value>[]; filter?: boolean },
) {
  const { options, value, onChange, filter, ...frame } = props;
  const pills = (
    <View
      role="radiogroup"
      aria-label={frame.label}
      className={clsx("flex-row gap-x-2", filter ? frame.className : "flex-wrap")}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!filter) return <Field {...frame}>{pills}</Field>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <BarText>{pills}</BarText>
    </ScrollView>
  );
}

/** Any number of a few short options, such as weekdays. */
export function TogglePills<Value extends Key>(props: FieldProps<Value[]> & { options: Option<Value>[] }) {
  const { options, value, onChange, ...frame } = props;
  const chosen = value ?? [];
  return (
    <Field {...frame}>
      <View role="group" aria-label={frame.label} className="-mx-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pill
            key={option.value}
            even
            role="checkbox"
            label={option.label}
            chosen={chosen.includes(option.value)}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </View>
    </Field>
  );
}
