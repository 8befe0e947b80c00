import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FeedbackLayer } from "@/components/ui/feedback-layer";
import { usePalette } from "@/hooks/use-palette";
import { holdClaim, useHeldClaim } from "@/lib/accounts/held-claim";
import { useIsCovered } from "@/lib/feedback/layers";
import { navigationRef } from "@/lib/navigation";
import { queryClient } from "@/lib/queries/client";
import { useSession, useUserId } from "@/lib/session/store";
import { CallOverlay } from "../calls/call-overlay";
import { ErrorBoundary } from "./error-boundary";
import { GestureRoot } from "./gesture-root";
import { linking } from "./linking";
import { RootStack } from "./root-stack";

function Routes() {
  const { t } = useTranslation();
  const colorOf = usePalette();
  const userId = useUserId();
  const covered = useIsCovered();
  const { code } = useHeldClaim();

  useEffect(() => {
    if (!userId || !code) return;
    holdClaim(undefined);
    navigationRef.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Claim", params: { code } }] });
  }, [userId, code]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colorOf("background") } }}
      documentTitle={{ formatter: () => t("appName") }}
    >
      <View aria-hidden={covered} className="flex-1">
        <ErrorBoundary onRecovered={() => navigationRef.reset({ routes: [{ name: userId ? "Tabs" : "SignIn" }] })}>
          <RootStack userId={userId} />
        </ErrorBoundary>
      </View>
      <ErrorBoundary>{userId && <CallOverlay key={userId} />}</ErrorBoundary>
    </NavigationContainer>
  );
}

export function Root() {
  const restored = useSession((state) => state.restored);
  return (
    <GestureRoot style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 bg-background">
            <StatusBar style="auto" />
            {restored && <Routes />}
            <FeedbackLayer />
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
