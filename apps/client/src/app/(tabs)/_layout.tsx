import { Tabs } from "expo-router/js-tabs";
import { type ReactNode, useEffect } from "react";
import { preloadLaterScreens } from "@/features/navigation/components/LaterScreen";
import { TabBar } from "@/features/navigation/components/TabBar";

export default function TabsLayout(): ReactNode {
  useEffect(preloadLaterScreens, []);
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
