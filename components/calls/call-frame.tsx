import { clsx } from "clsx";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, type ReactNode } from "react";
import { BackHandler, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text, type IconName } from "@/components/ui";
import type { Party } from "@/lib/calls/active-call";
import { useCoverRoutes } from "@/lib/feedback/layers";
import { useTranslation } from "react-i18next";
import { Fade } from "./fade";

interface Props {
  party: Party;
  icon: IconName;
  status: ReactNode;
  /** It lies behind everything, mounted before it has anything to show. */
  picture?: ReactNode;
  showsPicture?: boolean;
  /** At the top right. */
  corner?: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** Takes the keyboard's focus, and keeps Android's back button from moving the routes beneath. */
function useTakeOver() {
  const frame = useRef<View>(null);
  useCoverRoutes();
  useEffect(() => {
    if (Platform.OS === "web") return frame.current?.focus();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);
  return frame;
}

/** The dark full screen of every call: who it is at the top, and the controls within a thumb's reach. */
export function CallFrame({ party, icon, status, picture, showsPicture, corner, children }: Props) {
  const { t } = useTranslation("calls");
  const frame = useTakeOver();
  const insets = useSafeAreaInsets();
  const aligned = showsPicture ? "text-left" : "text-center";

  return (
    <View
      ref={frame}
      role="dialog"
      aria-modal
      aria-label={party.name}
      tabIndex={-1}
      className="absolute inset-0 bg-call-ground web:outline-none"
    >
      <StatusBar style="light" />
      {picture}
      {!showsPicture && (
        <View className="absolute inset-0 bg-call-ground">
          <Fade color="call-top" opacities={[1, 0.6, 0]} />
        </View>
      )}
      <ScrollView bounces={false} contentContainerClassName="grow justify-between">
        <View className={clsx(!showsPicture && "grow justify-center")} style={{ paddingTop: insets.top }}>
          {showsPicture && <Fade color="call-ground" opacities={[0.9, 0.85, 0.8, 0.7, 0]} />}
          <View
            className={clsx(
              "gap-1 px-5 pt-4",
              showsPicture ? "pb-12" : "items-center pb-4",
              showsPicture && corner && "pr-32",
            )}
          >
            {!showsPicture && (
              <View className="mb-3 h-[110px] w-[110px] items-center justify-center rounded-full bg-primary/25">
                <Icon name={icon} size={56} color="call-text" />
              </View>
            )}
            <Text
              role="heading"
              variant={showsPicture ? "title" : "display"}
              tone="call"
              numberOfLines={3}
              className={aligned}
            >
              {party.name}
            </Text>
            {!!party.claimedName && (
              <Text tone="call" numberOfLines={2} className={clsx("italic", aligned)}>
                {t("claim", { name: party.claimedName })}
              </Text>
            )}
            <Text tone="call-muted" numberOfLines={2} className={aligned}>
              {party.place}
            </Text>
            <View className="mt-1">{status}</View>
          </View>
        </View>
        <View style={{ paddingBottom: insets.bottom }}>
          {showsPicture && <Fade color="call-ground" opacities={[0, 0.6, 0.7, 0.75, 0.8, 0.85, 0.9]} />}
          <View className="w-full max-w-md gap-4 self-center px-4 pb-5 pt-6 lg:pb-14">{children}</View>
        </View>
      </ScrollView>
      {!!corner && (
        <View className="absolute right-4 items-end gap-2" style={{ top: insets.top + 16 }}>
          {corner}
        </View>
      )}
    </View>
  );
}
