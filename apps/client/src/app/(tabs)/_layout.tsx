import { Tabs } from "expo-router/js-tabs";
import { type ReactNode, useEffect } from "react";
import { preloadLaterScreens } from "@/features/navigation/components/LaterScreen";
import { TabBar } from "@/features/navigation/components/TabBar";
import { TabScene } from "@/features/navigation/components/TabScene";
import { useAhead } from "@/features/navigation/stores/aheadStore";

export default function TabsLayout(): ReactNode {
  const ahead = useAhead(({ tabs }) => tabs);
  useEffect(preloadLaterScreens, []);
  return (
    <Tabs
      backBehavior="history"
      screenOptions={({ route }) => ({ headerShown: false, lazy: !ahead.includes(route.name) })}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
