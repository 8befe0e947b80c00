import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useOnline } from "@/lib/network/online";
import { Card, IconTile } from "./card";
import { Field, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { pressedBySpaceToo } from "./keyboard";
import { RowText } from "./list-row";
import type { Option } from "./options";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean | undefined;
  onChange(value: boolean): void;
  disabled?: boolean;
  worksOffline?: boolean;
  /** A fuller name for screen readers, where several rows have one title. */
  spokenLabel?: string;
}

function ToggleRow({ role, mark, ...props }: Props & { role: "switch" | "checkbox" | "radio"; mark: ReactNode }) {
  const { title, detail, icon, value = false, onChange, worksOffline, spokenLabel = title } = props;
  const disabled = !(useOnline() || worksOffline) || props.disabled;
  const large = useLargeText();
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      {...pressedBySpaceToo(() => onChange(!value), disabled)}
      className={clsx("min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-border/60", disabled && "opacity-50")}
    >
      {icon && !large && <IconTile icon={icon} />}
      <RowText title={title} detail={detail} />
      {mark}
    </Pressable>
  );
}

/** Only drawn, since what holds it is the switch: a control inside a control confuses screen readers. */
export function SwitchMark({ value }: { value: boolean | undefined }) {
  const track = value ? "items-end bg-primary-solid" : "items-start bg-muted/60";
  return (
    <View className={clsx("w-[50px] rounded-full p-0.5", track)}>
      <View className="h-[26px] w-[26px] rounded-full bg-on-solid" />
    </View>
  );
}

export const SwitchRow = (props: Props) => (
  <ToggleRow role="switch" mark={<SwitchMark value={props.value} />} {...props} />
);

const marks = {
  checkbox: { on: "check-box", off: "check-box-outline-blank" },
  radio: { on: "radio-button-checked", off: "radio-button-unchecked" },
} as const;

export function CheckRow({ role = "checkbox", ...props }: Props & { role?: keyof typeof marks }) {
  const mark = (
    <Icon name={marks[role][props.value ? "on" : "off"]} size={24} color={props.value ? "primary" : "muted"} />
  );
  return <ToggleRow worksOffline role={role} mark={mark} {...props} />;
}

/** One of a few options that each need a line of explanation, as a field. */
export function RadioList<Value extends string>(props: FieldProps<Value> & { options: Option<Value>[] }) {
  const { options, value, onChange, ...frame } = props;
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label}>
        <Card>
          {options.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              title={option.label}
              detail={option.detail}
              icon={option.icon}
              value={value === option.value}
              onChange={() => onChange(option.value)}
            />
          ))}
        </Card>
      </View>
    </Field>
  );
}
