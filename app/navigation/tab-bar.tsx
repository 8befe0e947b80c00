import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import * as Haptics from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, Text, View } from "react-native";
import { Icon, type IconName } from "@/components/ui";
import type { TabName } from "@/lib/home/tabs";
import { StandingContext, useActiveStanding } from "@/lib/session/me";
import type { Tab } from "./types";

type ShownTab = Tab & { icon: IconName };

interface ButtonProps {
  label: string;
  tab: ShownTab;
  selected: boolean;
  wide: boolean;
  onPress(): void;
}

const noBadge = () => 0;

function TabButton({ label, tab: { icon, useBadge = noBadge }, selected, wide, onPress }: ButtonProps) {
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
        maxFontSizeMultiplier={1.4}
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

/** Drawn here because each tab's count comes from a hook, which the stock bar's options cannot call. */
export function TabBar(props: BottomTabBarProps & { tabs: Record<TabName, ShownTab>; wide: boolean }) {
  const { state, descriptors, navigation, insets, tabs, wide } = props;
  const standing = useActiveStanding();

  function open(name: string) {
    if (Platform.OS !== "web") void Haptics.selectionAsync();
    navigation.navigate(name);
  }

  return (
    <StandingContext value={standing}>
      <View
        className={clsx("border-border bg-surface", wide ? "w-56 border-r" : "border-t")}
        style={wide ? { paddingTop: insets.top, paddingLeft: insets.left } : { paddingBottom: insets.bottom }}
      >
        <View role="tablist" className={wide ? "gap-1 p-3" : "flex-row"}>
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              label={descriptors[key]?.options.title ?? name}
              tab={tabs[name as TabName]}
              selected={index === state.index}
              wide={wide}
              onPress={() => open(name)}
            />
          ))}
        </View>
      </View>
    </StandingContext>
  );
}
