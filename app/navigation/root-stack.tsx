import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { View } from "react-native";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { signedOutScreens } from "../accounts/screens";
import { signedInScreens, type Routes } from "./routes";
import { SideBar } from "./side-bar";
import { SiteScope } from "./site-scope";
import { Tabs } from "./tabs";
import type { Screen } from "./types";

const Stack = createNativeStackNavigator<Routes>();

const routesOf = (screens: Record<string, Screen<never>>, scoped: boolean) =>
  Object.entries(screens).map(([name, { component, siteless }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof Routes}
      component={component as ComponentType}
      layout={scoped ? ({ children }) => <SiteScope siteless={siteless}>{children}</SiteScope> : undefined}
    />
  ));

export function RootStack({ userId }: { userId: string | undefined }) {
  const wide = useWideLayout();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({
        state: {
          routes: [first],
        },
        children,
      }) => (
        <View className="flex-1 flex-row">
          {wide && first?.name === "Tabs" && <SideBar tabsRoute={first} />}
          <View className="flex-1">{children}</View>
        </View>
      )}
    >
      <Stack.Group navigationKey={userId ?? "signed-out"}>
        {userId ? <Stack.Screen name="Tabs" component={Tabs} /> : null}
        {userId ? routesOf(signedInScreens, true) : routesOf(signedOutScreens, false)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
