import { clsx } from "clsx";
import * as Haptics from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { tabsFor, type TabName } from "@/lib/home/tabs";
import { StandingContext, useActiveStanding } from "@/lib/session/me";
import type { PlacedTab } from "./types";

interface ButtonProps extends Pick<PlacedTab, "icon" | "useBadge"> {
  label: string;
  selected: boolean;
  wide: boolean;
  onPress(): void;
}

const noBadge = () => 0;

function TabButton({ label, icon, useBadge = noBadge, selected, wide, onPress }: ButtonProps) {
  const { t } = useTranslation();
  const count = useBadge();
  const badge = count > 99 ? "99+" : count;
  const layout = wide ? "min-h-12 flex-row gap-3 rounded-xl px-3" : "min-h-14 flex-1 justify-center gap-0.5";
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t("tabWithCount", { label, badge }) : label}
      onPress={onPress}
      className={clsx("items-center active:opacity-60", layout, wide && selected && "bg-primary/10")}
    >
      <Icon name={icon} size={26} color={selected ? "primary" : "muted"} />
      <Text
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        numberOfLines={1}
        className={clsx(
          "font-semibold",
          wide ? "text-[15px]" : "text-[10px]",
          selected ? "text-primary-text" : "text-muted",
        )}
      >
        {label}
      </Text>
      {count > 0 && (
        <View
          className={clsx(
            "h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-solid px-1",
            wide ? "ml-auto" : "absolute left-1/2 top-0.5 ml-1",
          )}
        >
          <Text allowFontScaling={false} numberOfLines={1} className="text-[10px] font-bold text-on-solid">
            {badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface Props {
  tabs: Record<TabName, PlacedTab>;
  selected: string | undefined;
  /** A side bar, in place of one along the bottom. */
  wide?: boolean;
  onOpen(name: TabName): void;
}

/** Drawn here because each tab's count comes from a hook, which the stock bar's options cannot call. */
export function TabBar({ tabs, selected, wide = false, onOpen }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const standing = useActiveStanding();
  const names = tabsFor(standing);
  const current = names.find((name) => name === selected) ?? "Home";
  // To a hotel's staff, its units are rooms.
  const lookOf = (name: TabName) => (name === "Units" && standing?.site.type === "hotel" ? "Rooms" : name);

  function open(name: TabName) {
    if (Platform.OS !== "web") void Haptics.selectionAsync();
    onOpen(name);
  }

  return (
    <StandingContext value={standing}>
      <View
        className={clsx("border-border bg-surface", wide ? "w-56 border-r" : "border-t")}
        style={wide ? { paddingTop: insets.top, paddingLeft: insets.left } : { paddingBottom: insets.bottom }}
      >
        <View role="tablist" className={wide ? "gap-1 p-3" : "flex-row"}>
          {names.map((name) => (
            <TabButton
              key={name}
              label={t(`tabs.${lookOf(name)}`)}
              icon={tabs[lookOf(name)].icon}
              useBadge={tabs[name].useBadge}
              selected={name === current}
              wide={wide}
              onPress={() => open(name)}
            />
          ))}
        </View>
      </View>
    </StandingContext>
  );
}
