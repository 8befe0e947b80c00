import { clsx } from "clsx";
import * as Haptics from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { Text, Icon, Spinner, type IconName } from "@/components/ui";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { hasShortcuts } from "@/lib/calls/device/shortcuts";

interface Control {
  label: string;
  /** A fuller name for screen readers. */
  spokenLabel?: string;
  onPress(): void;
  /** Makes it a switch. */
  on?: boolean;
  /** The letter to show under it, which does the same with Alt. */
  shortcut?: string;
  disabled?: boolean;
}

function useControl({ label, spokenLabel = label, onPress, on, shortcut, disabled }: Control) {
  const { t } = useTranslation("calls");
  const showsKeys = useWideLayout() && hasShortcuts;
  function press() {
    onPress();
    if (Platform.OS !== "web") void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }
  const role = on === undefined ? ("button" as const) : ("switch" as const);
  return {
    pressable: { role, "aria-label": spokenLabel, "aria-checked": on, disabled, onPress: press },
    keys: showsKeys && shortcut && (
      <Text variant="label" tone="call-muted">
        {t("shortcut", { key: shortcut })}
      </Text>
    ),
  };
}

const grounds = { answer: "bg-call-answer", end: "bg-danger-solid" };

interface RoundProps extends Control {
  icon: IconName;
  /** Makes it one of the large ones: Answer, Decline or End. */
  kind?: keyof typeof grounds;
  /** Draws the eye to it. */
  lit?: boolean;
}

export function RoundButton({ icon, kind, lit, ...control }: RoundProps) {
  const { pressable, keys } = useControl(control);
  const ground = kind ? grounds[kind] : lit ? "bg-call-text" : "bg-call-text/20";
  return (
    <View className="min-w-[72px] shrink items-center gap-0.5">
      <Pressable {...pressable} className="min-w-[72px] max-w-full items-center gap-1.5 rounded-2xl active:opacity-60">
        <View className="h-[72px] justify-center">
          <View
            className={clsx(
              "items-center justify-center rounded-full",
              kind ? "h-[72px] w-[72px]" : "h-[60px] w-[60px]",
              ground,
            )}
          >
            <Icon name={icon} size={kind ? 32 : 26} color={lit ? "call-ground" : "call-text"} />
          </View>
        </View>
        <Text variant="detail" tone="call" className="text-center font-semibold">
          {control.label}
        </Text>
      </Pressable>
      {keys}
    </View>
  );
}

const pills = {
  filled: "border border-call-text/30 bg-call-ground/70",
  primary: "bg-primary-solid",
  success: "border border-call-answer bg-call-answer/50",
  danger: "bg-danger-solid",
  plain: "",
};

interface PillProps extends Control {
  icon?: IconName;
  look?: keyof typeof pills;
  busy?: boolean;
  /** A second line. */
  detail?: string;
  /** Takes an equal share of its row, so that new words move no button under a thumb. */
  even?: boolean;
}

export function PillButton({ icon, look = "filled", busy, detail, even, ...control }: PillProps) {
  const { pressable, keys } = useControl(control);
  return (
    <View className={clsx("max-w-full items-center gap-0.5", even && "min-w-[130px] flex-1")}>
      <Pressable
        {...pressable}
        className={clsx(
          "max-w-full flex-row items-center justify-center gap-2 active:opacity-60",
          even ? "min-h-[60px] self-stretch rounded-[30px] px-3 py-0.5" : "min-h-11 rounded-full px-5 py-2",
          pills[control.disabled && !busy ? "filled" : look],
        )}
      >
        {busy ? <Spinner color="call-text" /> : icon && <Icon name={icon} size={20} color="call-text" />}
        <View className="shrink">
          <Text
            variant={look === "plain" ? "detail" : "strong"}
            tone={look === "plain" ? "call-muted" : "call"}
            numberOfLines={detail ? 1 : 2}
          >
            {control.label}
          </Text>
          {!!detail && (
            <Text variant="label" tone="call" aria-live="polite">
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
      {keys}
    </View>
  );
}
