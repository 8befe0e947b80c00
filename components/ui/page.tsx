import { useNavigation, useRoute } from "@react-navigation/native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { useContext, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { useOnline } from "@/lib/network/online";
import { Banner } from "./banner";
import { IconButton } from "./button";
import { scrolledByKeys } from "./keyboard";
import { BarText, Text } from "./text";

interface Props {
  title: string;
  subtitle?: string;
  /** In place of the title's text. */
  heading?: ReactNode;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** False for a page that holds its own list: it then has no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** More room on a desktop, for a table or two columns. */
  wide?: boolean;
  /** Less, for a short form that stands alone. */
  narrow?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, way back, offline banner, safe areas and room for the keyboard. */
export function Page(props: Props) {
  const { title, subtitle, heading, actions, scroll = true, scrollRef, footer, wide, narrow, children } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = !useWideLayout() && inTab;
  const [hasWayBack] = useState(() => !inTab && navigation.getState()?.routes[0]?.key !== key);
  const column = clsx("w-full self-center", wide ? "max-w-6xl" : narrow ? "max-w-md" : "max-w-3xl");

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: aboveTabBar ? 0 : insets.bottom,
        }}
      >
        <BarText>
          <View className="border-b border-border">
            <View
              className={clsx(column, "min-h-16 flex-row items-center gap-1 py-2 pr-2", hasWayBack ? "pl-1" : "pl-5")}
            >
              {hasWayBack && (
                <IconButton worksOffline icon="arrow-back" label={t("back")} onPress={navigation.goBack} />
              )}
              <View className="flex-1">
                {heading ?? (
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                )}
                {!!subtitle && (
                  <Text variant="detail" numberOfLines={1}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {actions}
            </View>
          </View>
          {!online && (
            <View role="alert" className={clsx(column, "px-4 pb-1 pt-3")}>
              <Banner tone="warning" icon="cloud-off" message={t("offline.banner")} />
            </View>
          )}
        </BarText>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            {...scrolledByKeys}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View className={clsx(column, "grow gap-4 p-4")}>{children}</View>
          </ScrollView>
        ) : (
          <View className={clsx(column, "flex-1")}>{children}</View>
        )}
        {!!footer && (
          <View className="border-t border-border bg-surface">
            <View className={clsx(column, "gap-2 px-4 py-3")}>
              <BarText>{footer}</BarText>
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
