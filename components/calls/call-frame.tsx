import { clsx } from "clsx";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { BackHandler, Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BarText, scrolledByKeys, type IconName } from "@/components/ui";
import type { Party } from "@/lib/calls/active-call";
import { useCoverRoutes } from "@/lib/feedback/layers";
import { PartyCaption, PartyHeading } from "./party-heading";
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
  notices?: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** Below this height, as on a phone that lies on its side, the controls leave no room above them. */
export const SHORT_SCREEN = 520;

/** Whether the controls stand beside the picture, which is then small. */
export function useControlsBeside() {
  const { width, height } = useWindowDimensions();
  return width > height && height < SHORT_SCREEN;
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

/** The dark full screen of every call. Controls and notices never scroll away: the heading gives way to them. */
export function CallFrame({ party, icon, status, picture, showsPicture = false, corner, notices, children }: Props) {
  const frame = useTakeOver();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const beside = useControlsBeside();
  const captioned = beside && showsPicture;
  const [room, setRoom] = useState(height / 2);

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
      <View className={clsx("absolute inset-y-0 left-0", beside ? "right-[340px]" : "right-0")}>{picture}</View>
      {!showsPicture && (
        <View className="absolute inset-0 bg-call-ground">
          <Fade color="call-top" opacities={[1, 0.6, 0]} />
        </View>
      )}
      <BarText>
        <View className={clsx("flex-1", beside && "flex-row")}>
          <View className="flex-1">
            <ScrollView
              {...scrolledByKeys}
              bounces={false}
              contentContainerClassName={clsx("grow", !showsPicture && "justify-center", captioned && "justify-end")}
              onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height - top)}
            >
              {captioned ? (
                <View style={{ paddingLeft: left }}>
                  <Fade color="call-ground" opacities={[0, 0.7, 0.8, 0.85, 0.85, 0.85]} />
                  <PartyCaption party={party}>{status}</PartyCaption>
                </View>
              ) : (
                <View style={{ paddingTop: top, paddingLeft: left }}>
                  {showsPicture && <Fade color="call-ground" opacities={[0.9, 0.85, 0.8, 0.7, 0]} />}
                  <PartyHeading party={party} icon={icon} room={room} overPicture={showsPicture} hasCorner={!!corner}>
                    {status}
                  </PartyHeading>
                </View>
              )}
            </ScrollView>
            <View
              className={clsx(captioned && "bg-call-ground/85")}
              style={beside && { paddingBottom: bottom + 12, paddingLeft: left }}
            >
              <View className="w-full max-w-md gap-2 self-center px-4">{notices}</View>
            </View>
            {!!corner && (
              <View className="absolute right-4 items-end gap-2" style={{ top: top + 16 }}>
                {corner}
              </View>
            )}
          </View>
          <View
            className={clsx(beside && "w-[340px] justify-center")}
            style={{ paddingBottom: bottom, paddingRight: right }}
          >
            {showsPicture && !beside && <Fade color="call-ground" opacities={[0, 0.6, 0.7, 0.75, 0.8, 0.85, 0.9]} />}
            <View className="w-full max-w-md gap-4 self-center px-4 pb-4 pt-6 lg:pb-14">{children}</View>
          </View>
        </View>
      </BarText>
    </View>
  );
}
