import { clsx } from "clsx";
import { Pressable } from "react-native";
import type { ColorToken } from "@/constants/theme";
import { useOnline } from "@/lib/network/online";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const variants = {
  primary: { ground: "bg-primary-solid", tone: "on-solid", ink: "on-solid" },
  secondary: { ground: "bg-primary/10", tone: "primary", ink: "primary-text" },
  plain: { ground: "", tone: "primary", ink: "primary-text" },
  danger: { ground: "bg-danger/10", tone: "danger", ink: "danger-text" },
  destructive: { ground: "bg-danger-solid", tone: "on-solid", ink: "on-solid" },
} as const;

interface Shared {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  disabled?: boolean;
  busy?: boolean;
  /** A button is disabled while offline, unless it says that it needs no server. */
  worksOffline?: boolean;
  className?: string;
}

function usePressProps({ onPress, disabled, busy, worksOffline }: Shared) {
  const online = useOnline();
  const blocked = disabled || !(online || worksOffline);
  return {
    press: { role: "button" as const, onPress: () => onPress(), disabled: blocked || busy, "aria-busy": busy },
    look: clsx("items-center justify-center active:opacity-60", blocked && "opacity-40"),
  };
}

interface ButtonProps extends Shared {
  icon?: IconName;
  compact?: boolean;
  /** A fuller name for screen readers, where several buttons have one label. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, spokenLabel = label, icon, variant = "primary", busy, compact, className } = props;
  const { press, look } = usePressProps(props);
  const { ground, tone, ink } = variants[variant];
  const size = compact ? "min-h-11 px-3.5" : "min-h-[50px] px-5";
  return (
    <Pressable
      {...press}
      aria-label={spokenLabel}
      className={clsx("max-w-full flex-row gap-2 rounded-xl py-2", look, size, ground, className)}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton(props: Shared & { icon: IconName; color?: ColorToken }) {
  const { label, icon, variant = "plain", color, busy, className } = props;
  const { press, look } = usePressProps(props);
  const { ground, ink } = variants[variant];
  return (
    <Pressable {...press} aria-label={label} className={clsx("h-11 w-11 rounded-full", look, ground, className)}>
      {busy ? <Spinner color={color ?? ink} /> : <Icon name={icon} size={24} color={color ?? ink} />}
    </Pressable>
  );
}
